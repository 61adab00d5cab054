import '@/i18n/setUpTranslations';
import type { Evidence } from '@wayfellow/core/contracts/evidence';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import type { Account } from '@/client/account';
import type { Client } from '@/client/createClient';
import { fetchGroupChallenges } from '@/features/notices/groupChallenges';
import { getNotifier, type NoticeServices } from '@/features/notices/notifier';
import { updateChallengeNotices } from '@/features/notices/updateChallengeNotices';
import { buildVerdictAnnouncement } from '@/features/notices/verdictAnnouncements';
import { announceGroupNews } from './announceGroupNews';

export interface BackgroundRuntime {
  services: NoticeServices;
  client: Client;
}

/** Sends queued writes and health records, and resolves with the verdicts that can raise a notice. */
async function uploadActivity({ queue, healthSync, verdicts }: Account): Promise<Evidence[]> {
  const liveEvidenceIds: string[] = [];
  const unsubscribe = queue.subscribeToSent('liveSession', ({ evidenceIds }) =>
    liveEvidenceIds.push(...evidenceIds),
  );
  await queue.flush();
  unsubscribe();
  await healthSync.sync();
  const liveVerdicts = await Promise.all(liveEvidenceIds.map(verdicts.waitForVerdict));
  const { rejections } = healthSync.store.getState();
  return [...liveVerdicts.filter((evidence) => evidence !== undefined), ...rejections];
}

async function syncAccount(services: NoticeServices, account: Account): Promise<void> {
  const notifier = getNotifier(services, account);
  const judgedEvidence = await uploadActivity(account);
  const { groups } = await account.api.call(groupRoutes.listGroups);
  for (const evidence of judgedEvidence) {
    await notifier.announce(buildVerdictAnnouncement(evidence, groups));
  }
  await updateChallengeNotices(services, account, await fetchGroupChallenges(account.api, groups));
  await announceGroupNews(services, account, groups);
}

/** The background task's body, which can run headless. Rejects if a request fails. */
export async function runBackgroundSync({ services, client }: BackgroundRuntime): Promise<void> {
  await client.restore();
  const { account, user } = client.store.getState();
  if (!account || user.status !== 'active' || user.disclaimerAcceptedAt === null) return;
  try {
    await syncAccount(services, account);
  } finally {
    // A refused token refresh signs the member out.
    if (client.store.getState().status === 'signedOut')
      await getNotifier(services, account).close();
  }
}
