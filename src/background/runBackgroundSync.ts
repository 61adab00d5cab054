import type { Account } from '@/client/account';
import type { Client } from '@/client/createClient';
import { updateChallengeNotices } from '@/client/notifications/challengeNotices';
import { listGroupChallenges } from '@/client/notifications/groupChallenges';
import { hasFullAccess } from '@/client/profile';
import { toLocalDate } from '@/lib/format';
import { createGroupsQuery } from '@/queries/groups';
import { createOverviewQuery } from '@/queries/overview';
import type { ClientServices } from '@/services/clientServices';
import { announceGroupNews } from './announceGroupNews';

export interface BackgroundRuntime {
  services: Pick<ClientServices, 'clock'>;
  client: Client;
}

/** Sends queued writes and health records, and waits for their verdicts. */
async function uploadActivity({ queue, healthSync, verdicts }: Account): Promise<void> {
  const liveEvidenceIds: string[] = [];
  const unsubscribe = queue.subscribeToSent('liveSession', ({ evidenceIds }) =>
    liveEvidenceIds.push(...evidenceIds),
  );
  await queue.flush();
  unsubscribe();
  await healthSync.sync();
  await Promise.all(liveEvidenceIds.map(verdicts.waitForVerdict));
}

/** The background task's body, which can run headless. Rejects if a request fails. */
export async function runBackgroundSync({
  services: { clock },
  client,
}: BackgroundRuntime): Promise<void> {
  await client.restore();
  client.languageSetting.refresh();
  const { account, user } = client.store.getState();
  if (!account || !hasFullAccess(user)) return;

  await uploadActivity(account);
  const { queryClient } = account;
  const [groups, overview] = await Promise.all([
    queryClient.fetchQuery({ ...createGroupsQuery(account), staleTime: 0 }),
    queryClient.fetchQuery({
      ...createOverviewQuery(account, toLocalDate(clock.now())),
      staleTime: 0,
    }),
  ]);
  await account.saveQueryCache();
  await updateChallengeNotices(account, listGroupChallenges(overview, groups), clock.now());
  await announceGroupNews(account, groups, clock);
}
