import { expect } from '@playwright/test';
import { bringToForeground, setBrowserTime, test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createJourney, getJourney, saveWeighIn } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { addWeighIn, getWeighInRow, submitWeight } from '../support/weightScreens';

/** On 26 March: week 1 was steady, week 2 a gain, and week 3 a loss above 1 kg. */
async function createJourneyInWeekFour(server: TestServer) {
  const journey = await createJourney(server);
  const kgByDay = {
    4: 82,
    6: 81.6,
    7: 81.5,
    10: 81.3,
    12: 81.8,
    16: 81.6,
    19: 80.7,
    23: 80.1,
    25: 80,
  };
  for (const [day, kg] of Object.entries(kgByDay)) {
    await server.setTime(`2026-03-${day.padStart(2, '0')}T16:00:00Z`);
    await saveWeighIn(journey.ana, journey.seasonId, kg);
  }
  await server.setTime('2026-03-26T08:00:00Z');
  return journey;
}

async function openJourneyInWeekFour(server: TestServer, openApp: OpenApp) {
  const { ana, seasonId } = await createJourneyInWeekFour(server);
  return openApp({ user: ana, path: `/journey/${seasonId}` });
}

test('the journey charts the weigh-ins', async ({ server, openApp }) => {
  const page = await openJourneyInWeekFour(server, openApp);

  await expect(
    page.getByRole('img', { name: /Chart of 9 weigh-ins, from 82.0 kg .* to 80.0 kg .* 78.0 kg/ }),
  ).toBeVisible();
});

test('the journey explains every point', async ({ server, openApp }) => {
  const page = await openJourneyInWeekFour(server, openApp);

  await expect(page.getByText('Be gentle with yourself')).toBeVisible();
  await expect(page.getByText('50 points', { exact: true })).toBeVisible();
  for (const name of [
    '4 weigh-ins, 3 scored: 15 points',
    'Steady progress toward your goal: 10 points',
    'Faster than 1 kg a week: 0 points',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await checkScreen(page, 'journey', { height: 2300 });
});

async function openJourneyWithWeighIn(server: TestServer, openApp: OpenApp) {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 84.1);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });
  return { ana, seasonId, page };
}

test('a weight out of range shows the allowed range', async ({ server, openApp }) => {
  const { page } = await openJourneyWithWeighIn(server, openApp);

  await page.getByRole('button', { name: "Edit today's weigh-in" }).click();
  await submitWeight(page, '814');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight from 30.0 kg to 300.0 kg.');
  await checkScreen(page, 'weigh-in-error');
});

test('a weigh-in can be corrected', async ({ server, openApp }) => {
  const { page } = await openJourneyWithWeighIn(server, openApp);

  await page.getByRole('button', { name: "Edit today's weigh-in" }).click();
  await submitWeight(page, '81.4 kg');
  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();
  await checkScreen(page, 'journey-one-weigh-in');
});

test('a weigh-in can be deleted', async ({ server, openApp }) => {
  const { ana, seasonId, page } = await openJourneyWithWeighIn(server, openApp);

  await getWeighInRow(page, 'Today 84.1 kg').click();
  await page.getByRole('button', { name: 'Delete weigh-in' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Add your first weigh-in')).toBeVisible();
  await expect.poll(async () => (await getJourney(ana, seasonId)).weighIns).toEqual([]);
});

test('correcting a closed week warns first that it will not score', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourneyInWeekFour(server);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });
  await page.getByRole('button', { name: 'Show all 9' }).click();

  await getWeighInRow(page, /12 Mar 81.8 kg/).click();
  await expect(page.getByText('This week ended over 48 hours ago')).toBeVisible();
  await checkScreen(page, 'weigh-in-closed-week');
  await submitWeight(page, '81');

  await expect(getWeighInRow(page, /12 Mar Not scored 81.0 kg/)).toBeVisible();
  await expect(page.getByText('45 points', { exact: true })).toBeVisible();
});

test('a weigh-in made offline after midnight is queued for the new day', async ({
  server,
  openApp,
}) => {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.9);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });
  await expect(getWeighInRow(page, 'Today 81.9 kg')).toBeVisible();
  await page.context().setOffline(true);
  await setBrowserTime(server, [page], '2026-03-05T07:00:00Z');
  await bringToForeground(page);

  await addWeighIn(page, '81.4');
  await expect(getWeighInRow(page, 'Today Pending 81.4 kg')).toBeVisible();
  await checkScreen(page, 'journey-offline', { height: 1100 });
  await page.context().setOffline(false);

  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();
  expect((await getJourney(ana, seasonId)).weighIns).toMatchObject([
    { date: '2026-03-04', kg: 81.9 },
    { date: '2026-03-05', kg: 81.4 },
  ]);
});

