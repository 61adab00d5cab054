import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DAY_MS } from '@wayfellow/core/dates';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createGroup } from '../../../../test/support/testGroups';
import { signInModerator } from '../../../../test/support/testModerator';
import { createReportScenario } from '../../../../test/support/testReports';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../test/support/testUsers';
import { runScheduledTasks } from '../../plugins/scheduledTasks';

async function getOnlyGroup(user: TestUser) {
  return (await user.call(groupRoutes.listGroups)).groups[0];
}

async function createGroupOfThree(server: TestServer) {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((name) => createUser(server, name)),
  );
  return {
    ana,
    ben,
    cleo,
    group: await createGroup(ana, [ben, cleo]),
    moderator: await signInModerator(server),
  };
}

test('the group passes to its longest-standing member who is not suspended', async ({ server }) => {
  const { ana, ben, cleo, moderator } = await createGroupOfThree(server);
  await moderator.suspendUser(ben.id);

  await moderator.suspendUser(ana.id);

  expect(await getOnlyGroup(cleo)).toMatchObject({ role: 'owner', inviteCode: expect.any(String) });
});

test("a suspension from one group's case passes on the member's other groups", async ({
  server,
}) => {
  const { author, reportUntilHidden } = await createReportScenario(server);
  const friend = await createUser(server, 'Fay');
  await createGroup(author, [friend]);
  await reportUntilHidden();
  const moderator = await signInModerator(server);
  const [caseId] = await moderator.listCaseIds();

  await moderator.submitForm(`/console/reports/${caseId}`, { action: 'suspend', reason: 'Spam' });

  expect((await getOnlyGroup(friend)).role).toBe('owner');
});

test('the change of owner is published to the group', async ({ server }) => {
  const { ana, group, moderator } = await createGroupOfThree(server);
  const publishSpy = vi.spyOn(server.context.events, 'publish');

  await moderator.suspendUser(ana.id);

  expect(publishSpy).toHaveBeenCalledWith('group.changed', { groupId: group.id });
});

test.for([
  { ageMs: 7 * DAY_MS - 1, expected: 'Ben' },
  { ageMs: 7 * DAY_MS, expected: null },
])('newOwnerName is $expected after $ageMs ms', async ({ ageMs, expected }, { server }) => {
  const { ana, cleo, moderator } = await createGroupOfThree(server);
  await moderator.suspendUser(ana.id);

  server.clock.setTime(server.clock.now() + ageMs);

  expect((await getOnlyGroup(cleo)).newOwnerName).toBe(expected);
});

test('a group without a successor passes to someone who joins later', async ({ server }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const { inviteCode } = await createGroup(ana);
  await (await signInModerator(server)).suspendUser(ana.id);

  await ben.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
  await runScheduledTasks(server.context);

  expect((await getOnlyGroup(ben)).role).toBe('owner');
});
