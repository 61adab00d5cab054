import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@wayfellow/core/dates';
import {
  bringToForeground,
  setBrowserTime,
  setDeviceState,
  test,
  type OpenApp,
} from '../support/browserTest';
import { buildHealthRecords, getChallengeCard, syncHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createChatGroup } from '../support/feedPage';
import { enterSignInCode, requestSignInCode } from '../support/onboardingSteps';
import { createGroup } from '../support/testGroups';
import { sendPhotoPost } from '../support/testPhotoPosts';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

/** Answers requests to `url` as a proxy does whose upstream is down, until `page.unrouteAll()`. */
function respondWithBadGateway(page: Page, url: string) {
  return page.route(url, (route) =>
    route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' }),
  );
}

test('a photo whose download fails shows a placeholder, then loads', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createChatGroup(server);
  const { imageUrl } = await sendPhotoPost(ben, group.id, 'Worth the climb');
  const page = await openApp({ user: ana });
  const placeholder = page.getByLabel('This photo has not loaded yet');
  await respondWithBadGateway(page, server.url + imageUrl);
  await page.getByLabel('1 unread message').click();
  await expect(placeholder).toBeVisible();
  await checkScreen(page, 'feed-photo-pending');

  await page.unrouteAll();

  await expect(page.getByAltText('Photo by Ben')).toHaveJSProperty('naturalWidth', 64);
  await expect(placeholder).toBeHidden();
});

test.describe('Challenges, offline after midnight', () => {
  async function openChallengesOnNextDay(server: TestServer, openApp: OpenApp) {
    const { ana } = await createChatGroup(server);
    await submitWalk(ana, { steps: 6200 });
    const page = await openApp({ user: ana, path: '/challenges' });
    await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/6,200 of 6,000 steps/);
    await page.context().setOffline(true);
    await setBrowserTime(server, [page], server.clock.now() + DAY_MS);
    const records = buildHealthRecords(2500, { start: '2026-03-05T08:00:00Z' });
    await setDeviceState(page, 'healthRecords', records);
    await bringToForeground(page);
    return page;
  }

  test("shows today's target, the running week and the streak", async ({ server, openApp }) => {
    const page = await openChallengesOnNextDay(server, openApp);

    await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/: 0 of 6,000 steps/);
    await expect(getChallengeCard(page, 'Daily')).toContainText('1-day streak');
    await expect(getChallengeCard(page, 'Weekly')).toHaveAccessibleName(/6,200 of/);
    await expect(page.getByRole('button', { name: 'Start live session' }).first()).toBeEnabled();
  });

  test("shows the phone's steps as waiting until the signal returns", async ({
    server,
    openApp,
  }) => {
    const page = await openChallengesOnNextDay(server, openApp);
    await expect(page.getByText('2,500 steps waiting to be verified')).toBeVisible();
    await checkScreen(page, 'challenges-offline', { height: 1100 });

    await page.context().setOffline(false);

    await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/2,500 of 6,000 steps/);
    await expect(page.getByText('waiting to be verified')).toBeHidden();
  });
});

test.describe('after a period of 502 responses', () => {
  test('steps sync without a tap', async ({ server, openApp }) => {
    const { ana } = await createChatGroup(server);
    const page = await openApp({ user: ana, path: '/challenges' });
    await expect(getChallengeCard(page, 'Daily')).toBeVisible();
    await respondWithBadGateway(page, `${server.url}/**`);
    await syncHealthRecords(page, buildHealthRecords(6200));
    await expect(page.getByText("Your steps didn't sync")).toBeVisible();
    await checkScreen(page, 'challenges-unreachable', { height: 1100 });

    await page.unrouteAll();

    await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/6,200 of 6,000 steps/, {
      timeout: 45_000,
    });
    await expect(page.getByText("Your steps didn't sync")).toBeHidden();
  });

  test('a failed screen loads without a tap', async ({ server, openApp }) => {
    const { ana, group } = await createChatGroup(server);
    // A static file, so that the route is in place before the app's first request.
    const page = await openApp({ user: ana, path: '/metadata.json' });
    await respondWithBadGateway(page, `${server.url}/**`);
    await page.goto('/');
    await expect(page.getByText("That didn't load")).toBeVisible();
    await checkScreen(page, 'groups-unreachable');

    await page.unrouteAll();

    await expect(page.getByText(group.name, { exact: true })).toBeVisible({ timeout: 45_000 });
  });
});

// A phone restarts at the root, whereas a browser's reload keeps the path.
test.describe('a restart', () => {
  test('returns to the code screen, where the mailed code signs in', async ({
    server,
    openApp,
  }) => {
    const { email } = await createUser(server, 'Ana');
    const page = await openApp();
    await requestSignInCode(page, email);

    await page.goto('/');

    await expect(page.getByText(email)).toBeVisible();
    await checkScreen(page, 'sign-in-code-restored');
    await enterSignInCode(page, server.mailbox.getLatestCode(email));
    await expect(page.getByText('Let every walk count')).toBeVisible();
  });

  test('returns to a filled-in Join screen', async ({ server, openApp }) => {
    const { inviteCode } = await createGroup(await createUser(server, 'Ana'));
    const ben = await createUser(server, 'Ben');
    const page = await openApp({ user: ben, path: `/invite/${inviteCode}` });
    await expect(page.getByLabel('Invite code')).toHaveValue(inviteCode!);

    await page.goto('/');

    await expect(page.getByLabel('Invite code')).toHaveValue(inviteCode!);
    await checkScreen(page, 'join-restored');
  });
});
