import { expect, type Page } from '@playwright/test';
import type { Notice } from '@/services/pushService';
import { setDeviceState, setBrowserTime, test as browserTest } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard, syncHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { setStepGoal } from '../support/testGoals';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { createUser, type TestUser } from '../support/testUsers';

const TODAY_REMINDER_ID = 'daily.2026-03-04';

const test = browserTest.extend<{ user: TestUser }>({
  user: async ({ server }, provide) => {
    const user = await createUser(server, 'Ana');
    await createGroup(user);
    await provide(user);
  },
});

async function listNotices(page: Page, list: 'shown' | 'scheduled'): Promise<Notice[]> {
  const json = await page.evaluate((key) => sessionStorage.getItem(key), `device.${list}Notices`);
  return JSON.parse(json ?? '[]');
}

function expectScheduledIds(page: Page) {
  return expect.poll(async () => (await listNotices(page, 'scheduled')).map(({ id }) => id));
}

async function tapOnlyNotice(page: Page, title: string) {
  await expect.poll(() => listNotices(page, 'shown')).toMatchObject([{ title }]);
  await setDeviceState(page, 'tappedNotice', (await listNotices(page, 'shown'))[0]);
}

/** Waits for today's reminder to be scheduled, then syncs enough steps. */
async function completeChallenge(page: Page) {
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
  await syncHealthRecords(page, buildHealthRecords(6200));
}

test('the evening reminder fires, and a tap opens Challenges', async ({
  server,
  user,
  openApp,
}) => {
  const page = await openApp({ user });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
  await page.getByRole('button', { name: /^Lunch Walkers/ }).click();
  await expect(page).toHaveURL(/\/group\//);

  await setBrowserTime(server, [page], '2026-03-04T19:00:05Z');
  await tapOnlyNotice(page, "There's still time today");

  await expect(getChallengeCard(page, 'Daily')).toBeVisible();
});

test('a member with a step goal and no group is asked for permission and gets the reminder', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, 'Sam');
  await setStepGoal(user, 5000);

  const page = await openApp({ user });

  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
});

test('completing the challenge shows a notice', async ({ user, openApp }) => {
  const page = await openApp({ user, path: '/challenges' });

  await completeChallenge(page);

  await expect
    .poll(() => listNotices(page, 'shown'))
    .toMatchObject([{ body: 'You reached 6,000 steps in Lunch Walkers.' }]);
});

test("completing the challenge cancels only today's reminder", async ({ user, openApp }) => {
  const page = await openApp({ user, path: '/challenges' });

  await completeChallenge(page);

  await expectScheduledIds(page).not.toContain(TODAY_REMINDER_ID);
  await expectScheduledIds(page).toContain('daily.2026-03-05');
});

test("a tap on a rejection opens the day's receipt", async ({ user, openApp }) => {
  const page = await openApp({ user, path: '/challenges' });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);

  await syncHealthRecords(page, buildHealthRecords(3000, { minutes: 5 }));
  await tapOnlyNotice(page, "Some steps didn't count");

  await expect(page).toHaveURL(/\/receipt\/2026-03-04$/);
});

test('a tap that launches the app opens its screen above Home', async ({
  server,
  user,
  openApp,
}) => {
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ben, [user], 'Family');
  await sendChat(ben, group.id, 'Park at six?');

  const page = await openApp({
    user,
    deviceState: { tappedNotice: { path: `/group/${group.id}?tab=feed` } },
  });

  await expect(page.getByText('Park at six?', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Groups' })).toBeVisible();
});

test('a background sync reports unread chat, and a tap opens the feed', async ({
  server,
  user,
  openApp,
}) => {
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ben, [user], 'Family');
  const page = await openApp({ user });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
  await sendChat(ben, group.id, 'Park at six?');

  await setDeviceState(page, 'backgroundSyncCount', 1);
  await tapOnlyNotice(page, 'Family');

  await expect(page.getByText('Park at six?', { exact: true })).toBeVisible();
});

test('the switch in Profile cancels and restores the reminders', async ({ user, openApp }) => {
  const page = await openApp({
    user,
    path: '/profile',
    deviceState: { noticePermission: 'granted' },
  });
  const reminderSwitch = page.getByRole('switch', { name: 'Challenge reminders' });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);

  await reminderSwitch.click();
  // Reminders of unsynced steps have a switch of their own.
  await expectScheduledIds(page).toEqual(['sync.2026-03-04', 'sync.2026-03-08']);
  await page.reload();
  await expect(reminderSwitch).not.toBeChecked();

  await reminderSwitch.click();
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
});

test('after a rejection, Profile leads to the settings that allow notices', async ({
  user,
  openApp,
}) => {
  const page = await openApp({ user, deviceState: { noticePermission: 'denied' } });
  await expect(page.getByRole('button', { name: /^Lunch Walkers/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await checkScreen(page, 'notice-settings', { height: 1600 });

  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(page.getByText('Notifications are off')).toBeHidden();
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);
});

test("marking today as away cancels only today's reminder", async ({ user, openApp }) => {
  const page = await openApp({
    user,
    path: '/profile',
    deviceState: { noticePermission: 'granted' },
  });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);

  await page.getByRole('button', { name: /Time away/ }).click();
  await page.getByRole('button', { name: 'Mark 1 day as away' }).click();

  await expectScheduledIds(page).not.toContain(TODAY_REMINDER_ID);
  await expectScheduledIds(page).toContain('daily.2026-03-05');
});

test('signing out cancels every reminder', async ({ user, openApp }) => {
  const page = await openApp({
    user,
    path: '/profile',
    deviceState: { noticePermission: 'granted' },
  });
  await expectScheduledIds(page).toContain(TODAY_REMINDER_ID);

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expectScheduledIds(page).toEqual([]);
});
