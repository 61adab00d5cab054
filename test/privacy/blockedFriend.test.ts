import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { createGroupFixture, populateGroup } from '../support/populatedGroup';
import { test } from '../support/serverTest';
import { createJourney, listRanks, saveHistoryEntry, setGoal } from '../support/testSeasons';
import { readAllResponses } from './readAllResponses';

test('no read tells a blocked friend that a member takes part ranked', async ({ server }) => {
  const fixture = await createGroupFixture(server);
  const { examples, headersByCaller, journeyId } = await populateGroup(fixture);
  await fixture.subject.call(safetyRoutes.blockUser, { params: { userId: fixture.friend.id } });
  const initialResponses = await readAllResponses(server, examples, [headersByCaller.friend]);

  await setGoal(fixture.subject, journeyId, { isRanked: true });
  await saveHistoryEntry(fixture.subject, 78);

  expect(await readAllResponses(server, examples, [headersByCaller.friend])).toEqual(
    initialResponses,
  );
});

test('a blocked friend gets no row or gap for the member in the final results', async ({
  server,
}) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await setGoal(ben, seasonId);
  await saveHistoryEntry(ana, 82);
  await server.setTime('2026-04-03T12:00:00Z');

  await ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } });

  expect(await listRanks(ben, seasonId)).toEqual([[1, 'Ben', 0]]);
  expect(await listRanks(ana, seasonId)).toEqual([
    [1, 'Ana', 5],
    [2, 'Ben', 0],
  ]);
});
