import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { addPicture, clickInSheet, createGroupOfThree, LONG_NAME } from '../support/groupSteps';
import { createGroup } from '../support/testGroups';
import { signInModerator } from '../support/testModerator';
import { createReportScenario } from '../support/testReports';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

async function openGroupSettings(server: TestServer, openApp: OpenApp) {
  const { ana, ben, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}/settings` });
  return { ben, page };
}

test('a removed member loses the group while it is on screen', async ({ server, openApp }) => {
  const { ana, ben, group } = await createGroupOfThree(server);
  const path = `/group/${group.id}?tab=members`;
  const benPage = await openApp({ user: ben, path });
  await expect(benPage.getByText('Ben (you)')).toBeVisible();
  const anaPage = await openApp({ user: ana, path });
  await expect(anaPage.getByText('Ana (you)')).toBeVisible();
  await checkScreen(anaPage, 'members');

  await anaPage.getByRole('button', { name: 'Options for Ben' }).click();
  await checkScreen(anaPage, 'member-actions');
  await clickInSheet(anaPage, 'Remove from group');
  await clickInSheet(anaPage, 'Remove');
  await expect(anaPage.getByText('Invite code')).toBeVisible();
  await anaPage.getByRole('button', { name: 'Back' }).click();

  await expect(anaPage.getByText('2 of 50 places taken')).toBeVisible();
  await expect(anaPage.getByRole('button', { name: 'Options for Ben' })).toBeHidden();
  await expect(benPage.getByText("You're no longer in this group")).toBeVisible();
  await checkScreen(benPage, 'group-gone');
});

test('the owner is shown the new invite after a removal', async ({ server, openApp }) => {
  const { ana, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=members` });

  await page.getByRole('button', { name: 'Options for Ben' }).click();
  await clickInSheet(page, 'Remove from group');
  await checkScreen(page, 'remove-member');
  await clickInSheet(page, 'Remove');

  await expect(page.getByText('This is your new invite.')).toBeVisible();
  const [{ inviteCode }] = (await ana.call(groupRoutes.listGroups)).groups;
  await expect(page.getByText(`/invite/${inviteCode}`)).toBeVisible();
  await checkScreen(page, 'invite-replaced');
});

test('the group is told who takes over from a suspended owner', async ({ server, openApp }) => {
  const { owner, dev } = await createReportScenario(server);
  const page = await openApp({ user: dev });
  await expect(page.getByText('5 members')).toBeVisible();

  await (await signInModerator(server)).suspendUser(owner.id);

  await expect(page.getByText('Ben is the new owner')).toBeVisible();
  await checkScreen(page, 'new-owner');
});

test('a member is blocked and unblocked from the Members tab', async ({ server, openApp }) => {
  const { ben, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ben, path: `/group/${group.id}?tab=members` });
  const blockedTag = page.getByText('Blocked', { exact: true });

  await page.getByRole('button', { name: 'Options for Ana' }).click();
  await clickInSheet(page, 'Block');
  await clickInSheet(page, 'Block');
  await expect(blockedTag).toBeVisible();
  await page.getByRole('button', { name: 'Options for Ana' }).click();
  await clickInSheet(page, 'Unblock');

  await expect(blockedTag).toBeHidden();
});

