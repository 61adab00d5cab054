import { expect } from 'vitest';
import { createGroupFixture, populateGroup } from '../support/populatedGroup';
import { test } from '../support/serverTest';
import { saveWeighIn, setGoal } from '../support/testSeasons';
import { readAllResponses } from './readAllResponses';

test('no read tells a friend or the owner that a member takes part unranked', async ({
  server,
}) => {
  const fixture = await createGroupFixture(server);
  const { examples, headersByCaller, journeyId } = await populateGroup(fixture);
  const headerSets = [headersByCaller.friend, headersByCaller.owner];
  const initialResponses = await readAllResponses(server, examples, headerSets);

  await setGoal(fixture.subject, journeyId, { isRanked: false });
  await saveWeighIn(fixture.subject, journeyId, 78);

  expect(await readAllResponses(server, examples, headerSets)).toEqual(initialResponses);
});
