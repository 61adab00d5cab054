import { expect, type Page } from '@playwright/test';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { bringToForeground, setDeviceState, test } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createUser, type TestUser } from '../support/testUsers';

function getDenialBanner(page: Page) {
  return page.getByText('Health access is off').filter({ visible: true });
}

/** Changes the access in the system's settings, and waits until the server knows of it. */
async function changeHealthAccess(page: Page, user: TestUser, access: string) {
  await setDeviceState(page, 'healthAccess', access);
  await bringToForeground(page);
  await expect.poll(async () => (await user.call(accountRoutes.getMe)).healthAccess).toBe(access);
}

test('denial shows the banner, and allowing access in settings syncs the steps', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, 'Ana');
  await createGroup(user);
  const page = await openApp({
    user,
    deviceState: { healthAccess: 'denied', healthRecords: buildHealthRecords(4000) },
  });
  await expect(getDenialBanner(page)).toBeVisible();
  await checkScreen(page, 'health-denied');

  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(getDenialBanner(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Challenges' }).click();
  await expect(getChallengeCard(page, 'Daily')).toContainText('4,000');
});

test('"Use live sessions only" hides the banner across a restart', async ({ server, openApp }) => {
  const user = await createUser(server, 'Ana');
  const page = await openApp({ user, deviceState: { healthAccess: 'denied' } });

  await page.getByRole('button', { name: 'Use live sessions only' }).click();
  await expect(getDenialBanner(page)).toBeHidden();
  await page.goto('/profile');

  await expect(page.getByText('Off. Only live sessions count.')).toBeVisible();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByRole('button', { name: 'Create a group' })).toBeVisible();
  await expect(getDenialBanner(page)).toBeHidden();
});

test('revocation brings a dismissed banner back', async ({ server, openApp }) => {
  const user = await createUser(server, 'Ana');
  const page = await openApp({ user, deviceState: { healthAccess: 'denied' } });
  await changeHealthAccess(page, user, 'denied');
  await page.getByRole('button', { name: 'Use live sessions only' }).click();
  await changeHealthAccess(page, user, 'granted');

  await changeHealthAccess(page, user, 'denied');

  await expect(getDenialBanner(page)).toBeVisible();
});

test('a member who skipped the prompt can connect from Home', async ({ server, openApp }) => {
  const user = await createUser(server, 'Ana');
  const page = await openApp({ user, deviceState: { healthAccess: 'notRequested' } });

  await page.getByRole('button', { name: 'Connect steps' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Reading steps and distance')).toBeVisible();
});

for (const [healthAccess, title] of [
  ['possiblyDenied', 'Health access may be off'],
  ['updateRequired', 'Health Connect is needed'],
  ['unavailable', "This phone can't share its steps"],
] as const) {
  test(`the banner explains ${healthAccess}`, async ({ server, openApp }) => {
    const page = await openApp({
      user: await createUser(server, 'Ana'),
      deviceState: { healthAccess },
    });

    await expect(page.getByText(title)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Use live sessions only' })).toBeVisible();
    await checkScreen(page, `health-${healthAccess}`);
  });
}
