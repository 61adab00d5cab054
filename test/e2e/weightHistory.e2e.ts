import { expect } from '@playwright/test';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createJourney, getHistory, saveHistoryEntry } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser, type TestUser } from '../support/testUsers';
import { addWeighIn, getWeighInRow } from '../support/weightScreens';

async function openHistoryWithTwoEntries(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  await saveHistoryEntry(ana, 83, '2026-02-20');
  await saveHistoryEntry(ana, 81.37);
  return { ana, page: await openApp({ user: ana, path: '/my-weight' }) };
}

/** The scale has one reading a day for 60 days, and 80.4 kg today. */
async function openHistoryWithScale(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  const bodyMassSamples = Array.from({ length: 60 }, (_, daysAgo) => ({
    time: server.clock.now() - HOUR_MS - daysAgo * DAY_MS,
    kg: 80.4 + daysAgo * 0.06 + Math.sin(daysAgo * 2.3) * 0.5,
  }));
  const page = await openApp({ user: ana, path: '/my-weight', deviceState: { bodyMassSamples } });
  await page.getByRole('switch', { name: 'Read weight from Apple Health' }).click();
  return { ana, page };
}

test('a member without a group weighs in from Profile', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/profile' });
  await page.getByRole('button', { name: /^My weight / }).click();
  await expect(page.getByText('Only you see this')).toBeVisible();
  await checkScreen(page, 'my-weight-empty');

  await addWeighIn(page, '81.4');

  await expect(getWeighInRow(page, 'Today 81.4 kg')).toBeVisible();
});

test('a weigh-in can be typed in stones and pounds', async ({ server, openApp }) => {
  const { ana, seasonId } = await createJourney(server);
  await ana.call(accountRoutes.updateMe, { body: { units: 'st' } });
  const page = await openApp({ user: ana, path: `/journey/${seasonId}` });

  await addWeighIn(page, '12st 7lb');

  await expect(getWeighInRow(page, 'Today 12 st 7.0 lb')).toBeVisible();
  await checkScreen(page, 'journey-stones', { height: 1100 });
});

test('touching the chart reads out the nearest entry', async ({ server, openApp }) => {
  const { page } = await openHistoryWithTwoEntries(server, openApp);

  await page.getByRole('img', { name: /Chart of 2/ }).click({ position: { x: 70, y: 100 } });

  await expect(page.getByText('Weighed 83.0 kg · Trend 83.0 kg')).toBeVisible();
});

test('erasing the history clears the server and the phone', async ({ server, openApp }) => {
  const { ana, page } = await openHistoryWithTwoEntries(server, openApp);

  await page.getByRole('button', { name: 'Erase my history' }).click();
  await page.getByRole('button', { name: 'Erase all weigh-ins' }).click();

  await expect(page.getByText('Only you see this')).toBeVisible();
  expect(await getHistory(ana)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('81.37');
});

test("today's scale reading is sent only after a tap", async ({ server, openApp }) => {
  const { ana, page } = await openHistoryWithScale(server, openApp);
  const offerButton = page.getByRole('button', { name: 'Use 80.4 kg' });
  await expect(offerButton).toBeVisible();
  expect(await getHistory(ana)).toEqual([]);

  await offerButton.click();

  await expect.poll(() => getHistory(ana)).toMatchObject([{ date: '2026-03-04', kg: 80.4 }]);
});

test('earlier scale readings are sent only after a confirmation', async ({ server, openApp }) => {
  const { ana, page } = await openHistoryWithScale(server, openApp);
  await page.getByRole('button', { name: 'Bring in earlier readings' }).click();
  await expect(page.getByText('Bring in 59 readings?')).toBeVisible();
  expect(await getHistory(ana)).toEqual([]);

  await page.getByRole('button', { name: 'Add to my history' }).click();

  await expect(page.getByRole('img', { name: /Chart of 59 weigh-ins/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'my-weight', { height: 1900 });
});

/** `kgByDaysAgo` starts with yesterday. */
async function startImport(openApp: OpenApp, user: TestUser, kgByDaysAgo: number[]) {
  const bodyMassSamples = kgByDaysAgo.map((kg, index) => ({
    time: user.server.clock.now() - (index + 1) * DAY_MS,
    kg,
  }));
  const page = await openApp({ user, path: '/my-weight', deviceState: { bodyMassSamples } });
  await page.getByRole('switch', { name: 'Read weight from Apple Health' }).click();
  await page.getByRole('button', { name: 'Bring in earlier readings' }).click();
  return page;
}

test("an import omits another person's readings and says so", async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const page = await startImport(openApp, ana, [82, 61.3, 82.2, 61.1, 82.4]);

  await expect(page.getByText("2 readings that look like someone else's")).toBeVisible();
  await page.getByRole('button', { name: 'Add to my history' }).click();

  await expect.poll(() => getHistory(ana)).toMatchObject([{ kg: 82.4 }, { kg: 82.2 }, { kg: 82 }]);
});

test("an import with only another person's readings says so", async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await saveHistoryEntry(ana, 82.4, '2026-02-27');
  await saveHistoryEntry(ana, 82);

  const page = await startImport(openApp, ana, [61.3, 61.1]);

  await expect(page.getByText("looks like someone else's weight")).toBeVisible();
});

test('deleting a day with two values says which one Undo restores', async ({ server, openApp }) => {
  const { ana } = await createJourney(server);
  const { date } = await saveHistoryEntry(ana, 82.2);
  await server.setTime('2026-04-05T08:00:00Z');
  await saveHistoryEntry(ana, 81.5, date);
  const page = await openApp({ user: ana, path: '/my-weight' });

  await getWeighInRow(page, /Also 82.2 kg 81.5 kg/).click();
  await page.getByRole('button', { name: 'Delete weigh-in' }).click();

  await expect(page.getByText('undoing brings back 81.5 kg alone')).toBeVisible();
});
