import { expect } from '@playwright/test';
import { setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createEstablishedGroup, startTrail } from '../support/testMotivation';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

test('a group of one starts a trail on its first day', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana });
  await expect(page.getByText('Pick a real walk')).toBeVisible();
  await checkScreen(page, 'together-first-day', { height: 1400 });

  await page.getByRole('button', { name: 'Walk a famous trail' }).click();
  await expect(page.getByText('Their distances are rounded.')).toBeVisible();
  await checkScreen(page, 'trail-picker', { height: 1760 });
  await page.getByRole('button', { name: 'West Highland Way' }).click();
  await page.getByRole('button', { name: 'Start this trail' }).click();

  await expect(page.getByRole('group', { name: 'Drymen, at 19 km, still ahead' })).toBeVisible();
  await expect(page.getByText('Your finish date appears after a full day')).toBeVisible();
  await checkScreen(page, 'trail-first-day', { height: 1400 });
});

test("a member sees the owner's choice and steps without a reload", async ({ server, openApp }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  const page = await openApp({ user: ben, path: `/group/${group.id}/trail` });
  await expect(page.getByText('Peru · about 43 km')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inca Trail' })).toBeHidden();

  await startTrail(ana, group, 'inca_trail');
  await submitWalk(ana, { steps: 12_000 });

  await expect(page.getByRole('group', { name: 'Llactapata, at 6 km, reached' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Ana: 9.0 km · 100%' })).toBeVisible();
  await checkScreen(page, 'trail-moving', { height: 1400 });
});

test('the owner of a finished trail starts the next', async ({ server, openApp }) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden', 6);
  const page = await openApp({ user: ana, path: `/group/${group.id}/trail` });
  await expect(page.getByText('Trail complete')).toBeVisible();
  await checkScreen(page, 'trail-finished', { height: 1600 });

  await page.getByRole('button', { name: 'Choose the next trail' }).click();
  await page.getByRole('button', { name: /South West Coast Path.*weeks at your pace/ }).click();
  await page.getByRole('button', { name: 'Start this trail' }).click();

  await expect(page.getByRole('group', { name: 'Lynmouth, at 35 km, still ahead' })).toBeVisible();
  await checkScreen(page, 'trail-next', { height: 1300 });
});

test('changing an unfinished trail warns that its progress ends', async ({ server, openApp }) => {
  const { ana, group } = await createEstablishedGroup(server, 'camino_frances');
  const page = await openApp({ user: ana, path: `/group/${group.id}/trail` });

  await page.getByRole('button', { name: 'Change trail' }).click();
  await page.getByRole('button', { name: 'Kungsleden' }).click();

  await expect(
    page.getByText('This ends your walk on the Camino Francés at 279.0 km'),
  ).toBeVisible();
  await checkScreen(page, 'trail-change');
});

test('the trail opens offline, with its arrival date', async ({ server, openApp }) => {
  const { ben } = await createEstablishedGroup(server, 'camino_frances');
  const page = await openApp({ user: ben });
  await expect(page.getByText('6.0 km to Burgos')).toBeVisible();

  await setDeviceState(page, 'airplaneMode', true);
  await page.getByRole('button', { name: 'Camino Francés' }).click();

  await expect(page.getByText('At your recent pace you finish on 28 April 2026.')).toBeVisible();
  await expect(page.getByText('Last updated').last()).toBeVisible();
  await checkScreen(page, 'trail-offline', { height: 1500 });
});
