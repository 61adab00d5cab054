import type { Account } from '@/client/account';
import { buildChallengeReminders } from './challengeReminders';
import type { GroupChallenges } from './groupChallenges';
import { getNotifier, type NoticeServices } from './notifier';
import { buildCompletionAnnouncement } from './verdictAnnouncements';

/** Reschedules the reminders, which cancels those of completed challenges, and reports completions. */
export async function updateChallengeNotices(
  services: NoticeServices,
  account: Account,
  groups: readonly GroupChallenges[],
): Promise<void> {
  const notifier = getNotifier(services, account);
  const { units } = account.profile.store.getState();
  const now = services.clock.now();
  await notifier.replaceSchedule('challengeReminder', buildChallengeReminders(groups, units, now));
  await notifier.announce(buildCompletionAnnouncement('daily', groups, units, now));
  await notifier.announce(buildCompletionAnnouncement('weekly', groups, units, now));
}
