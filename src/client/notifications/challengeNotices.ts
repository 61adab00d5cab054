import type { Clock } from '@wayfellow/core/clock';
import { combineSubscriptions } from '@/lib/listeners';
import { getCachedGroups, subscribeToGroups } from '@/queries/groups';
import type { Unsubscribe } from '@/services/clientServices';
import type { Account } from '../account';
import { buildChallengeReminders } from './challengeReminders';
import { fetchGroupChallenges, type GroupChallenges } from './groupChallenges';
import { buildCompletionAnnouncement } from './verdictAnnouncements';

/** Reschedules the reminders, which cancels those of completed challenges, and reports completions. */
export async function updateChallengeNotices(
  { notifier, profile }: Account,
  groups: readonly GroupChallenges[],
  now: number,
): Promise<void> {
  const { units } = profile.store.getState();
  await notifier.replaceSchedule('challengeReminder', buildChallengeReminders(groups, units, now));
  await notifier.announce(buildCompletionAnnouncement('daily', groups, units, now));
  await notifier.announce(buildCompletionAnnouncement('weekly', groups, units, now));
}

/** Updates the challenge notices after each health sync and each live session's verdict. */
export function startChallengeNotices(account: Account, clock: Clock): Unsubscribe {
  const { api, notifier, healthSync, verdicts } = account;
  let latestUpdateNumber = 0;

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
    if (challenges && updateNumber === latestUpdateNumber)
      await updateChallengeNotices(account, challenges, clock.now());
  }

  return combineSubscriptions([
    subscribeToGroups(account, refreshNotices),
    notifier.permission.subscribe(refreshNotices),
    notifier.preferences.store.subscribe((preferences, previous) => {
      if (preferences.challengeReminder !== previous.challengeReminder) void refreshNotices();
    }),
    healthSync.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) void refreshNotices();
    }),
    verdicts.subscribe(({ source }) => source === 'live_session' && refreshNotices()),
  ]);
}