async function openMembersOfFullGroup(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  const members = await Promise.all(
    Array.from({ length: 49 }, (_, index) => createUser(server, `Walker ${index}`)),
  );
  const group = await createGroup(ana, members);
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=members` });
  return { ana, group, page };
}

test('the Members tab scrolls to the last of 50 members', async ({ server, openApp }) => {
  const { ana, group, page } = await openMembersOfFullGroup(server, openApp);

  await page.getByRole('button', { name: '50 of 50 places taken' }).hover();
  const listedMembers = (await ana.request('GET', `/groups/${group.id}/members`)).body.members;
  const lastRow = page.getByText(listedMembers[49].displayName, { exact: true });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(lastRow).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await checkScreen(page, 'members-fifty');
});

test('the invite says so when all 50 places are taken', async ({ server, openApp }) => {
  const { page } = await openMembersOfFullGroup(server, openApp);

  await page.getByRole('button', { name: '50 of 50 places taken' }).click();

  await expect(page.getByText('The group is full')).toBeVisible();
});

test("the owner changes the group's picture", async ({ server, openApp }) => {
  const { ben, page } = await openGroupSettings(server, openApp);

  await addPicture(page);

  expect((await ben.call(groupRoutes.listGroups)).groups).toMatchObject([
    { imageUrl: expect.any(String) },
  ]);
});

test("removing the group's picture asks first", async ({ server, openApp }) => {
  const { ben, page } = await openGroupSettings(server, openApp);
  await addPicture(page);

  await page.getByRole('button', { name: 'Remove picture' }).click();
  await expect(page.getByText("Remove the group's picture?")).toBeVisible();
  await checkScreen(page, 'remove-picture');
  expect((await ben.call(groupRoutes.listGroups)).groups[0].imageUrl).not.toBeNull();

  await clickInSheet(page, 'Remove picture');
  await expect(page.getByRole('button', { name: 'Add a picture' })).toBeVisible();
});

test('the owner renames the group', async ({ server, openApp }) => {
  const { page } = await openGroupSettings(server, openApp);

  await page.getByRole('button', { name: 'Rename group' }).click();
  await page.getByLabel('Group name').fill('Dinner Walkers');
  await checkScreen(page, 'rename-group');
  await clickInSheet(page, 'Save');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Dinner Walkers.*3 members/ })).toBeVisible();
});

test('a target out of range shows the allowed range', async ({ server, openApp }) => {
  const { page } = await openGroupSettings(server, openApp);

  await page.getByRole('button', { name: 'Change targets' }).click();
  await page.getByRole('textbox', { name: 'Daily target' }).fill('8');
  await clickInSheet(page, 'Save');
  await expect(page.getByText('from 100 to 100,000 steps')).toBeVisible();
  await checkScreen(page, 'change-targets');
});

test('a changed target shows the date from which it applies', async ({ server, openApp }) => {
  const { page } = await openGroupSettings(server, openApp);

  await page.getByRole('button', { name: 'Change targets' }).click();
  await page.getByRole('textbox', { name: 'Daily target' }).fill('8 000');
  await clickInSheet(page, 'Save');

  await expect(page.getByText(/6,000 steps, then 8,000 steps from Thu,? 5 Mar/)).toBeVisible();
  await checkScreen(page, 'group-settings', { height: 960 });
});

test('the owner hands the group over and leaves', async ({ server, openApp }) => {
  const { ana, ben, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}` });
  await page.getByRole('button', { name: 'Group settings' }).click();

  await page.getByRole('button', { name: 'Hand over the group' }).click();
  await expect(page.getByRole('dialog').getByText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'new-owner');
  await clickInSheet(page, 'Ben');
  await clickInSheet(page, 'Make owner');
  await expect(page.getByText('Ben is now the owner')).toBeVisible();
  await page.getByRole('button', { name: 'Leave group' }).click();
  await checkScreen(page, 'leave-group');
  await clickInSheet(page, 'Leave group');

  await expect(page.getByText('Walking is better together')).toBeVisible();
  expect((await ben.call(groupRoutes.listGroups)).groups).toMatchObject([
    { role: 'owner', memberCount: 2 },
  ]);
});

test('the owner deletes the group', async ({ server, openApp }) => {
  const { ben, page } = await openGroupSettings(server, openApp);

  await page.getByRole('button', { name: 'Delete group' }).click();
  await clickInSheet(page, 'Delete group');

  await expect(page.getByText('Walking is better together')).toBeVisible();
  expect(await ben.call(groupRoutes.listGroups)).toEqual({ groups: [] });
});
