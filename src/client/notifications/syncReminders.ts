import type { Clock } from '@wayfellow/core/clock';
import { addDays, DAY_MS, getWeekEnd } from '@wayfellow/core/dates';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { t } from 'i18next';
import { formatDate, getLocalInstant, toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { activeLocale } from '@/locales/activeLocale';
import type { Unsubscribe } from '@/services/clientServices';
import type { ScheduledNotice } from '@/services/pushService';
import type { Account } from '../account';
import { omitAwayReminders, subscribeToGoalChanges } from './awayReminders';
import { isSchedulable } from './noticeTimes';

const GRACE_DAY_COUNT = SUBMISSION_GRACE_MS / DAY_MS;
const REMINDER_HOUR = 12;

/** At noon on the last day for the unsynced part of `lastSyncedAt`'s day, and of its week. */
export function buildSyncReminders(lastSyncedAt: number, now: number): ScheduledNotice[] {
  const syncDate = toLocalDate(lastSyncedAt);
  return [...new Set([syncDate, getWeekEnd(syncDate)])]
    .map((date): ScheduledNotice => ({
      id: `sync.${date}`,
      kind: 'syncReminder',
      title: t('syncReminder.title', { ns: 'notices' }),
      body: t(date === syncDate ? 'syncReminder.day' : 'syncReminder.week', {
        ns: 'notices',
        date: formatDate(date, 'long'),
      }),
      path: '/challenges',
      showAt: getLocalInstant(addDays(date, GRACE_DAY_COUNT), REMINDER_HOUR),
    }))
    .filter((reminder) => isSchedulable(reminder, now));
}

/** Each sync moves the reminders on, so they show only on a phone that has stopped syncing. */
export function startSyncReminders(account: Account, clock: Clock): Unsubscribe {
  const { healthSync, notifier } = account;

  function scheduleReminders(): void {
    const { access, days, lastSyncedAt } = healthSync.store.getState();
    const isSyncExpected = access === 'granted' && days.length > 0 && lastSyncedAt !== null;
    const reminders = isSyncExpected ? buildSyncReminders(lastSyncedAt, clock.now()) : [];
    notifier
      .replaceSchedule('syncReminder', omitAwayReminders(account, reminders, clock.now()))
      .catch((error: unknown) => console.warn('Could not schedule syncReminder', error));
  }

  return combineSubscriptions([
    healthSync.store.subscribe(({ status }, previous) => {
      if (status === 'idle' && previous.status !== 'idle') scheduleReminders();
    }),
    subscribeToGoalChanges(account, clock, scheduleReminders),
    activeLocale.subscribe(scheduleReminders),
  ]);
}
