import { expect, type Page } from '@playwright/test';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { DAY_MS } from '@wayfellow/core/dates';
import { test } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { setAbsence, setStepGoal } from '../support/testGoals';
import { createGroup } from '../support/testGroups';
import type { TestServer } from '../support/testServer';
import { createUser, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

const FAILURE_PATTERN = /\b0[ -]days?\b|Completed 0 |Missed|best 0\b|\b0 of 7/;

/** Each member walks their steps on `dayCount` days. The clock ends on the last of them. */
async function walkDaily(server: TestServer, dayCount: number, walkers: [TestUser, number][]) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    if (dayIndex > 0) await server.setTime(server.clock.now() + DAY_MS);
    await Promise.all(walkers.map(([user, steps]) => submitWalk(user, { steps })));
  }
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

function pickDay(page: Page, pickerName: string, name: RegExp) {
  return page.getByRole('radiogroup', { name: pickerName }).getByRole('radio', { name }).click();
}

async function checkNoFailure(page: Page, name: string, options?: { height: number }) {
  await expect(getVisibleText(page, FAILURE_PATTERN)).toHaveCount(0);
  await checkScreen(page, name, options);
}

async function checkGoalLeads(page: Page) {
  const goalCard = page.getByRole('button', { name: /Goal reached.*18-day goal streak/ });
  const groupCard = page.getByRole('button', { name: 'Daily challenge:' });
  expect((await goalCard.boundingBox())!.y).toBeLessThan((await groupCard.boundingBox())!.y);
}

test('3,500 steps a day on a goal of 3,000 give a streak and the lead by own goal', async ({
  server,
  openApp,
}) => {
  test.slow();
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((name) => createUser(server, name)),
  );
  const group = await createGroup(ben, [ana, cleo]);
  await setStepGoal(ana, 3000);
  await setStepGoal(ben, 20_000);
  await walkDaily(server, 18, [
    [ana, 3500],
    [ben, 15_000],
    [cleo, 7000],
  ]);

  const healthRecords = buildHealthRecords(3000, { start: '2026-03-21T14:30Z', minutes: 30 });
  const page = await openApp({ user: ana, deviceState: { healthRecords } });
  await checkGoalLeads(page);
  await checkNoFailure(page, 'goal-home');

  await page.getByRole('tab', { name: 'Challenges' }).click();
  await page.getByRole('button', { name: 'Your progress' }).waitFor();
  await checkGoalLeads(page);
  await checkNoFailure(page, 'goal-challenges');

  await page.getByRole('button', { name: 'Your progress' }).click();
  await expect(page.getByRole('img', { name: 'goal reached on 18 days' })).toBeVisible();
  await checkNoFailure(page, 'goal-progress', { height: 1200 });
  await page.getByRole('radio', { name: 'Group target' }).click();
  await expect(page.getByText('18 days', { exact: true })).toBeVisible();
  await checkNoFailure(page, 'goal-progress-group');

  await page.goto(`/group/${group.id}?tab=leaderboard`);
  await expect(page.getByText('117% of goal')).toBeVisible();
  await checkNoFailure(page, 'goal-leaderboard-points');
  await page.getByRole('button', { name: 'Sorted by points' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  const anaRow = page.getByRole('group', { name: /^Rank 1: Ana, 18 points.*117% of goal/ });
  await expect(anaRow).toBeVisible();
  await expect(page.getByRole('group', { name: /^Rank 2: Ben.*75% of goal/ })).toBeVisible();
  await checkNoFailure(page, 'goal-leaderboard');

  await anaRow.click();
  await expect(page.getByText('Own goal: 3,000 steps a day')).toBeVisible();
  await checkNoFailure(page, 'goal-member-sheet');

  await page.goto(`/group/${group.id}/recap`);
  await expect(page.getByText('24,500 steps')).toBeVisible();
  await checkNoFailure(page, 'goal-recap', { height: 1200 });
});

test('a suggested goal is set after a note that friends will see it', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await walkDaily(server, 8, [[ana, 3540]]);
  const page = await openApp({ user: ana, path: '/profile' });
  await page.getByRole('button', { name: /My goal/ }).click();
  await page.getByText('A goal of your own').waitFor();
  await checkScreen(page, 'goal-intro');

  await page.getByRole('button', { name: 'Set my goal' }).click();
  await expect(page.getByText('Your friends will see it')).toBeVisible();
  await checkScreen(page, 'goal-sheet');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('of 3,500 steps', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'goal reached on 1 day' })).toBeVisible();
  await expect(page.getByRole('img', { name: '3,540 steps, without a goal' })).toBeVisible();
  await checkScreen(page, 'goal-screen', { height: 1200 });
});

