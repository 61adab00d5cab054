import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { bringToForeground, setDeviceState, setBrowserTime, test } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard, syncHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

test('acceptance 5: 6,200 plausible steps complete the challenge, add 10 points and start a streak', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  const dailyCard = getChallengeCard(page, 'Daily');
  await expect(dailyCard).toHaveAccessibleName(/: 0 of 6,000 steps\. In progress/);
  await checkScreen(page, 'challenges-start');

  await syncHealthRecords(page, buildHealthRecords(6200));

  await expect(dailyCard).toHaveAccessibleName(/6,200 of 6,000 steps\. Completed/);
  await expect(dailyCard).toContainText('1-day streak');
  await expect(page.getByRole('group', { name: 'Daily challenge: 10 points' })).toContainText(
    '+10',
  );
  await expect(page.getByRole('group', { name: 'Steps: 6 points' })).toContainText('+6');
  await checkScreen(page, 'challenges-completed', { height: 1350 });
});

test('acceptance 6: 3,000 steps in five minutes are rejected with the reason, and progress is unchanged', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 1500 });
  const page = await openApp({ user: ana, path: '/challenges' });

  await syncHealthRecords(page, buildHealthRecords(3000, { minutes: 5 }));

  await expect(page.getByText("3,000 steps couldn't be verified")).toBeVisible();
  await expect(page.getByText(/rejected\. It has more than 250 steps a minute/)).toBeVisible();
  await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/1,500 of 6,000 steps/);
  await checkScreen(page, 'challenges-rejected');
});

test('a rejection is still explained after a restart', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  await syncHealthRecords(page, buildHealthRecords(3000, { minutes: 5 }));
  await expect(page.getByText("3,000 steps couldn't be verified")).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'See receipt' }).click();

  await expect(page.getByText('3,000 steps rejected')).toBeVisible();
  await expect(page.getByText('From Health · Phone. It has more than 250 steps')).toBeVisible();
});

test('acceptance 11: Home shows the banner on Groups and Challenges only', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server, 'Ana') });
  const banner = page.getByRole('complementary', { name: 'Advertisement' });
  await expect(banner.getByText('Ad', { exact: true })).toBeVisible();

  for (const [tabName, bannerCount] of [
    ['Season', 0],
    ['Challenges', 1],
    ['Profile', 0],
  ] as const) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(banner).toHaveCount(bannerCount);
  }
});

test('without a group, Challenges offers to create or join one', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/challenges' });

  await expect(page.getByText('Challenges start with a group')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a group' })).toBeVisible();
  await checkScreen(page, 'challenges-no-group');
});

test('a failed sync offers a retry, which counts the steps', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const deviceState = { healthReadFails: true, healthRecords: buildHealthRecords(4200) };
  const page = await openApp({ user: ana, path: '/challenges', deviceState });
  await expect(page.getByText("Your steps didn't sync")).toBeVisible();
  await checkScreen(page, 'challenges-sync-failed');

  await setDeviceState(page, 'healthReadFails', false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getChallengeCard(page, 'Daily')).toContainText('1,800 steps to go');
  await expect(page.getByText("Your steps didn't sync")).toBeHidden();
});

test('a sync shows as pending until its verdict arrives', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  await expect(page.getByRole('button', { name: 'No recent steps' })).toBeVisible();

  await server.db.transaction(async (tx) => {
    // The verdict commits together with the scores, so this lock delays it.
    await tx.execute('lock table day_scores in exclusive mode');
    await syncHealthRecords(page, buildHealthRecords(4200));
    await expect(page.getByText('Pending: checking your steps')).toBeVisible();
  });

  await expect(getChallengeCard(page, 'Daily')).toContainText('4,200');
  await expect(page.getByText('Pending: checking your steps')).toBeHidden();
});

test('a distance challenge counts kilometres', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await ana.call(groupRoutes.createGroup, {
    body: {
      name: 'Hill Ramblers',
      daily: { metric: 'distance_m', target: 5000 },
      weekly: { metric: 'distance_m', target: 30_000 },
    },
  });
  const page = await openApp({ user: ana, path: '/challenges' });

  await syncHealthRecords(page, buildHealthRecords(5000));

  await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/3\.70 of 5\.00 km/);
  await expect(getChallengeCard(page, 'Weekly')).toContainText('26.30 km to go');
  await checkScreen(page, 'challenges-distance');
});

test('a part first week is a warm-up, and the next week is not', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  await expect(getChallengeCard(page, 'Weekly')).toContainText('Warm-up');

  await setBrowserTime(server, [page], '2026-03-09T09:00:00Z');
  await bringToForeground(page);

  await expect(getChallengeCard(page, 'Weekly')).toHaveAccessibleName(/In progress\. 7 days left/);
  await expect(page.getByText('About 5,715 steps a day gets you there.')).toBeVisible();
});

test("offline after midnight, yesterday's challenge is not shown as today's", async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 6200 });
  const page = await openApp({ user: ana, path: '/challenges' });
  await expect(getChallengeCard(page, 'Daily')).toContainText('Completed');
  await setDeviceState(page, 'airplaneMode', true);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await checkScreen(page, 'challenges-offline');

  await setBrowserTime(server, [page], '2026-03-05T00:05:00Z');
  await bringToForeground(page);

  await expect(getChallengeCard(page, 'Daily')).toContainText('6,000 steps to go');
});
