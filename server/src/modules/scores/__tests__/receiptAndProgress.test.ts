import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { TEST_START } from '../../../../../test/support/testServer';
import { submitWalk } from '../../../../../test/support/testWalks';
import { createPair } from './fixtures';

const TODAY = '2026-03-04';

test('the receipt shows what each device reported and what counted', async ({ server }) => {
  const { ana, group } = await createPair(server);
  await submitWalk(ana, { steps: 3000, deviceSource: 'Phone' });
  await submitWalk(ana, { steps: 3100, deviceSource: 'Watch' });

  expect(
    await ana.call(scoreRoutes.getReceipt, { params: { id: group.id, date: TODAY } }),
  ).toMatchObject({
    steps: 3100,
    sources: [
      { deviceSource: 'Phone', steps: 3000, countedSteps: 0 },
      { deviceSource: 'Watch', steps: 3100, countedSteps: 3100 },
    ],
  });
});

test('the receipt lists a resent rejection once', async ({ server }) => {
  const { ana, group } = await createPair(server);
  await submitWalk(ana, { steps: 3000, minutes: 5 });
  await submitWalk(ana, { steps: 3000, minutes: 5 });

  const { rejected } = await ana.call(scoreRoutes.getReceipt, {
    params: { id: group.id, date: TODAY },
  });

  expect(rejected).toMatchObject([{ steps: 3000, rejectReason: 'cadence' }]);
});

test('progress gives every day since joining a status', async ({ server }) => {
  const { ana, group } = await createPair(server);
  await submitWalk(ana, { steps: 7000 });
  await server.setTime('2026-03-06T09:00Z');

  const { days } = await ana.call(scoreRoutes.getProgress, { params: group });

  expect(days).toMatchObject([
    { date: TODAY, verifiedValue: 7000, status: 'completed' },
    { date: '2026-03-05', verifiedValue: 0, status: 'missed' },
    { date: '2026-03-06', verifiedValue: 0, status: 'open' },
  ]);
});

test("progress shows each friend's steps and last sync", async ({ server }) => {
  const { ana, ben, group } = await createPair(server);
  await submitWalk(ben, { steps: 2500 });

  const { friends } = await ana.call(scoreRoutes.getProgress, { params: group });

  expect(friends).toMatchObject([
    { displayName: 'Ben', steps: 2500, lastSyncedAt: TEST_START },
    { displayName: 'Ana', steps: 0, lastSyncedAt: null },
  ]);
});
