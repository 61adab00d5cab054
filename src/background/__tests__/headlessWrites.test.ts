import { expect, onTestFinished } from 'vitest';
import { openTestAccount } from '@/client/__tests__/openTestAccount';
import type { Account } from '@/client/account';
import { createClient } from '@/client/createClient';
import { createJourneyQuery, getJourneyKey } from '@/queries/journeys';
import { test } from '../../../test/support/serverTest';
import type { TestPhone } from '../../../test/support/testPhone';
import { createSeason, setGoal } from '../../../test/support/testSeasons';
import { runBackgroundSync } from '../runBackgroundSync';

/** Runs `queueWrite` offline, sends it in a headless launch, and opens the app offline again. */
async function sendInBackground(
  phone: TestPhone,
  account: Account,
  queueWrite: () => Promise<unknown>,
) {
  phone.setOnline(false);
  await queueWrite();
  await account.saveQueryCache();
  account.stop();

  phone.setOnline(true);
  const client = createClient(phone.services);
  await runBackgroundSync({ services: phone.services, client });
  client.store.getState().account!.stop();

  phone.setOnline(false);
  const reopenedAccount = await phone.launchApp();
  onTestFinished(reopenedAccount.stop);
  expect(reopenedAccount.queue.store.getState().writes).toEqual([]);
  return reopenedAccount;
}

test('a message sent by the background task is in the feed when the app opens offline', async ({
  server,
}) => {
  const { phone, account, group } = await openTestAccount(server);
  await account.feeds.getFeed(group.id).sync();

  const { feeds } = await sendInBackground(phone, account, () =>
    account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'chat',
      body: 'On my way',
      photo: null,
    }),
  );

  expect(feeds.getFeed(group.id).store.getState().messages).toMatchObject([{ body: 'On my way' }]);
});

test('a weigh-in sent by the background task is in the journey when the app opens offline', async ({
  server,
}) => {
  const { phone, account, group } = await openTestAccount(server);
  const { id: seasonId, startDate: date } = await createSeason(phone, group.id, {
    type: 'weight_journey',
  });
  await setGoal(phone, seasonId);
  await account.queryClient.fetchQuery(createJourneyQuery(account, seasonId));

  const { queryClient } = await sendInBackground(phone, account, () =>
    account.queue.enqueue('weighIn', { seasonId, date, kg: 81.4 }),
  );

  expect(queryClient.getQueryData(getJourneyKey(seasonId))).toMatchObject({
    weighIns: [{ date, kg: 81.4 }],
  });
});
