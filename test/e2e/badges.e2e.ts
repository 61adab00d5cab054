import { expect } from '@playwright/test';
import { setDeviceState, test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createEstablishedGroup } from '../support/testMotivation';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

test('a first live session earns a badge without a reload', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/badges' });
  await expect(page.getByText('0 of 10 earned')).toBeVisible();
  await checkScreen(page, 'badges-first-day');

  await submitWalk(ana, { steps: 1500, source: 'live_session' });

  await expect(page.getByRole('img', { name: 'Out the door: Earned' })).toBeVisible();
});

async function openEstablishedProfile(server: TestServer, openApp: OpenApp) {
  const { ben } = await createEstablishedGroup(server, 'camino_frances');
  return openApp({ user: ben, path: '/profile' });
}

test("Profile shows each badge's progress", async ({ server, openApp }) => {
  const page = await openEstablishedProfile(server, openApp);

  await expect(page.getByRole('img', { name: 'Bonfire: 20 of 30' })).toBeVisible();
  await checkScreen(page, 'badges-in-profile');
});

test('the badge details open offline', async ({ server, openApp }) => {
  const page = await openEstablishedProfile(server, openApp);
  await expect(page.getByRole('img', { name: 'Bonfire: 20 of 30' })).toBeVisible();

  await setDeviceState(page, 'airplaneMode', true);
  await page.getByRole('button', { name: 'See all badges' }).click();

  await expect(page.getByText('Reach the daily target 30 days in a row')).toBeVisible();
  await expect(page.getByText('Last updated').last()).toBeVisible();
  await checkScreen(page, 'badges-offline', { height: 1400 });
});

test('Profile shows personal records, also after an offline restart', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 14_230, distanceM: 10_480 });
  const page = await openApp({ user: ana, path: '/profile' });
  await expect(page.getByText('So far: 14,230 steps and 10.5 km')).toBeVisible();
  await checkScreen(page, 'personal-records');
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('bestWeek'));

  await setDeviceState(page, 'airplaneMode', true);
  await page.reload();

  await expect(page.getByText('14,230', { exact: true })).toHaveCount(2);
});
