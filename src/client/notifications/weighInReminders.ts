import { getLaterDate, listDates, type IsoDate } from '@wayfellow/core/dates';
import { t } from 'i18next';
import { getLocalInstant, toLocalDate } from '@/lib/format';
import type { ScheduledNotice } from '@/services/pushService';
import { isSchedulable, QUIET_END_HOUR } from './noticeTimes';

/** A Weight Journey in which the member has a goal. It carries dates and no weights. */
interface ReminderJourney {
  seasonId: string;
  startDate: IsoDate;
  endDate: IsoDate;
  /** No reminder is shown on or before this date. */
  lastWeighInDate: IsoDate | null;
}

/** Monday, Wednesday and Friday: three weigh-ins a week earn points. */
const REMINDER_WEEKDAYS = [1, 3, 5];
/** Covers the longest season, and stays below iOS's limit of 64 pending notices. */
const MAX_REMINDER_COUNT = 36;

function listJourneyReminders(journey: ReminderJourney, now: number): ScheduledNotice[] {
  return listDates(getLaterDate(journey.startDate, toLocalDate(now)), journey.endDate)
    .filter((date) => REMINDER_WEEKDAYS.includes(new Date(date).getUTCDay()))
    .filter((date) => journey.lastWeighInDate === null || date > journey.lastWeighInDate)
    .map((date) => ({
      id: `checkIn.${date}`,
      kind: 'weighInReminder',
      title: t('checkIn.title', { ns: 'notices' }),
      body: t('checkIn.body', { ns: 'notices' }),
      path: `/journey/${journey.seasonId}`,
      showAt: getLocalInstant(date, QUIET_END_HOUR),
    }));
}

/** At most one reminder a morning, however many journeys are running. */
export function buildWeighInReminders(
  journeys: readonly ReminderJourney[],
  now: number,
): ScheduledNotice[] {
  const reminders = journeys.flatMap((journey) => listJourneyReminders(journey, now));
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  return [...remindersById.values()]
    .filter((reminder) => isSchedulable(reminder, now))
    .sort((first, second) => first.showAt - second.showAt)
    .slice(0, MAX_REMINDER_COUNT);
}