test("a typed goal counts the phone's steps without a group", async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const deviceState = { healthRecords: buildHealthRecords(4200) };
  const page = await openApp({ user: ana, path: '/my-goal', deviceState });
  await page.getByRole('button', { name: 'Set my goal' }).click();

  await page.getByLabel('Daily goal').fill('7.500');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('3,300 steps to go')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('4,200 of 7,500 steps')).toBeVisible();
  await checkScreen(page, 'goal-no-group');
});

test('a removed goal lasts until tonight', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);
  const page = await openApp({ user: ana, path: '/my-goal' });
  await page.getByRole('button', { name: /Change my goal/ }).click();

  await page.getByRole('button', { name: 'Remove my goal' }).click();

  await expect(page.getByText('Your goal ends tonight')).toBeVisible();
});

test('a friend sees marked days as Away without a reload', async ({ server, openApp }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  await setStepGoal(ana, 3000);
  await walkDaily(server, 3, [[ana, 3500]]);
  await server.setTime(server.clock.now() + DAY_MS);
  const benPage = await openApp({ user: ben, path: `/group/${group.id}?tab=leaderboard` });
  const page = await openApp({ user: ana, path: '/my-goal' });
  await page.getByRole('button', { name: /Time away/ }).click();

  await pickDay(page, 'Last day', /Tuesday,? 10 March/);
  await expect(page.getByText("Your streak in a group doesn't wait")).toBeVisible();
  await checkScreen(page, 'away-sheet');
  await page.getByRole('button', { name: 'Mark 4 days as away' }).click();

  await expect(getVisibleText(page, 'Your 3-day goal streak is waiting')).toBeVisible();
  await checkScreen(page, 'away-screen', { height: 1200 });
  await expect(benPage.getByRole('group', { name: /^Rank 1: Ana.*Away/ })).toBeVisible();
  await checkScreen(benPage, 'away-leaderboard');
});

test('Home shows an absence, and leads to ending it', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await setAbsence(ana, '2026-03-04', '2026-03-20');
  const page = await openApp({ user: ana });
  const awayCard = page.getByRole('button', { name: /Away until Fri,? 20 Mar/ });
  await awayCard.waitFor();
  await checkScreen(page, 'away-home');

  await awayCard.click();
  await page.getByRole('button', { name: /Time away/ }).click();
  await expect(page.getByRole('radio', { name: /20 March/, checked: true })).toBeInViewport();
  await page.getByRole('button', { name: "I'm back" }).click();

  await expect(page.getByText('Pause reminders and your goal')).toBeVisible();
  expect((await ana.call(goalRoutes.getStepGoal)).absences).toEqual([]);
});

test('a second absence outlasts a change to the first', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await setAbsence(ana, '2026-03-04', '2026-03-08');
  const page = await openApp({ user: ana, path: '/profile' });
  await page.getByRole('button', { name: 'Add more time away' }).click();
  await pickDay(page, 'First day', /12 March/);
  await page.getByRole('button', { name: 'Mark 1 day as away' }).click();
  await page.getByRole('button', { name: /Away on Thu,? 12 Mar/ }).waitFor();

  await page.getByRole('button', { name: /Away until Sun,? 8 Mar/ }).click();
  await pickDay(page, 'Last day', / 6 March/);
  await page.getByRole('button', { name: 'Mark 3 days as away' }).click();

  await expect(page.getByRole('button', { name: /^Time away/ })).toHaveText([
    /Away until Fri,? 6 Mar/,
    /Away on Thu,? 12 Mar/,
  ]);
});

test("a saved goal shows while the phone's date is behind the member's", async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana', { timeZone: 'Australia/Sydney' });
  const page = await openApp({ user: ana, path: '/my-goal', timeZone: 'America/Los_Angeles' });
  await page.getByRole('button', { name: 'Set my goal' }).click();

  await page.getByLabel('Daily goal').fill('3000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('3,000 steps to go')).toBeVisible();
});

test('the leaderboard opens in the order that was last chosen', async ({ server, openApp }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  await setStepGoal(ben, 3000);
  await submitWalk(ben, { steps: 3500 });
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=leaderboard` });
  await page.getByRole('button', { name: 'Sorted by points' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sorted by own goal' })).toBeVisible();
});
