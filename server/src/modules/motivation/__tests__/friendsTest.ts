import { test as serverTest } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestServer } from '../../../../../test/support/testServer';
import { insertStepHistory } from '../../../../../test/support/testStepHistory';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

async function createFriends(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  return {
    ana,
    ben,
    group,
    params: { id: group.id },
    addHistory: (user: TestUser, firstDate: string, dailySteps: number[]) =>
      insertStepHistory(server, { groupId: group.id, userId: user.id }, firstDate, dailySteps),
    leaveGroup: (user: TestUser) =>
      user.request('DELETE', `/groups/${group.id}/members/${user.id}`),
  };
}

/** Adds `friends`: a group that Ana owns and Ben joined, on Wednesday 4 March 2026. */
export const test = serverTest.extend<{ friends: Awaited<ReturnType<typeof createFriends>> }>({
  friends: async ({ server }, provide) => provide(await createFriends(server)),
});
