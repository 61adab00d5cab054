import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { addDays, getWeekEnd } from '@wayfellow/core/dates';
import { calculateWeekScores } from '@wayfellow/core/motivation/recap';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { insertStepHistory } from '../../../../../test/support/testStepHistory';
import { createUser } from '../../../../../test/support/testUsers';
import { getMembersByWeekStart, listMemberWeeks } from '../memberWeeks';

test('getMembersByWeekStart scores each week as listMemberWeeks does, across an absence and a rejoin', async ({
  server,
}) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  const groupId = group.id;
  const risingSteps = Array.from({ length: 70 }, (_, dayIndex) => 3000 + 3 * dayIndex ** 2);
  await ben.call(goalRoutes.setAbsence, {
    body: { firstDate: '2026-03-10', lastDate: '2026-03-13' },
  });
  await server.setTime('2026-04-09T09:00:00Z');
  await ben.call(groupRoutes.removeMember, { params: { id: groupId, userId: ben.id } });
  const { inviteCode } = await ana.call(groupRoutes.regenerateInvite, { params: group, query: {} });
  await ben.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
  await insertStepHistory(server, { groupId, userId: ben.id }, '2026-03-04', risingSteps);
  const expectedScores = new Map();
  for (let weekStart = '2026-03-02'; weekStart < '2026-05-10'; weekStart = addDays(weekStart, 7)) {
    const week = { groupId, weekStart, lastDate: getWeekEnd(weekStart) };
    const [, benWeek] = await listMemberWeeks(server.db, week);
    expectedScores.set(weekStart, [calculateWeekScores({ ...benWeek, displayName: '' })]);
  }

  const weeks = [...(await getMembersByWeekStart(server.db, groupId, '2026-05-10'))];

  expect(
    new Map(weeks.map(([weekStart, members]) => [weekStart, members.map(calculateWeekScores)])),
  ).toEqual(expectedScores);
});
