import { useEffect } from 'react';
import { useServices, useUser } from '@/lib/appContext';
import { showErrorToast } from '@/store/toastStore';
import { useAreNoticesAllowed, useNoticePreferences, useNotifier } from './useNotifier';
import { buildWeighInReminders, type ReminderJourney } from './weighInReminders';

/**
 * Keeps the optional reminder scheduled for the member's journeys. Pass a memoised list, or
 * undefined while it is unknown, which leaves the schedule as it is.
 */
export function useWeighInReminder(journeys: readonly ReminderJourney[] | undefined): void {
  const { clock } = useServices();
  const notifier = useNotifier();
  // The schedule holds instants, which fall at night after a move to another zone.
  const { timeZone } = useUser();
  const isAllowed = useAreNoticesAllowed();
  const isEnabled = useNoticePreferences().weighInReminder;

  useEffect(() => {
    if (!journeys || !isAllowed || !isEnabled) return;
    notifier
      .replaceSchedule('weighInReminder', buildWeighInReminders(journeys, clock.now()))
      .catch(showErrorToast);
  }, [clock, notifier, journeys, isAllowed, isEnabled, timeZone]);
}
