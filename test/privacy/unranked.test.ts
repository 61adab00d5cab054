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
  async function readAllReplies() {
    const replies = [];
    for (const headers of [headersByCaller.friend, headersByCaller.owner]) {
      for (const request of requests) {
        const reply = await sendApiRequest(server, request, headers);
        replies.push({ url: request.url, status: reply.status, text: await reply.text() });
      }
    }
    return replies;
  }
  const initialReplies = await readAllReplies();

  await setGoal(fixture.subject, journeyId, { isRanked: false });
  await saveWeighIn(fixture.subject, journeyId, 78);

  expect(await readAllReplies()).toEqual(initialReplies);
});
