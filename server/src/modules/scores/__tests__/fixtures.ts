import { scoreRoutes, type LeaderboardPeriod } from '@wayfellow/core/contracts/scores';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

export async function createPair(server: TestServer, benTimeZone = 'UTC') {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben', { timeZone: benTimeZone });
  return { ana, ben, group: await createGroup(ana, [ben]) };
}

export function getChallenges(user: TestUser, { id }: { id: string }) {
  return user.call(scoreRoutes.getChallenges, { params: { id } });
}

export async function getLeaderboard(
  user: TestUser,
  { id }: { id: string },
  period: LeaderboardPeriod,
) {
  return (await user.call(scoreRoutes.getLeaderboard, { params: { id }, query: { period } })).rows;
}
