import { expect } from 'vitest';
import { buildRequests, listOperations, sendApiRequest } from '../support/apiOperations';
import { createGroupFixture, populateGroup } from '../support/populatedGroup';
import { test } from '../support/serverTest';
import { saveWeighIn, setGoal } from '../support/testSeasons';

test('no read tells a friend or the owner that a member takes part unranked', async ({
  server,
}) => {
  const fixture = await createGroupFixture(server);
  const { examples, headersByCaller, journeyId } = await populateGroup(fixture);
  const requests = listOperations(server.app)
    .filter(({ method, access }) => method === 'GET' && access !== 'public')
    .flatMap((operation) => buildRequests(operation, examples));
  async function readAllResponses() {
    const responses = [];
    for (const headers of [headersByCaller.friend, headersByCaller.owner]) {
      for (const request of requests) {
        const response = await sendApiRequest(server, request, headers);
        responses.push({ url: request.url, status: response.status, text: await response.text() });
      }
    }
    return responses;
  }
  const initialResponses = await readAllResponses();

  await setGoal(fixture.subject, journeyId, { isRanked: false });
  await saveWeighIn(fixture.subject, journeyId, 78);

  expect(await readAllResponses()).toEqual(initialResponses);
});
