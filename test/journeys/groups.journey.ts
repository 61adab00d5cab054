import { expect, type Page } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/journeyTest';
import { createGroup } from '../support/testGroups';
import { createImage } from '../support/testImages';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

const LONG_NAME = 'Maximiliana Featherstonehaughs';

async function createGroupOfThree(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben, await createUser(server, LONG_NAME)]);
  return { ana, ben, group };
}

async function addPicture(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a picture' }).click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'park.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeVisible();
}

function clickInSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a group is created with a picture and targets as people type them', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const page = await openApp({ user: ana });
  await page.getByRole('button', { name: 'Create a group' }).click();
  await page.getByLabel('Group name').fill('  Sunday Strollers ');
  await page.getByRole('textbox', { name: 'Daily target' }).fill('10.000');
  await page.getByRole('radio', { name: 'Distance' }).last().click();
  await page.getByRole('textbox', { name: 'Weekly target' }).fill('42,2');
  await checkScreen(page, 'create-group', { height: 960 });
  await addPicture(page);

  await page.getByRole('button', { name: 'Create group' }).click();

  await expect(page.getByText('Your group is ready')).toBeVisible();
  await checkScreen(page, 'invite');
  const [group] = (await ana.call(groupRoutes.listGroups)).groups;
  expect(group).toMatchObject({ name: 'Sunday Strollers', imageUrl: expect.any(String) });
  expect(await ana.call(scoreRoutes.getChallenges, { params: { id: group!.id } })).toMatchObject({
    daily: { metric: 'steps', target: 10_000 },
    weekly: { metric: 'distance_m', target: 42_200 },
  });
  await page.getByRole('button', { name: 'Open group' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Sunday Strollers 1 member/ })).toBeVisible();
});

test('a retry after a lost reply creates no second group', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const page = await openApp({ user: ana });
  await page.getByRole('button', { name: 'Create a group' }).click();
  await page.getByLabel('Group name').fill('Sunday Strollers');
  await page.route(`${server.url}/groups`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Create group' }).click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByRole('button', { name: 'Create group' }).click();

  await expect(page.getByText('Your group is ready')).toBeVisible();
  expect((await ana.call(groupRoutes.listGroups)).groups).toHaveLength(1);
});

test('leaving Create Group asks before discarding what was typed', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/create-group' });
  await page.getByLabel('Group name').fill('Sunday');

  await page.getByRole('button', { name: 'Back' }).click();
  await clickInSheet(page, 'Cancel');
  await expect(page.getByLabel('Group name')).toHaveValue('Sunday');
  await page.getByRole('button', { name: 'Back' }).click();
  await clickInSheet(page, 'Discard');

  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('the switcher remembers the chosen group', async ({ server, openApp }) => {
  const { ana } = await createGroupOfThree(server);
  await createGroup(ana, [], 'The Very Early Saturday Riverside Rovers');
  const page = await openApp({ user: ana });

  await page.getByRole('button', { name: 'Showing Lunch Walkers' }).click();
  await checkScreen(page, 'group-switcher');
  await page.getByRole('radio', { name: 'Riverside Rovers' }).click();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Showing The Very Early' })).toBeVisible();
  await checkScreen(page, 'groups', { height: 1300 });
});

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

  await expect(anaPage.getByText('2 of 50 places taken')).toBeVisible();
  await expect(anaPage.getByRole('button', { name: 'Options for Ben' })).toBeHidden();
  await expect(benPage.getByText("You're no longer in this group")).toBeVisible();
  await checkScreen(benPage, 'group-gone');
});

test("the owner changes the group's name and picture", async ({ server, openApp }) => {
  const { ana, ben, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}/settings` });

  await addPicture(page);
  await page.getByRole('button', { name: 'Rename group' }).click();
  await page.getByLabel('Group name').fill('Dinner Walkers');
  await checkScreen(page, 'rename-group');
  await clickInSheet(page, 'Save');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Dinner Walkers 3 members/ })).toBeVisible();
  expect((await ben.call(groupRoutes.listGroups)).groups).toMatchObject([
    { imageUrl: expect.any(String) },
  ]);
});

test('a changed target shows the date from which it applies', async ({ server, openApp }) => {
  const { ana, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}/settings` });

  await page.getByRole('button', { name: 'Change targets' }).click();
  await page.getByRole('textbox', { name: 'Daily target' }).fill('8');
  await clickInSheet(page, 'Save');
  await expect(page.getByText('from 100 to 100,000 steps')).toBeVisible();
  await checkScreen(page, 'change-targets');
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
  const { ana, ben, group } = await createGroupOfThree(server);
  const page = await openApp({ user: ana, path: `/group/${group.id}/settings` });

  await page.getByRole('button', { name: 'Delete group' }).click();
  await clickInSheet(page, 'Delete group');

  await expect(page.getByText('Walking is better together')).toBeVisible();
  expect(await ben.call(groupRoutes.listGroups)).toEqual({ groups: [] });
});
