import { expect, type Page } from '@playwright/test';
import { setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createImage, setProfilePhoto } from '../support/testImages';
import { sendChat } from '../support/testMessages';
import { createEstablishedGroup } from '../support/testMotivation';
import { createReportScenario } from '../support/testReports';
import { createUser } from '../support/testUsers';

/** Avatars are hidden from screen readers, so they have no role. */
function getPhoto(page: Page, name: string) {
  return page.locator(`img[alt="${name}"]`).filter({ visible: true });
}

async function pickPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a/ }).click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

test("a photo that is set and removed in Profile changes on a friend's open leaderboard", async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  const friendPage = await openApp({ user: ben, path: `/group/${group.id}?tab=leaderboard` });
  const page = await openApp({ user: ana, path: '/profile' });

  await page.getByRole('button', { name: 'Change your photo' }).click();
  await pickPhoto(page);

  await expect(page.getByText('Photo saved')).toBeVisible();
  await expect(getPhoto(friendPage, 'Ana')).toBeVisible();

  await page.getByRole('button', { name: 'Change your photo' }).click();
  await expect(getPhoto(page, 'Ana')).toHaveCount(2);
  await checkScreen(page, 'profile-photo');
  await page.getByRole('button', { name: 'Remove photo' }).click();

  await expect(getPhoto(page, 'Ana')).toHaveCount(0);
  await expect(getPhoto(friendPage, 'Ana')).toHaveCount(0);
});

test("a friend's photo is on Home, in the feed and in Members", async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  await setProfilePhoto(ben);
  await sendChat(ben, group.id, 'Morning!');
  const page = await openApp({ user: ana });

  for (const path of ['/', `/group/${group.id}`, `/group/${group.id}?tab=members`]) {
    await page.goto(path);
    await expect(getPhoto(page, 'Ben').first()).toBeVisible();
  }
});

test('initials stand in for a photo that cannot be downloaded', async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=members` });
  await page.route('**/profile-photos/*', (route) => route.abort());
  const failure = page.waitForEvent('requestfailed');

  await setProfilePhoto(ben);

  await failure;
  await expect(page.getByText('B', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('This photo has not loaded yet')).toHaveCount(0);
});

test('without a connection the sheet says that the photo was not saved', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/profile' });
  await page.getByRole('button', { name: 'Change your photo' }).click();
  await setDeviceState(page, 'airplaneMode', true);

  await pickPhoto(page);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/connection/);
});

test("the owner sees a reported member's photo and removes it", async ({ server, openApp }) => {
  const { owner, author, ben, groupId, report } = await createReportScenario(server);
  const { imageUrl } = await setProfilePhoto(author);
  await report(ben, { messageId: null, reason: 'inappropriate' });
  const page = await openApp({ user: owner, path: `/group/${groupId}/reports` });
  await expect(getPhoto(page, 'Their profile photo when they were reported')).toBeVisible();
  await checkScreen(page, 'review-profile-photo');

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove photo' }).click();

  await expect(page.getByText('The reported photo is removed')).toBeVisible();
  expect((await ben.request('GET', imageUrl)).status).toBe(404);
});