async function openJourneyWithFastClock(server: TestServer, openApp: OpenApp) {
  const { ana, seasonId } = await createJourney(server);
  await server.setTime('2026-03-04T23:45:00Z');
  // The phone's clock is fast, so its date has not begun on the server.
  const clockOffsetMs = Date.parse('2026-03-05T00:05:00Z') - Date.now();
  return openApp({
    user: ana,
    path: `/journey/${seasonId}`,
    deviceState: { clockOffsetMs },
  });
}

test('a rejected weigh-in can be discarded', async ({ server, openApp }) => {
  const page = await openJourneyWithFastClock(server, openApp);
  await addWeighIn(page, '84.1');

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a rejected weigh-in stays with its reason until it is retried', async ({
  server,
  openApp,
}) => {
  const page = await openJourneyWithFastClock(server, openApp);

  await addWeighIn(page, '81.4');
  await expect(page.getByRole('alert')).toContainText("That day hasn't begun yet.");
  await checkScreen(page, 'journey-failed-weigh-in');
  await server.setTime('2026-03-05T00:05:00Z');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();
});

async function submitLikelyTypo(server: TestServer, openApp: OpenApp) {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 82);
  await server.setTime('2026-03-05T08:00:00Z');
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await page.getByRole('button', { name: 'Add weigh-in' }).click();
  await submitWeight(page, '72.2');
  return { ana, seasonId, page };
}

test('cancelling a likely typo returns to the typed text', async ({ server, openApp }) => {
  const { page } = await submitLikelyTypo(server, openApp);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('72.2');
});

test('a likely typo is not saved before it is confirmed', async ({ server, openApp }) => {
  const { ana, seasonId, page } = await submitLikelyTypo(server, openApp);

  await expect(page.getByText('Is 72.2 kg right?')).toBeVisible();
  await checkScreen(page, 'weigh-in-typo');
  expect((await getJourney(ana, seasonId)).weighIns).toHaveLength(1);
  await page.getByRole('button', { name: 'Yes, keep it' }).click();
  await expect(getWeighInRow(page, 'Today 72.2 kg')).toBeVisible();
});

test('a typo in the first weigh-in is compared with the start weight', async ({
  server,
  openApp,
}) => {
  const { ana, seasonId } = await createJourney(server);
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await page.getByRole('button', { name: 'Add weigh-in' }).click();
  await submitWeight(page, '72.2');

  await expect(page.getByText('That is 9.8 kg away from your 82.0 kg on 4 Mar.')).toBeVisible();
  expect((await getJourney(ana, seasonId)).weighIns).toEqual([]);
});

test('a weigh-in at the goal is announced before the trend reaches it', async ({
  server,
  openApp,
}) => {
  const page = await openJourneyInWeekFour(server, openApp);

  await addWeighIn(page, '78');

  await expect(page.getByText('You reached your goal')).toBeInViewport();
});

test('correcting week 1 in week 3 gives week 2 a true reason', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveWeighIn(ana, seasonId, 79.8);
  await server.setTime('2026-03-11T08:00:00Z');
  await saveWeighIn(ana, seasonId, 81.2);
  await server.setTime('2026-03-19T08:00:00Z');
  await saveWeighIn(ana, seasonId, 81.8, date);

  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await expect(page.getByText('Earned none when it ended')).toBeVisible();
});

test('a deletion after the final results keeps the stored total', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveWeighIn(ana, seasonId, 81.5);
  await server.setTime('2026-04-03T12:00:00Z');
  await ana.request('DELETE', `/me/weigh-ins/${date}`);

  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await expect(page.getByText('15 points', { exact: true })).toBeVisible();
  await expect(page.getByText('This is your final total')).toBeVisible();
});

test('a missed day can be added', async ({ server, openApp }) => {
  const page = await openJourneyInWeekFour(server, openApp);

  await page.getByRole('button', { name: 'Add a missed day' }).click();
  await submitWeight(page, '80.2');

  await expect(getWeighInRow(page, /24 Mar 80.2 kg/)).toBeVisible();
});

test('a deletion can be undone', async ({ server, openApp }) => {
  const { ana, seasonId, page } = await openJourneyWithWeighIn(server, openApp);
  const listWeighIns = async () => (await getJourney(ana, seasonId)).weighIns;
  await getWeighInRow(page, 'Today 84.1 kg').click();
  await page.getByRole('button', { name: 'Delete weigh-in' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(listWeighIns).toEqual([]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'journey-undo');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(listWeighIns).toMatchObject([{ kg: 84.1, isScored: true }]);
});
