import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect, vi } from 'vitest';
import { sendChat, sendReaction } from '../support/testMessages';
import { saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';
import { ACCESS_TABLE, buildValidRequest, getAllowedHeaders } from './accessTable';
import { sendRouteRequest } from './routeRequest';
import type { Scenario } from './scenario';
import { test } from './snapshotTest';

async function countQueriesByRoute(server: TestServer, scenario: Scenario) {
  const querySpy = vi.spyOn(server.db.$client, 'query');
  const queryCounts: Record<string, number> = {};
  for (const route of Object.keys(ACCESS_TABLE).filter((name) => name.startsWith('GET'))) {
    querySpy.mockClear();
    await sendRouteRequest(
      server,
      route,
      buildValidRequest(route, scenario),
      getAllowedHeaders(route, scenario),
    );
    // Events of earlier writes are published in the background.
    queryCounts[route] = querySpy.mock.calls.filter(
      ([query]) => query.name !== 'publish_events',
    ).length;
  }
  return queryCounts;
}

async function addActiveMember(
  server: TestServer,
  { groupId, inviteCode, journeyId, authorId, post }: Scenario,
  index: number,
) {
  const user = await createUser(server, `Walker ${index}`);
  await user.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
  await submitWalk(user, { steps: 7000 });
  await setGoal(user, journeyId);
  await saveWeighIn(user, journeyId, 81);
  await sendChat(user, groupId, 'Hello');
  await sendReaction(user, post.id, '👏');
  await user.call(safetyRoutes.createReport, {
    body: { groupId, targetUserId: authorId, reason: 'spam' },
  });
}

test('no read makes more queries when the group has more members and messages', async ({
  snapshot,
}) => {
  await snapshot.runOnCopy(async (server) => {
    // The first member also gives the scheduled task that runs at start the time to finish.
    await addActiveMember(server, snapshot.scenario, 0);
    await server.setTime(server.clock.now());
    const expectedCounts = await countQueriesByRoute(server, snapshot.scenario);

    for (let index = 1; index <= 10; index += 1)
      await addActiveMember(server, snapshot.scenario, index);

    expect(expectedCounts['GET /groups']).toBe(2);
    expect(await countQueriesByRoute(server, snapshot.scenario)).toEqual(expectedCounts);
  });
});
