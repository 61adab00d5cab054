import { expect } from '@playwright/test';
import {
  bringToForeground,
  setDeviceState,
  setBrowserTime,
  test,
  type OpenApp,
} from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createEstablishedGroup, LONG_NAME } from '../support/testMotivation';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

const SLOWER_WALKER_ROW = 'Rank 1: You, up 27%, from 3,553 to 4,500 steps a day';

async function openHomeAsSlowerWalker(server: TestServer, openApp: OpenApp) {
  const { ana } = await createEstablishedGroup(server, 'camino_frances');
  const page = await openApp({ user: ana });
  await expect(page.getByText('Ana is up 27% this week')).toBeVisible();
  return page;
}

test('the slower walker leads most improved', async ({ server, openApp }) => {
  const page = await openHomeAsSlowerWalker(server, openApp);

  await page.getByText('Ana is up 27% this week').click();

  await expect(page.getByRole('group', { name: /^Rank/ })).toHaveAccessibleName(SLOWER_WALKER_ROW);
});

test('most improved opens offline', async ({ server, openApp }) => {
  const page = await openHomeAsSlowerWalker(server, openApp);

  await setDeviceState(page, 'airplaneMode', true);
  await page.getByText('Ana is up 27% this week').click();

  await expect(page.getByRole('group', { name: /^Rank/ })).toHaveAccessibleName(SLOWER_WALKER_ROW);
  await expect(page.getByText('Last updated').last()).toBeVisible();
  await checkScreen(page, 'most-improved-offline');
});

test('on Monday most improved shows the daily average to beat', async ({ server, openApp }) => {
  const { ben, group } = await createEstablishedGroup(server, 'camino_frances');
  await server.setTime('2026-03-30T09:00:00Z');

  const page = await openApp({ user: ben, path: `/group/${group.id}/most-improved` });

  await expect(page.getByText('Average more than 15,000 steps a day')).toBeVisible();
  await checkScreen(page, 'most-improved-monday');
});

async function openHomeOnFirstDay(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  return openApp({ user: ana });
}

test('on the first day, most improved says what to expect', async ({ server, openApp }) => {
  const page = await openHomeOnFirstDay(server, openApp);

  await page.getByRole('button', { name: 'Most improved' }).click();

  await expect(page.getByText('Finding your usual day')).toBeVisible();
  await checkScreen(page, 'most-improved-first-day');
});

test('on the first day, the recap says what to expect', async ({ server, openApp }) => {
  const page = await openHomeOnFirstDay(server, openApp);

  await page.getByRole('button', { name: 'Weekly recap' }).click();

  await expect(page.getByText('Your first recap is on its way')).toBeVisible();
  await checkScreen(page, 'recap-first-day');
});

test('the recap of a group of one appears when Monday begins', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 6200 });
  const page = await openApp({ user: ana });
  await expect(page.getByText('The first one arrives on Monday')).toBeVisible();
  await page.getByText('The first one arrives on Monday').scrollIntoViewIfNeeded();

  await setBrowserTime(server, [page], '2026-03-09T00:05:00Z');
  await bringToForeground(page);
  await page.getByRole('button', { name: "Last week's recap" }).click();

  await expect(page.getByRole('group', { name: 'Winner: Ana, 16 points' })).toBeVisible();
  await checkScreen(page, 'recap-alone', { height: 1100 });
});

async function openRecap(server: TestServer, openApp: OpenApp) {
  const { ana, group } = await createEstablishedGroup(server, 'camino_frances');
  return openApp({ user: ana, path: `/group/${group.id}/recap` });
}

test('the recap names the slower walker as most improved', async ({ server, openApp }) => {
  const page = await openRecap(server, openApp);

  await expect(page.getByRole('group', { name: 'Most improved: Ana, +50%' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Winner: Ben, 205 points' })).toBeVisible();
  await expect(page.getByText('Late steps can still arrive')).toBeVisible();
  await checkScreen(page, 'recap', { height: 1600 });
});

test('the recap leads to past weeks', async ({ server, openApp }) => {
  const page = await openRecap(server, openApp);
  await expect(page.getByText('Late steps can still arrive')).toBeVisible();

  await page.getByRole('button', { name: 'Earlier week' }).click();

  await expect(page.getByText('21,000 steps')).toBeVisible();
  await expect(page.getByText('Late steps can still arrive')).toBeHidden();
});

test('offline, the latest recap opens and an unread one says why it does not', async ({
  server,
  openApp,
}) => {
  const { ana } = await createEstablishedGroup(server, 'camino_frances');
  const page = await openApp({ user: ana });
  const recapCard = page.getByRole('button', { name: "Last week's recap" });
  await expect(recapCard).toBeVisible();
  await setDeviceState(page, 'airplaneMode', true);
  await recapCard.click();

  await page.getByRole('button', { name: 'Earlier week' }).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await checkScreen(page, 'recap-offline');
  await page.getByRole('button', { name: 'Later week' }).click();

  await expect(page.getByText('31,500 steps')).toBeVisible();
});

test('a group of 50 reads its trail, recap and most improved', async ({ server, openApp }) => {
  const { ben } = await createEstablishedGroup(server, 'pacific_crest_trail', 50);
  const page = await openApp({ user: ben });
  const mostImprovedLink = page.getByText(`${LONG_NAME} is up 31% this week`);
  await expect(mostImprovedLink).toBeVisible();

  await page.getByRole('button', { name: 'Pacific Crest Trail' }).click();
  await expect(page.getByRole('group', { name: 'You: 225.0 km' })).toBeVisible();
  await checkScreen(page, 'trail-50', { height: 2000 });
  await page.getByRole('button', { name: 'Show all 50' }).click();
  await expect(page.getByRole('group', { name: /km · \d+%/ })).toHaveCount(50);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: "Last week's recap" }).click();
  await expect(page.getByRole('heading', { name: 'Standouts' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Most consistent: Ben, Ana and 48 others' }),
  ).toBeVisible();
  await checkScreen(page, 'recap-50', { height: 1600 });
  await page.getByRole('button', { name: 'Back' }).click();
  await checkScreen(page, 'together-50', { height: 1600 });

  await mostImprovedLink.click();
  await expect(page.getByRole('group', { name: `Rank 1: ${LONG_NAME}` })).toBeVisible();
  await checkScreen(page, 'most-improved-50');
});
