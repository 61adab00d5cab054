import { expect } from '@playwright/test';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import {
  createJourney,
  createSeason,
  getHistory,
  getJourney,
  listRanks,
  saveWeighIn,
} from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { addWeighIn, fillGoal, getWeighInRow, submitWeight } from '../support/weightScreens';

test('acceptance 7: a friend sees only points and rank, and the API returns no weigh-ins', async ({
  server,
  openApp,
}) => {
  const { ana, ben, seasonId } = await createJourney(server);
  const anaPage = await openApp({ user: ana, path: '/season' });
  await anaPage.getByRole('button', { name: 'Open my journey' }).click();
  await addWeighIn(anaPage, '81,4');
  await expect(getWeighInRow(anaPage, 'Today 81.4 kg')).toBeVisible();

  const benPage = await openApp({ user: ben, path: '/season' });

  await expect(benPage.getByRole('group', { name: 'Rank 1: Ana, 5 points' })).toBeVisible();
  await expect(benPage.locator('body')).not.toContainText(/81[.,]4|\d ?(kg|lb)/);
  const response = await ben.request('GET', `/seasons/${seasonId}/weigh-ins?userId=${ana.id}`);
  expect(response.body).toEqual({ weighIns: [] });
  await checkScreen(benPage, 'season-journey-friend');
});

test('acceptance 8: a goal above the start weight shows an error and saves nothing', async ({
  server,
  openApp,
}) => {
  const { ben, seasonId } = await createJourney(server);
  const page = await openApp({ user: ben, path: '/season' });
  await page.getByRole('button', { name: 'Join the journey' }).click();

  await fillGoal(page, '80', '85');
  await page.getByRole('button', { name: 'Start my journey' }).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Your goal needs to be below your start weight: from 60.0 kg to 79.5 kg.',
  );
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  expect((await getJourney(ben, seasonId)).goal).toBeNull();
  await checkScreen(page, 'journey-join', { height: 1400 });
});

test('acceptance 11: Home shows a banner and the Weight Journey shows none', async ({
  server,
  openApp,
}) => {
  const { ana } = await createJourney(server);
  const page = await openApp({ user: ana });
  const banner = page.getByRole('complementary', { name: 'Advertisement', includeHidden: true });
  await expect(banner).toBeVisible();

  await page.getByRole('tab', { name: 'Season' }).click();
  await page.getByRole('button', { name: 'Open my journey' }).click();

  await expect(page.getByText('not medical advice')).toBeVisible();
  await expect(banner).toHaveCount(0);
  await checkScreen(page, 'journey-new', { height: 1300 });
});

test('a member who joins unranked stays out of the standings', async ({ server, openApp }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  const page = await openApp({ user: ben, path: `/journey/${seasonId}` });
  await expect(page.getByText('can tell which days you weighed in')).toBeVisible();

  await page.getByRole('radio', { name: /^Unranked/ }).click();
  await fillGoal(page, '80', '78');
  await checkScreen(page, 'journey-join-unranked', { height: 1300 });
  await page.getByRole('button', { name: 'Start my journey' }).click();
  await addWeighIn(page, '79.5');

  await expect(getWeighInRow(page, 'Today 79.5 kg')).toBeVisible();
  expect(await listRanks(ana, seasonId)).toEqual([[1, 'Ana', 0]]);
});

test('a member joins with an ambitious goal in pounds', async ({ server, openApp }) => {
  const { ben, seasonId } = await createJourney(server);
  await ben.call(accountRoutes.updateMe, { body: { units: 'lb' } });
  const page = await openApp({ user: ben, path: `/journey/${seasonId}` });

  await page.getByRole('radio', { name: /^Ranked/ }).click();
  await fillGoal(page, '160', '120');
  await expect(page.getByText('Choose a goal from 120.0 lb to 158.9 lb.')).toBeVisible();
  await expect(page.getByText('That would take more than 2.2 lb a week.')).toBeVisible();
  await checkScreen(page, 'journey-join-pounds', { height: 1300 });
  await page.getByRole('button', { name: 'Start my journey' }).click();
  await page.getByRole('button', { name: 'Add weigh-in' }).click();
  await submitWeight(page, '151.0');
  await page.getByRole('button', { name: 'Yes, keep it' }).click();

  await expect(getWeighInRow(page, 'Today 151.0 lb')).toBeVisible();
});

test('the goal can be changed before it locks', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await page.getByRole('button', { name: 'Change goal' }).click();
  await fillGoal(page, '82', '79,5');
  await checkScreen(page, 'journey-goal-sheet');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('group', { name: 'Goal: 79.5 kg' })).toBeVisible();
});

