import { expect, type Page } from '@playwright/test';
import { setDeviceState, test, type OpenApp } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

const INACTIVE_WATCH_RECORDS = [23, 24, 25, 26, 27].flatMap((day) =>
  buildHealthRecords(7000, { source: 'Garmin Connect', start: `2026-02-${day}T08:00:00Z` }),
);

async function openAsMember(
  server: TestServer,
  openApp: OpenApp,
  path: string,
  deviceState: Record<string, unknown> = {},
) {
  const user = await createUser(server, 'Ana');
  await createGroup(user);
  return openApp({ user, path, deviceState });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('Profile leads to what each source has written', async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/profile', {
    healthRecords: [...buildHealthRecords(3412), ...INACTIVE_WATCH_RECORDS],
  });

  await page.getByRole('button', { name: 'What counts your steps?' }).click();

  await expect(getVisibleText(page, '3,412 steps today')).toBeVisible();
  await expect(getVisibleText(page, 'Last steps 5 days ago')).toBeVisible();
  await checkScreen(page, 'step-sources');
});

test("a tracker's guide ends by reading the health store again", async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/step-sources');
  await page.getByRole('button', { name: 'Fitbit or Pixel Watch' }).click();
  await expect(page.getByText('Open Google Health near your tracker to sync.')).toBeVisible();
  await checkScreen(page, 'tracker-guide');
  await setDeviceState(page, 'healthRecords', buildHealthRecords(3412, { source: 'Fitbit' }));

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('3,412 steps today from Fitbit')).toBeVisible();
  await checkScreen(page, 'tracker-guide-result');
});

test("a tracker's guide says when health access is off", async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/step-sources', { healthAccess: 'denied' });
  await page.getByRole('button', { name: 'Garmin' }).click();

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByRole('dialog').getByText('Off. Only live sessions count.')).toBeVisible();
  await checkScreen(page, 'tracker-guide-denied');
});

test('an empty health store is not called synced', async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/challenges');

  await expect(getVisibleText(page, 'No recent steps in your health app')).toBeVisible();
  await expect(getChallengeCard(page, 'Daily')).toBeVisible();
  await expect(page.getByText(/^Sync(ed|ing) /)).toBeHidden();
  await checkScreen(page, 'challenges-empty-store');
});

test('an empty health store leads to the guides', async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/challenges');

  await page.getByRole('button', { name: 'No recent steps in your health app' }).click();

  await expect(page.getByText('Nothing has arrived in the last two weeks.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Garmin' })).toBeVisible();
  await checkScreen(page, 'step-sources-empty');
});

test('Challenges names an inactive source', async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/challenges', {
    healthRecords: [...buildHealthRecords(3412), ...INACTIVE_WATCH_RECORDS],
  });

  await expect(page.getByRole('button', { name: 'Garmin Connect has gone quiet' })).toBeVisible();
  await expect(getChallengeCard(page, 'Daily')).toContainText('3,412');
  await checkScreen(page, 'challenges-inactive-source');
});

test('missing background access leads to its instructions', async ({ server, openApp }) => {
  const page = await openAsMember(server, openApp, '/challenges', {
    healthRecords: buildHealthRecords(3412),
    missingHealthPermissions: ['background'],
  });
  await expect(getChallengeCard(page, 'Daily')).toContainText('3,412');
  await checkScreen(page, 'challenges-no-background');

  await page.getByRole('button', { name: 'Steps sync only while the app is open' }).click();

  await expect(page.getByText('allow access in the background')).toBeVisible();
  await checkScreen(page, 'step-sources-no-background');
});
