import { createGroup } from '../../../../../test/support/testGroups';
import { createSeason, getStandings, setGoal } from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

/** Ben's group has a journey from 4 to 31 March 2026, in which Ana goes from 82 kg to 78 kg. */
export async function createJourney(server: TestServer) {
  const ben = await createUser(server, 'Ben');
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ben, [ana]);
  const season = await createSeason(ben, group.id, { type: 'weight_journey' });
  await setGoal(ana, season.id);
  return { ana, ben, groupId: group.id, seasonId: season.id };
}

export async function getPoints(user: TestUser, seasonId: string) {
  const { rows } = await getStandings(user, seasonId);
  return rows.find((row) => row.userId === user.id)?.points;
}