test("correcting the start weight clears the goal's error", async ({ server, openApp }) => {
  const { ben, seasonId } = await createJourney(server);
  const page = await openApp({ user: ben, path: `/journey/${seasonId}` });
  await fillGoal(page, '80', '85');
  await page.getByRole('button', { name: 'Start my journey' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('textbox', { name: 'Start weight' }).fill('90');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the optional reminder never mentions weight', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });
  async function listReminderTexts() {
    const json = await page.evaluate(() => sessionStorage.getItem('device.scheduledNotices'));
    const notices: { kind: string; title: string; body: string }[] = JSON.parse(json ?? '[]');
    const reminders = notices.filter((notice) => notice.kind === 'weighInReminder');
    return reminders.map(({ title, body }) => `${title} ${body}`);
  }

  await page.getByRole('switch', { name: 'Morning check-in', checked: false }).click();

  await expect.poll(listReminderTexts).not.toEqual([]);
  expect((await listReminderTexts()).join()).not.toMatch(/weigh|scale|kg|lb/i);
});

async function openJourneysAfterGroupDeletion(server: TestServer, openApp: OpenApp) {
  const { ana, ben, groupId, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.37);
  await ben.request('DELETE', `/groups/${groupId}`);
  const page = await openApp({ user: ana, path: '/journeys' });
  const journeyLink = page.getByRole('button', { name: /A former group/ });
  return { page, journeyLink };
}

test('a journey outlives its group', async ({ server, openApp }) => {
  const { page, journeyLink } = await openJourneysAfterGroupDeletion(server, openApp);

  await expect(journeyLink).toBeVisible();
  await checkScreen(page, 'journeys');
  await journeyLink.click();
  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();
});

test('leaving a journey erases it from the phone', async ({ server, openApp }) => {
  const { page, journeyLink } = await openJourneysAfterGroupDeletion(server, openApp);
  await journeyLink.click();
  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();

  await page.getByRole('button', { name: 'Leave and erase' }).click();
  await checkScreen(page, 'journey-leave');
  await page.getByRole('button', { name: 'Erase my journey' }).click();

  await expect(page.getByText('No journeys yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('81.37');
  await checkScreen(page, 'journeys-empty');
});

test('without a journey, the list leads to the Season tab', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/journeys' });

  await page.getByRole('button', { name: 'Go to Season' }).click();
  await expect(page.getByText('Seasons start with a group')).toBeVisible();
});

test('joining needs a choice between ranked and unranked', async ({ server, openApp }) => {
  const { ben, seasonId } = await createJourney(server);
  const page = await openApp({ user: ben, path: `/journey/${seasonId}` });

  await fillGoal(page, '80', '78');
  await page.getByRole('button', { name: 'Start my journey' }).click();

  await expect(page.getByRole('alert')).toHaveText('Choose Ranked or Unranked above.');
  expect((await getJourney(ben, seasonId)).goal).toBeNull();
});

test('a weigh-in takes two taps from the Season tab', async ({ server, openApp }) => {
  const { ana } = await createJourney(server);
  const page = await openApp({ user: ana, path: '/season' });

  await page.getByRole('button', { name: 'Weigh in' }).click();
  await submitWeight(page, '81.4');

  await expect(page.getByText('Weighed in today')).toBeVisible();
  await expect(page.getByRole('group', { name: /Rank 1: .*5 points/ })).toBeVisible();
});

test('a scheduled journey can be joined from the Season tab', async ({ server, openApp }) => {
  const { ana, ben, groupId } = await createJourney(server);
  await createSeason(ben, groupId, { type: 'weight_journey', startDate: '2026-04-06' });
  const page = await openApp({ user: ana, path: '/season' });
  const joinLink = page.getByRole('button', { name: 'Join the next journey' });
  await expect(joinLink).toBeVisible();
  await checkScreen(page, 'season-weigh-in');

  await joinLink.click();

  await expect(page.getByRole('button', { name: 'Start my journey' })).toBeVisible();
});

test('a member can keep their weigh-ins when leaving', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await page.getByRole('button', { name: 'Leave and erase' }).click();
  await page.getByRole('switch', { name: 'Keep my weigh-ins' }).click();
  await page.getByRole('button', { name: 'Erase my journey' }).click();

  await expect(page.getByText('Your journey has been erased')).toBeVisible();
  expect(await getHistory(ana)).toMatchObject([{ kg: 81.4 }]);
});
