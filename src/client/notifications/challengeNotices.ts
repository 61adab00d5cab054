import type { Clock } from '@wayfellow/core/clock';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { activeLocale } from '@/locales/activeLocale';
import { findCachedGoalStatus } from '@/queries/goals';
import { getCachedGroups, subscribeToGroups } from '@/queries/groups';
import type { Unsubscribe } from '@/services/clientServices';
import type { Account } from '../account';
import type { QueuedWrite } from '../queue/writeKinds';
import { omitAwayReminders, subscribeToGoalChanges } from './awayReminders';
import { buildChallengeReminders, buildUpcomingReminders } from './challengeReminders';
import { fetchGroupChallenges, type GroupChallenges } from './groupChallenges';
import { buildCompletionAnnouncement } from './verdictAnnouncements';

function hasQueuedWalk({ writes }: { writes: QueuedWrite[] }): boolean {
  return writes.some(({ kind, failure }) => kind === 'liveSession' && !failure);
}

/** Today's reminders would leave out a walk that the server has not received. */
function cancelCurrentReminders(account: Account, now: number): Promise<void> {
  const reminders = omitAwayReminders(account, buildUpcomingReminders(toLocalDate(now)), now);
  return account.notifier.replaceSchedule('challengeReminder', reminders);
}

/** Reschedules the reminders, which cancels those of completed challenges, and reports completions. */
export async function updateChallengeNotices(
  account: Account,
  groups: readonly GroupChallenges[],
  now: number,
): Promise<void> {
  const { notifier, profile, queue } = account;
  const { distanceUnits } = profile.store.getState();
  const goal = findCachedGoalStatus(account, toLocalDate(now));
  const reminders = omitAwayReminders(account, buildChallengeReminders(groups, now, goal), now);
  if (hasQueuedWalk(queue.store.getState())) await cancelCurrentReminders(account, now);
  else await notifier.replaceSchedule('challengeReminder', reminders);
  await notifier.announce(buildCompletionAnnouncement('daily', groups, distanceUnits, now));
  await notifier.announce(buildCompletionAnnouncement('weekly', groups, distanceUnits, now));
}

/** Updates the challenge notices after each health sync and each live session's verdict. */
export function startChallengeNotices(account: Account, clock: Clock): Unsubscribe {
  const { api, notifier, healthSync, verdicts, queue } = account;
  let latestUpdateNumber = 0;
  let latestChallenges: readonly GroupChallenges[] | undefined;

  async function refreshNotices(): Promise<void> {
    latestUpdateNumber += 1;
    const updateNumber = latestUpdateNumber;
    const groups = getCachedGroups(account);
    const { status } = healthSync.store.getState();
    const isSyncing = status === 'syncing' || status === 'verifying';
    if (!groups || isSyncing || !notifier.permission.getState()) return;
    // The query cache can be older than a background sync, so this asks the server. When that
    // fails, the earlier schedule stays until the next sync.
    const challenges = await fetchGroupChallenges(api, groups).catch(() => undefined);
    if (!challenges || updateNumber !== latestUpdateNumber) return;
    latestChallenges = challenges;
    await updateChallengeNotices(account, challenges, clock.now());
  }

  /** Needs no connection. */
  async function translateReminders(): Promise<void> {
    if (latestChallenges) await updateChallengeNotices(account, latestChallenges, clock.now());
    else if (getCachedGroups(account)?.length) await cancelCurrentReminders(account, clock.now());
  }

  return combineSubscriptions([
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
