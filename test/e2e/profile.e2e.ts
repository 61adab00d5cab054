import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createChatGroup, getComposer, typeAndSend } from '../support/feedPage';
import { clickInSheet } from '../support/groupSteps';
import { createExport, parseArchive } from '../support/testExports';
import { uploadImage } from '../support/testImages';
import { listBodies, sendChat } from '../support/testMessages';
import { createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser, signIn } from '../support/testUsers';

function readPhoneStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(Object.entries(sessionStorage)));
}

async function saveArchive(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share the ZIP' }).click();
  return parseArchive(await readFile(await (await download).path()));
}

async function openProfile(server: TestServer, openApp: OpenApp) {
  return openApp({ user: await createUser(server, 'Ana'), path: '/profile' });
}

test('closing a sheet asks before discarding what was typed', async ({ server, openApp }) => {
  const page = await openProfile(server, openApp);
  const nameField = page.getByRole('textbox', { name: 'Your name' });
  await page.getByRole('button', { name: 'Change your name' }).click();
  await nameField.fill('Anastasia');

  await clickInSheet(page, 'Close');
  await checkScreen(page, 'discard-prompt');
  await clickInSheet(page, 'Keep editing');
  await expect(nameField).toHaveValue('Anastasia');
  await clickInSheet(page, 'Close');
  await clickInSheet(page, 'Discard');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Ana', { exact: true })).toBeVisible();
});

test('a one-character name is rejected', async ({ server, openApp }) => {
  const page = await openProfile(server, openApp);
  await page.getByRole('button', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('A');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your name needs at least 2 characters.')).toBeVisible();
  await checkScreen(page, 'profile-name');
});

test('profile settings survive a restart', async ({ server, openApp }) => {
  const displayName = 'Anastasia Featherstonehaugh II';
  const page = await openProfile(server, openApp);
  await page.getByRole('button', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(` ${displayName} `);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await expect.poll(() => readPhoneStorage(page)).toContain('\\"units\\":\\"lb\\"');
  await checkScreen(page, 'profile', { height: 2500 });
  await page.getByRole('radio', { name: 'Frosted' }).click();
  await expect(page.getByRole('radio', { name: 'Frosted' })).toBeChecked();

  await page.reload();

  await expect(page.getByText(displayName)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Frosted' })).toBeChecked();
});

test('Profile opens the health disclaimer', async ({ server, openApp }) => {
  const page = await openProfile(server, openApp);

  await page.getByRole('button', { name: 'Health disclaimer' }).click();
  await expect(page.getByRole('dialog')).toContainText(/not medical advice/i);
  await checkScreen(page, 'profile-disclaimer');
});

async function openProfileWithData(server: TestServer, openApp: OpenApp) {
  const { ana, ben, group } = await createChatGroup(server);
  const season = await createSeason(ana, group.id, { type: 'weight_journey' });
  await setGoal(ana, season.id);
  await saveWeighIn(ana, season.id, 81.4);
  await sendChat(ana, group.id, 'See you at noon');
  const page = await openApp({ user: ana, path: '/profile' });
  return { ana, ben, group, page };
}

test('a member exports their data', async ({ server, openApp }) => {
  const { ana, group, page } = await openProfileWithData(server, openApp);
  const image = await uploadImage(ana, group.id);
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByText('Take a copy with you')).toBeVisible();
  await checkScreen(page, 'export-empty');
  await page.getByRole('button', { name: 'Prepare my export' }).click();

  const { files, data } = await saveArchive(page);
  expect(data).toMatchObject({
    profile: { authId: ana.email },
    messages: [{ body: 'See you at noon' }],
  });
  expect(String(files['wayfellow-weigh-ins.csv'])).toContain('2026-03-04,81.4');
  expect(Object.keys(files)).toContain(`photos/${image.id}.jpg`);
  await checkScreen(page, 'export-ready');
  expect(await readPhoneStorage(page)).not.toContain('dailyActivity');
});

test('a failed export says so and can be requested again', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createExport(ana);
  await server.db.$client.query("update data_exports set status = 'failed'");
  const page = await openApp({ user: ana, path: '/export' });

  await expect(page.getByText("We couldn't finish your export.")).toBeVisible();
  await checkScreen(page, 'export-failed');

  await page.getByRole('button', { name: 'Prepare my export' }).click();
  await expect(page.getByText('Your export is ready')).toBeVisible();
});

test("deleting the account erases the member's data", async ({ server, openApp }) => {
  const { ana, ben, group, page } = await openProfileWithData(server, openApp);
  // An export must leave nothing behind on the phone either.
  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('button', { name: 'Prepare my export' }).click();
  await saveArchive(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('switch', { name: 'Also erase what I wrote' }).click();
  await checkScreen(page, 'delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page).toHaveURL(/welcome/);
  expect(await readPhoneStorage(page)).not.toMatch(
    new RegExp(`${ana.id}|${ana.email}|81\\.4|${group.name}`),
  );
  expect(await listBodies(ben, group.id)).not.toContain('See you at noon');
});

test('signing out warns before it discards an unsent message', async ({ server, openApp }) => {
  const { ana, path } = await createChatGroup(server);
  const page = await openApp({ user: ana, path });
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(true);
  await typeAndSend(page, 'No signal up here');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText("1 message, weigh-in or walk hasn't been sent yet.")).toBeVisible();
  await checkScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Discard and sign out' }).click();
  await expect(page).toHaveURL(/welcome/);
  await expect.poll(() => readPhoneStorage(page)).not.toContain('No signal up here');
});

test('signing out everywhere also signs out another phone', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const otherPage = await openApp({ user: await signIn(server, ana.email) });
  await expect(otherPage.getByRole('tab', { name: 'Groups' })).toBeVisible();
  const page = await openApp({ user: ana, path: '/profile' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('switch', { name: 'Sign out everywhere' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL(/welcome/);
  await expect(otherPage).toHaveURL(/welcome/);
});
