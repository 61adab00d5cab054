import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import {
  createJourney,
  createSeason,
  listRanks,
  saveWeighIn,
} from '../../../../../test/support/testSeasons';
import { submitWalk } from '../../../../../test/support/testWalks';

// Seasons from 4 to 31 March are final at noon on 3 April. No scheduled task has run since.
const JUST_AFTER_DEADLINE = Date.parse('2026-04-03T12:00:20Z');

test('steps sent after the deadline and before the scheduled task miss the results', async ({
  server,
}) => {
  const { ana, ben, groupId } = await createJourney(server);
  const championship = await createSeason(ben, groupId, { type: 'championship' });
  server.clock.setTime(JUST_AFTER_DEADLINE);

  await submitWalk(ana, { steps: 9000, start: '2026-03-31T08:00Z' });

  expect(await listRanks(ben, championship.id)).toContainEqual([1, 'Ana', 0]);
});

test('a weigh-in deleted after the deadline and before the scheduled task stays in the results', async ({
  server,
}) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 82);
  server.clock.setTime(JUST_AFTER_DEADLINE);

  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date: '2026-03-04' } });

  expect(await listRanks(ben, seasonId)).toEqual([[1, 'Ana', 5]]);
});

test('deleting an old entry does not turn the gain of the week just ended into progress', async ({
  server,
}) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 80);
  await server.setTime('2026-03-11T09:00Z');
  await saveWeighIn(ana, seasonId, 81);
  await server.setTime('2026-03-18T09:00Z');

  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date: '2026-03-04' } });

  expect(await listRanks(ben, seasonId)).toEqual([[1, 'Ana', 5]]);
});
