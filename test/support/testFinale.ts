import { createGroup } from './testGroups';
import { LONG_NAME } from './testMotivation';
import { createSeason } from './testSeasons';
import type { TestServer } from './testServer';
import { insertStepHistory } from './testStepHistory';
import { createUser, type TestUser } from './testUsers';

export const FINAL_TIME = Date.parse('2026-04-03T12:00:00Z');

const OTHER_NAMES = [LONG_NAME, 'Cleo', 'Dev', 'Elif'];

/** The first two tie on points with different step totals. Day 3 is a Saturday. */
function getOtherSteps(memberIndex: number, dayIndex: number) {
  if (memberIndex < 2) return 9900 - 800 * memberIndex - (dayIndex % 2) * 50;
  if (memberIndex === 2) return dayIndex % 7 === 3 ? 24_000 : 2500;
  return 7000 - 90 * memberIndex + (dayIndex % 3) * 400;
}

/**
 * A championship from Wednesday 4 March to Tuesday 31 March with all its steps, and the clock still
 * at its start. Ben wins. Ana, the owner, goes from 3,000 steps a day to 4,500 halfway through.
 */
export async function createPlayedChampionship(server: TestServer, memberCount = 2) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const others = await Promise.all(
    Array.from({ length: memberCount - 2 }, (_, index) =>
      createUser(server, OTHER_NAMES[index] ?? `Walker ${index}`),
    ),
  );
  const group = await createGroup(ana, memberCount > 1 ? [ben, ...others] : []);
  const season = await createSeason(ana, group.id, {
    type: 'championship',
    name: 'Spring Stride',
    prize: 'The winner picks the café',
  });

  const addHistory = (user: TestUser, getSteps: (dayIndex: number) => number) =>
    insertStepHistory(
      server,
      { groupId: group.id, userId: user.id },
      season.startDate,
      Array.from({ length: 28 }, (_, dayIndex) => getSteps(dayIndex)),
    );
  await addHistory(ana, (dayIndex) => (dayIndex < 14 ? 3000 : 4500));
  if (memberCount > 1) await addHistory(ben, (dayIndex) => (dayIndex % 2 ? 13_000 : 11_000));
  await Promise.all(
    others.map((user, index) => addHistory(user, (dayIndex) => getOtherSteps(index, dayIndex))),
  );
  return { ana, ben, others, group, season };
}
