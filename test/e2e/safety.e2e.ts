import { expect, type Page } from '@playwright/test';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { getSentMessage } from '../support/feedPage';
import { signInToConsole } from '../support/sitePages';
import { sendChat } from '../support/testMessages';
import { signInModerator } from '../support/testModerator';
import { sendPhotoPost } from '../support/testPhotoPosts';
import { createReportScenario, REPORTED_TEXT } from '../support/testReports';
import type { TestServer } from '../support/testServer';

const LONG_NAME = 'Cleopatra Featherstonehaugh II';

async function chooseFromMessageMenu(page: Page, name: string) {
  await getSentMessage(page, REPORTED_TEXT).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test("acceptance 9: a blocked member's messages disappear from the feed", async ({
  server,
  openApp,
}) => {
  const { owner, author, ben, groupId } = await createReportScenario(server);
  const page = await openApp({ user: ben, path: `/group/${groupId}` });
  await chooseFromMessageMenu(page, 'Block');
  await expect(page.getByRole('heading', { name: 'Block Cleo?' })).toBeVisible();
  await checkScreen(page, 'block-sheet');

  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('Cleo is blocked')).toBeVisible();
  await expect(page.getByText(REPORTED_TEXT)).toBeHidden();
  await sendChat(author, groupId, 'Still selling');
  await sendChat(owner, groupId, 'Walk at noon?');
  await expect(page.getByText('Walk at noon?', { exact: true })).toBeVisible();
  await expect(page.getByText('Still selling')).toBeHidden();
});

test('unblocking in Profile brings the messages back', async ({ server, openApp }) => {
  const { author, ben } = await createReportScenario(server);
  await author.request('PATCH', '/me', { displayName: LONG_NAME });
  await ben.request('PUT', `/blocks/${author.id}`);
  const page = await openApp({ user: ben, path: '/profile' });
  await page.getByRole('button', { name: 'Blocked members' }).click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'blocked');

  await page.getByRole('button', { name: `Unblock ${LONG_NAME}` }).click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await checkScreen(page, 'blocked-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: /^Lunch Walkers/ }).click();
  await expect(page.getByText(REPORTED_TEXT, { exact: true })).toBeVisible();
});

test('a report without a reason is rejected', async ({ server, openApp }) => {
  const { ben, groupId } = await createReportScenario(server);
  const page = await openApp({ user: ben, path: `/group/${groupId}` });
  await chooseFromMessageMenu(page, 'Report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose a reason.')).toBeVisible();
});

test('a third report hides a message until a moderator restores it', async ({
  server,
  openApp,
}) => {
  const { ben, dev, eli, groupId, report } = await createReportScenario(server);
  await report(dev);
  await report(eli, { reason: 'inappropriate' });
  const page = await openApp({ user: ben, path: `/group/${groupId}` });
  await chooseFromMessageMenu(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Note (optional)').fill('<b>Third</b> advert this week');
  await checkScreen(page, 'report-sheet');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('heading', { name: 'Thanks' })).toBeVisible();
  await checkScreen(page, 'report-thanks');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(REPORTED_TEXT, { exact: true })).toBeHidden();

  const consolePage = await openApp({ path: `${server.url}/console` });
  await checkScreen(consolePage, 'console-sign-in');
  await signInToConsole(consolePage, server);
  await expect(consolePage.getByRole('article')).toContainText('<b>Third</b> advert this week');
  await consolePage.getByRole('button', { name: 'Restore message' }).click();

  await expect(consolePage.getByText('Nothing is waiting.')).toBeVisible();
  await expect(page.getByText(REPORTED_TEXT, { exact: true })).toBeVisible();
});

/** Suspends the author in the console while the author's app is open. */
async function suspendAuthor(server: TestServer, openApp: OpenApp) {
  const { author, groupId, reportUntilHidden } = await createReportScenario(server);
  const page = await openApp({ user: author, path: `/group/${groupId}` });
  await expect(page.getByText(REPORTED_TEXT, { exact: true })).toBeVisible();
  await reportUntilHidden();
  await expect(page.getByText(REPORTED_TEXT, { exact: true })).toBeHidden();
  const consolePage = await openApp({ path: `${server.url}/console` });
  await signInToConsole(consolePage, server);
  await consolePage.getByText('Suspend Cleo').click();
  await consolePage.getByLabel('Reason').fill('Repeated adverts for diet pills.');
  await checkScreen(consolePage, 'console-queue', { height: 1100 });
  await consolePage.getByRole('button', { name: 'Suspend and hide' }).click();
  return { page, consolePage };
}

test('a suspended member sees why at once', async ({ server, openApp }) => {
  const { page } = await suspendAuthor(server, openApp);

  await expect(page.getByText('Repeated adverts for diet pills.')).toBeVisible();
  await expect(page.getByText('Write to support@example.com')).toBeVisible();
  await checkScreen(page, 'suspended');
});

test('the console shows that a reported member is already suspended', async ({
  server,
  openApp,
}) => {
  const { author, reportUntilHidden } = await createReportScenario(server);
  await (await signInModerator(server)).suspendUser(author.id);
  await reportUntilHidden();

  const consolePage = await openApp({ path: `${server.url}/console` });
  await signInToConsole(consolePage, server);

  await expect(consolePage.getByText('Already suspended')).toBeVisible();
  await checkScreen(consolePage, 'console-already-suspended');
});

test('a suspended member can export their data', async ({ server, openApp }) => {
  const { page } = await suspendAuthor(server, openApp);

  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('button', { name: 'Prepare my export' }).click();
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reinstated member returns to Home', async ({ server, openApp }) => {
  const { page, consolePage } = await suspendAuthor(server, openApp);
  await expect(page.getByText('Repeated adverts for diet pills.')).toBeVisible();

  await consolePage.getByRole('link', { name: 'Accounts' }).click();
  await checkScreen(consolePage, 'console-accounts', { height: 1000 });
  await consolePage.getByRole('button', { name: 'Reinstate' }).click();
  await expect(consolePage.getByText('Reinstated Cleo')).toBeVisible();
  await checkScreen(consolePage, 'console-log');
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByRole('tab', { name: 'Groups' })).toBeVisible();
});

test('the owner works through the review inbox', async ({ server, openApp }) => {
  const { owner, author, ben, dev, groupId, report } = await createReportScenario(server);
  await author.request('PATCH', '/me', { displayName: LONG_NAME });
  const post = await sendPhotoPost(author, groupId, 'Half price, today only');
  const page = await openApp({ user: owner, path: `/group/${groupId}?tab=members` });
  await page.getByRole('button', { name: 'Options for Dev' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await report(ben, { messageId: post.id, note: 'This is the third advert this week' });
  await expect(page.getByRole('button', { name: '2 reports to review' })).toBeVisible();
  await checkScreen(page, 'review-button');
  await page.getByRole('button', { name: '2 reports to review' }).click();
  await expect(page.getByText('This is the third advert this week')).toBeVisible();
  await checkScreen(page, 'review-inbox', { height: 1100 });

  await page.getByRole('button', { name: 'Hide message' }).click();
  await expect(page.getByRole('button', { name: 'Restore message' })).toBeVisible();
  await page.getByRole('button', { name: 'Remove member' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove member' }).click();
  await expect(page.getByText('Invite code')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect((await dev.request('GET', '/groups')).body.groups).toEqual([]);
  await checkScreen(page, 'review-done');
});
