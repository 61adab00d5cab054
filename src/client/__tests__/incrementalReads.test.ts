import { seasonRoutes, type NewSeason } from '@wayfellow/core/contracts/seasons';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { describe, expect, onTestFinished } from 'vitest';
import { createSeasonsQuery } from '@/queries/seasons';
import { cacheWeighIn, createWeightHistoryQuery } from '@/queries/weightHistory';
import { test } from '../../../test/support/serverTest';
import type { TestPhone } from '../../../test/support/testPhone';
import type { TestServer } from '../../../test/support/testServer';
import type { Account } from '../account';
import { openTestAccount } from './openTestAccount';

describe('the weight history', () => {
  const EARLIER_DATE = '2025-06-01';

  function saveEntry(phone: TestPhone, date: string, kg: number) {
    return phone.call(weightRoutes.saveHistoryEntry, { params: { date }, body: { kg } });
  }

  function deleteEntry(phone: TestPhone, date: string) {
    return phone.call(weightRoutes.deleteHistoryEntry, { params: { date } });
  }

  async function fetchWeights(account: Account) {
    const query = { ...createWeightHistoryQuery(account), staleTime: 0 };
    return (await account.queryClient.fetchQuery(query)).weighIns.map(({ kg }) => kg);
  }

  /** 84 kg is before the recent twelve weeks, and 82 kg on their first date. */
  async function cacheHistory(server: TestServer) {
    const { phone, account } = await openTestAccount(server);
    await saveEntry(phone, EARLIER_DATE, 84);
    await saveEntry(phone, '2025-12-15', 82);
    await fetchWeights(account);
    return { phone, account };
  }

  test('a refetch keeps the earlier entries without downloading them again', async ({ server }) => {
    const { phone, account } = await cacheHistory(server);

    await saveEntry(phone, '2026-03-04', 81);

    expect(await fetchWeights(account)).toEqual([84, 82, 81]);
    expect(phone.countRequests('/me/weigh-ins')).toBe(1);
  });

  test('a restart does not download the earlier entries again', async ({ server }) => {
    const { phone, account } = await cacheHistory(server);
    await account.saveQueryCache();
    account.stop();

    const restartedAccount = await phone.launchApp();
    onTestFinished(restartedAccount.stop);

    expect(await fetchWeights(restartedAccount)).toEqual([84, 82]);
    expect(phone.countRequests('/me/weigh-ins')).toBe(1);
  });

  test("another phone's correction of an earlier entry arrives", async ({ server }) => {
    const { phone, account } = await cacheHistory(server);

    await saveEntry(phone, EARLIER_DATE, 85);

    expect(await fetchWeights(account)).toEqual([85, 82]);
  });

  test("another phone's deletion of an earlier entry arrives", async ({ server }) => {
    const { phone, account } = await cacheHistory(server);

    await deleteEntry(phone, EARLIER_DATE);

    expect(await fetchWeights(account)).toEqual([82]);
  });

  test('a deletion arrives after its date has left the recent weeks', async ({ server }) => {
    const { phone, account } = await cacheHistory(server);
    await deleteEntry(phone, '2025-12-15');

    await server.setTime('2026-03-09T08:00:00Z');

    expect(await fetchWeights(account)).toEqual([84]);
  });

  test('an earlier entry that another phone has restored reappears', async ({ server }) => {
    const { phone, account } = await cacheHistory(server);
    await deleteEntry(phone, EARLIER_DATE);
    cacheWeighIn(account, EARLIER_DATE, undefined);

    await saveEntry(phone, EARLIER_DATE, 84);

    expect(await fetchWeights(account)).toEqual([84, 82]);
  });
});

test('a refetch of the seasons skips the final ones and yields the whole list', async ({
  server,
}) => {
  const { phone, account, group } = await openTestAccount(server);
  const params = { id: group.id };
  const createSeason = (body: NewSeason) =>
    account.api.call(seasonRoutes.createSeason, { params, body });
  const fetchSeasons = () =>
    account.queryClient.fetchQuery({ ...createSeasonsQuery(account, group.id), staleTime: 0 });
  await createSeason({ type: 'championship', startDate: '2026-03-04', weeks: 4 });
  await createSeason({ type: 'weight_journey', startDate: '2026-03-05', weeks: 12 });
  await createSeason({ type: 'championship', startDate: '2026-04-01', weeks: 4 });
  await server.setTime('2026-05-10T08:00:00Z');
  await fetchSeasons();
  await server.setTime('2026-06-10T08:00:00Z');
  await createSeason({ type: 'championship', startDate: '2026-06-10', weeks: 4 });

  const seasons = await fetchSeasons();

  expect(phone.requests.at(-1)?.params).toEqual({ startsAfter: '2026-03-04' });
  expect({ seasons }).toEqual(
    await account.api.call(seasonRoutes.listSeasons, { params, query: {} }),
  );
});
