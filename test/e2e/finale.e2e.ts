import { expect, type Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import sharp from 'sharp';
import { setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createPlayedChampionship, FINAL_TIME } from '../support/testFinale';
import { createEstablishedGroup, LONG_NAME } from '../support/testMotivation';
import { createJourney, createSeason, saveWeighIn } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';

async function createFinalChampionship(server: TestServer, memberCount: number) {
  const championship = await createPlayedChampionship(server, memberCount);
  await server.setTime(FINAL_TIME + HOUR_MS);
  return { ...championship, path: `/seasons/${championship.season.id}` };
}

function getPreview(page: Page) {
  return page.getByRole('group', { name: 'Preview of the picture' });
}

/** The dev stand-in downloads what a phone would hand to its share sheet. */
async function sharePicture(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share picture' }).click();
  const download = await downloadEvent;
  const fileName = download.suggestedFilename();
  if (process.env.SCREENSHOTS) await download.saveAs(`build/screens/${fileName}`);
  return { fileName, ...(await sharp(await download.path()).metadata()) };
}

test('a finale shows the winner, the totals, the awards and the steps behind a tie', async ({
  server,
  openApp,
}) => {
  const { ana, path } = await createFinalChampionship(server, 6);

  const page = await openApp({ user: ana, path });

  await expect(page.getByRole('heading', { name: 'Ben won' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Rank 2: Cleo, .*, 254,100 steps/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Rank 2: Maxi.*, 276,500 steps/ })).toBeVisible();
  await expect(page.getByText('1,326,840')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best day: Dev, 24,000 steps' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Most improved: Ana, +50%' })).toBeVisible();
  await checkScreen(page, 'finale-6', { height: 2150 });
});

test('the winner of 50 is told so', async ({ server, openApp }) => {
  const { ben, path } = await createFinalChampionship(server, 50);

  const page = await openApp({ user: ben, path });

  await expect(page.getByRole('heading', { name: 'You won!' })).toBeVisible();
  await checkScreen(page, 'finale-50', { height: 1750 });
});

test('a group of one gets its own bests', async ({ server, openApp }) => {
  const { ana, path } = await createFinalChampionship(server, 1);

  const page = await openApp({ user: ana, path });

  await expect(page.getByRole('heading', { name: 'You went the distance!' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best day: Ana, 4,500 steps' })).toBeVisible();
  await checkScreen(page, 'finale-1', { height: 1450 });
});

test("a result's picture names friends only while the sharer has turned them on", async ({
  server,
  openApp,
}) => {
  const { ana, path } = await createFinalChampionship(server, 6);
  const page = await openApp({ user: ana, path });
  await page.getByRole('button', { name: 'Share the result' }).click();
  await expect(getPreview(page)).toContainText(/A friend.*2 friends.*Ana/);
  await expect(getPreview(page)).not.toContainText(/Ben|Cleo|Maxi/);
  await checkScreen(page, 'finale-share');

  await page.getByRole('switch', { name: "Show friends' names and photos" }).click();

  await expect(getPreview(page)).toContainText(`Cleo and ${LONG_NAME}`);
  expect(await sharePicture(page)).toMatchObject({
    fileName: 'wayfellow-result.png',
    format: 'png',
    width: 348,
  });
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(getPreview(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Share the result' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a recap is shared as a picture without a connection', async ({ server, openApp }) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden');
  const page = await openApp({ user: ana, path: `/group/${group.id}/recap` });
  await expect(page.getByText('Standouts')).toBeVisible();
  await setDeviceState(page, 'airplaneMode', true);

  await page.getByRole('button', { name: 'Share the recap' }).click();

  await expect(getPreview(page)).toContainText(/Winner.*A friend.*Ana and a friend/);
  await expect(getPreview(page)).not.toContainText('Ben');
  await checkScreen(page, 'recap-share');
  expect(await sharePicture(page)).toMatchObject({
    fileName: 'wayfellow-recap.png',
    format: 'png',
  });
});

test("a Weight Journey's result has no awards and cannot be shared", async ({
  server,
  openApp,
}) => {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);
  await server.setTime(FINAL_TIME + HOUR_MS);

  const page = await openApp({ user: ana, path: `/seasons/${seasonId}` });

  await expect(page.getByText('Final results')).toBeVisible();
  await expect(page.getByRole('button', { name: /Share/ })).toHaveCount(0);
  await expect(page.getByText('Awards')).toHaveCount(0);
});

test("Home's card opens an ended championship's provisional results", async ({
  server,
  openApp,
}) => {
  const { ana } = await createPlayedChampionship(server, 6);
  await server.setTime('2026-04-01T09:00:00Z');
  const page = await openApp({ user: ana });
  const card = page.getByRole('button', { name: /Spring Stride.*Provisional results/ });
  await expect(card).toContainText('become final on Fri 3 Apr at 12:00');
  await checkScreen(page, 'finale-home-provisional');

  await card.click();

  await expect(page.getByRole('img', { name: /^Rank 1: Ben/ })).toBeVisible();
});

test("Home's provisional card gives way to the final result", async ({ server, openApp }) => {
  const { ana } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME - 30 * MINUTE_MS);
  const page = await openApp({ user: ana });
  await page.getByText('Provisional results').waitFor();

  await server.setTime(FINAL_TIME);

  await expect(page.getByRole('button', { name: /Ben won/ })).toBeVisible();
  await expect(page.getByText('Provisional results')).toBeHidden();
});

test("Home has no provisional card on a championship's last day", async ({ server, openApp }) => {
  const { ana } = await createPlayedChampionship(server);
  await server.setTime('2026-03-31T15:00:00Z');
  const page = await openApp({ user: ana, path: '/season' });
  await page.getByText('Week 4 of 4').first().waitFor();

  await page.getByRole('tab', { name: 'Groups' }).click();

  await expect(page.getByText('2nd of 2, last day')).toBeVisible();
  await expect(page.getByText('Provisional results')).toBeHidden();
});

test("Home's card opens the finale after a rematch has begun", async ({ server, openApp }) => {
  const { ana, group } = await createFinalChampionship(server, 6);
  await createSeason(ana, group.id, { type: 'championship' });
  const page = await openApp({ user: ana });
  await expect(page.getByText('You finished 6th of 6')).toBeVisible();
  await checkScreen(page, 'finale-home');

  await page.getByRole('button', { name: /Ben won/ }).click();

  await expect(page.getByRole('heading', { name: 'Awards' })).toBeVisible();
});

test("offline, the finale opens from the phone's copy and its card still expires", async ({
  server,
  openApp,
}) => {
  const { ben } = await createFinalChampionship(server, 2);
  const page = await openApp({ user: ben });
  const card = page.getByRole('button', { name: /You won!/ });
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('mostSteps'));
  await setDeviceState(page, 'airplaneMode', true);
  await page.reload();

  await card.click();
  await expect(page.getByRole('group', { name: 'Most steps: Ben' })).toBeVisible();

  await setBrowserTime(server, [page], '2026-04-09T09:00:00Z');
  await page.goto('/');
  await expect(page.getByText('Your groups')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test("a recap's winner becomes a former member when they delete their account", async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  const page = await openApp({ user: ana, path: `/group/${group.id}/recap` });
  await expect(page.getByRole('group', { name: 'Winner: Ben, 205 points' })).toBeVisible();

  await ben.request('DELETE', '/me');

  await expect(
    page.getByRole('group', { name: 'Winner: Former member, 205 points' }),
  ).toBeVisible();
});
