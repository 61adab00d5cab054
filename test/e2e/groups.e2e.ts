import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { addPicture, clickInSheet, createGroupOfThree } from '../support/groupSteps';
import { createGroup } from '../support/testGroups';
import { createUser } from '../support/testUsers';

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
  await expect(page.getByRole('button', { name: /Sunday Strollers.*1 member/ })).toBeVisible();
});

test('a retry after a lost response creates no second group', async ({ server, openApp }) => {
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
  await clickInSheet(page, 'Keep editing');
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
