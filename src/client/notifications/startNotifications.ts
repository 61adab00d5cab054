import type { Clock } from '@wayfellow/core/clock';
import type { Journey } from '@wayfellow/core/contracts/weight';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { activeLocale } from '@/locales/activeLocale';
import { FEED_SUMMARIES_KEY, getCachedFeedSummaries } from '@/queries/feedSummaries';
import { getCachedGroups } from '@/queries/groups';
import {
  getJourneyKey,
  JOURNEY_KEY_PREFIX,
  JOURNEY_LIST_KEY,
  listUnfinishedJourneyIds,
} from '@/queries/journeys';
import { subscribeToQueryData } from '@/queries/queryContext';
import type { Unsubscribe } from '@/services/clientServices';
import type { Account } from '../account';
import { omitAwayReminders, subscribeToGoalChanges } from './awayReminders';
import { startChallengeNotices } from './challengeNotices';
import { dismissReadChat } from './groupAnnouncements';
import { startSyncReminders } from './syncReminders';
import { buildVerdictAnnouncement } from './verdictAnnouncements';
import { buildWeighInReminders } from './weighInReminders';

/** Keeps the optional reminder scheduled. While a journey is not cached, the schedule stays. */
function startWeighInReminders(account: Account, clock: Clock): Unsubscribe {
  const { notifier, profile, queryClient } = account;

  function scheduleReminders(): void {
    if (!notifier.permission.getState() || !notifier.preferences.store.getState().weighInReminder)
      return;
    const journeys = listUnfinishedJourneyIds(account, toLocalDate(clock.now()))?.map((seasonId) =>
      queryClient.getQueryData<Journey>(getJourneyKey(seasonId)),
    );
    if (!journeys?.every((journey) => journey !== undefined)) return;
    const reminderJourneys = journeys.map(({ seasonId, startDate, endDate, weighIns }) => ({
      seasonId,
      startDate,
      endDate,
      lastWeighInDate: weighIns.at(-1)?.date ?? null,
    }));
    const reminders = buildWeighInReminders(reminderJourneys, clock.now());
    notifier
      .replaceSchedule('weighInReminder', omitAwayReminders(account, reminders, clock.now()))
      .catch((error: unknown) => console.warn('Could not schedule weighInReminder', error));
  }

  return combineSubscriptions([
    subscribeToQueryData(queryClient, JOURNEY_LIST_KEY, scheduleReminders),
    subscribeToQueryData(queryClient, JOURNEY_KEY_PREFIX, scheduleReminders),
    notifier.permission.subscribe(scheduleReminders),
    notifier.preferences.store.subscribe(scheduleReminders),
    subscribeToGoalChanges(account, clock, scheduleReminders),
    activeLocale.subscribe(scheduleReminders),
    // The schedule holds instants, which fall at night after a move to another zone.
    profile.store.subscribe(({ timeZone }, previous) => {
      if (timeZone !== previous.timeZone) scheduleReminders();
    }),
  ]);
}

export function startNotifications(account: Account, clock: Clock): Unsubscribe {
  const { notifier, verdicts } = account;
  return combineSubscriptions([
    verdicts.subscribe((evidence) =>
      notifier.announce(buildVerdictAnnouncement(evidence, getCachedGroups(account) ?? [])),
    ),
    subscribeToQueryData(account.queryClient, FEED_SUMMARIES_KEY, () =>
      dismissReadChat(notifier, getCachedFeedSummaries(account)),
    ),
    startChallengeNotices(account, clock),
    startSyncReminders(account, clock),
    startWeighInReminders(account, clock),
  ]);
}
