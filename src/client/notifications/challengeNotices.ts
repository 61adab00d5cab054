import type { Clock } from '@wayfellow/core/clock';
import type { Overview } from '@wayfellow/core/contracts/home';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { activeLocale } from '@/locales/activeLocale';
import { findCachedGoalStatus } from '@/queries/goals';
import { getCachedGroups, subscribeToGroups } from '@/queries/groups';
import { createOverviewQuery } from '@/queries/overview';
import { subscribeToQueryData, type QueryDefinition } from '@/queries/queryContext';
import { OVERVIEW_KEY } from '@/queries/queryKeys';
import type { Unsubscribe } from '@/services/clientServices';
import type { Account } from '../account';
import { isSyncRunning } from '../health/healthSync';
import type { QueuedWrite } from '../queue/writeKinds';
import { omitAwayReminders, subscribeToGoalChanges } from './awayReminders';
import { buildChallengeReminders, buildUpcomingReminders } from './challengeReminders';
import { listGroupChallenges, type GroupChallenges } from './groupChallenges';
import { buildCompletionAnnouncement } from './verdictAnnouncements';

function hasQueuedWalk({ writes }: { writes: QueuedWrite[] }): boolean {
  return writes.some(({ kind, failure }) => kind === 'liveSession' && !failure);
}

/** Today's reminders would leave out a walk that the server has not received. */
function cancelCurrentReminders(account: Account, now: number): Promise<void> {
  const reminders = omitAwayReminders(account, buildUpcomingReminders(toLocalDate(now)), now);
  return account.notifier.replaceSchedule('challengeReminder', reminders);
}

async function scheduleReminders(
  account: Account,
  groups: readonly GroupChallenges[],
  now: number,
): Promise<void> {
  const { notifier, queue } = account;
  const goal = findCachedGoalStatus(account, toLocalDate(now));
  const reminders = omitAwayReminders(account, buildChallengeReminders(groups, now, goal), now);
  if (hasQueuedWalk(queue.store.getState())) await cancelCurrentReminders(account, now);
  else await notifier.replaceSchedule('challengeReminder', reminders);
}

/** Reschedules the reminders, which cancels those of completed challenges, and reports completions. */
export async function updateChallengeNotices(
  account: Account,
  groups: readonly GroupChallenges[],
  now: number,
): Promise<void> {
  const { notifier, profile } = account;
  const { distanceUnits } = profile.store.getState();
  await scheduleReminders(account, groups, now);
  await notifier.announce(buildCompletionAnnouncement('daily', groups, distanceUnits, now));
  await notifier.announce(buildCompletionAnnouncement('weekly', groups, distanceUnits, now));
}

/** Keeps the challenge notices equal to the overview, which Home shows too. */
export function startChallengeNotices(account: Account, clock: Clock): Unsubscribe {
  const { queryClient, notifier, healthSync, verdicts, queue } = account;
  const getQuery = (): QueryDefinition<Overview> =>
    createOverviewQuery(account, toLocalDate(clock.now()));
  let latestChallenges: readonly GroupChallenges[] | undefined;
  let isUpdateDue = false;

  function canUpdate(): boolean {
    return (
      Boolean(notifier.permission.getState()) && !isSyncRunning(healthSync.store.getState().status)
    );
  }

  async function applyOverview(): Promise<void> {
    const groups = getCachedGroups(account);
    const { data, isInvalidated } = queryClient.getQueryState<Overview>(getQuery().queryKey) ?? {};
    if (!groups || !data || isInvalidated || !canUpdate()) return;
    const challenges = listGroupChallenges(data, groups);
    // Most new overviews differ only in other members' figures.
    if (!isUpdateDue && JSON.stringify(challenges) === JSON.stringify(latestChallenges)) return;
    isUpdateDue = false;
    latestChallenges = challenges;
    await updateChallengeNotices(account, challenges, clock.now());
  }

  /** When the request fails, the earlier schedule stays. */
  async function refreshNotices(): Promise<void> {
    isUpdateDue = true;
    if (!canUpdate()) return;
    const query = queryClient.getQueryCache().find({ queryKey: getQuery().queryKey });
    const isRefetchScheduled = query?.isActive() && query.state.isInvalidated && !query.state.error;
    if (isRefetchScheduled) return;
    await queryClient.fetchQuery(getQuery()).then(applyOverview, () => undefined);
  }

  /** Needs no connection: until the first response, it uses the overview that the phone stored. */
  async function translateReminders(): Promise<void> {
    const groups = getCachedGroups(account) ?? [];
    const overview = queryClient.getQueryData<Overview>(getQuery().queryKey);
    const challenges = latestChallenges ?? (overview && listGroupChallenges(overview, groups));
    if (challenges) await scheduleReminders(account, challenges, clock.now());
    else if (groups.length > 0) await cancelCurrentReminders(account, clock.now());
  }

  return combineSubscriptions([
    subscribeToQueryData(queryClient, OVERVIEW_KEY, applyOverview),
    subscribeToGroups(account, refreshNotices),
    notifier.permission.subscribe(refreshNotices),
    activeLocale.subscribe(translateReminders),
    notifier.preferences.store.subscribe((preferences, previous) => {
      if (preferences.challengeReminder !== previous.challengeReminder) void refreshNotices();
    }),
    subscribeToGoalChanges(account, clock, () => {
      if (latestChallenges) void updateChallengeNotices(account, latestChallenges, clock.now());
    }),
    healthSync.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) void refreshNotices();
    }),
    queue.store.subscribe((state, previous) => {
      if (hasQueuedWalk(state) === hasQueuedWalk(previous)) return;
      void (hasQueuedWalk(state) ? cancelCurrentReminders(account, clock.now()) : refreshNotices());
    }),
    verdicts.subscribe(({ source }) => source === 'live_session' && refreshNotices()),
  ]);
}
