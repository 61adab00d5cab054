import { createGroup } from './testGroups';
import { LONG_NAME } from './testMotivation';
import type { TestServer } from './testServer';
import { insertStepHistory, repeatSteps } from './testStepHistory';
import { createUser } from './testUsers';

/** Ana, Dev and Elif walk 8,000 a day on average, and so do the other three. */
const FIRST_MEMBERS: [name: string, dailySteps: number][] = [
  ['Ana', 14_000],
  ['Ben', 12_000],
  ['Cleo', 9000],
  ['Dev', 5500],
  ['Elif', 4500],
  [LONG_NAME, 3000],
];

/** Ana's group, with two days of steps. The clock then stands on Friday 6 March. */
export async function createGroupWithAverages(server: TestServer, memberCount: number) {
  const plans = Array.from(
    { length: memberCount },
    (_, index) => FIRST_MEMBERS[index] ?? ([`Walker ${index}`, 2000 + index * 277] as const),
  );
  const members = await Promise.all(plans.map(([name]) => createUser(server, name)));
  const group = await createGroup(members[0], members.slice(1));
  await server.setTime('2026-03-06T15:00:00Z');

  async function addTwoDays(firstDate: string) {
    for (const [index, { id: userId }] of members.entries()) {
      const dailySteps = repeatSteps(plans[index][1], 2);
      await insertStepHistory(server, { groupId: group.id, userId }, firstDate, dailySteps);
    }
  }

  await addTwoDays('2026-03-04');
  return { group, members, addTwoDays };
}
