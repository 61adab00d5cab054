import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { scoreRoutes, type LeaderboardPeriod } from '@wayfellow/core/contracts/scores';
import { DAY_MS } from '@wayfellow/core/dates';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

export function getStepGoal(user: TestUser) {
  return user.call(goalRoutes.getStepGoal);
}

export function advanceDays(server: TestServer, dayCount = 1) {
  return server.setTime(server.clock.now() + dayCount * DAY_MS);
}

/** `getAnaRow` reads Ana's leaderboard row as Ben. */
export async function createFriends(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const { id } = await createGroup(ana, [ben]);

  async function getAnaRow(period: LeaderboardPeriod, groupId = id) {
    const input = { params: { id: groupId }, query: { period } };
    const { rows } = await ben.call(scoreRoutes.getLeaderboard, input);
    return rows.find((row) => row.userId === ana.id)!;
  }

  return { ana, ben, groupId: id, getAnaRow };
}
