import { expect } from '@playwright/test';
import { setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createEstablishedGroup } from '../support/testMotivation';
import { submitWalk } from '../support/testWalks';

test('the leaderboard can be sorted by steps', async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden', 6);
  await submitWalk(ana, { steps: 20_100 });
  await submitWalk(ben, { steps: 27_271 });
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=leaderboard` });

  await page.getByRole('button', { name: 'Sorted by points' }).click();

  await expect(
    page.getByRole('group', { name: /^Rank 2: Ana, 30 points.*20,100 steps/ }),
  ).toBeVisible();
});

test("a row opens the member's four weeks", async ({ server, openApp }) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden', 6);
  await submitWalk(ana, { steps: 40_100 });
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=leaderboard` });
  await page.getByText('Week', { exact: true }).click();
  await page.getByRole('group', { name: /Up 5 since yesterday/ }).waitFor();
  await checkScreen(page, 'leaderboard-movement');

  await page.getByRole('group', { name: /^Rank 2: Ben/ }).click();

  await expect(page.getByText('300,000 steps')).toBeVisible();
  await checkScreen(page, 'member-sheet');
});

test("after an offline restart past midnight, the sheet shows the row's figures until it reconnects", async ({
  server,
  openApp,
}) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden');
  const page = await openApp({ user: ana, path: `/group/${group.id}?tab=leaderboard&period=week` });
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('hasWeeklyPoints'));
  await setDeviceState(page, 'airplaneMode', true);
  await setBrowserTime(server, [page], '2026-03-25T07:00:00Z');
  await page.reload();

  await page.getByRole('group', { name: /^Rank 1: Ben/ }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Week.*15,000 steps.*1st · 25 points.*once you're connected/);
  await checkScreen(page, 'member-sheet-offline');
  await setDeviceState(page, 'airplaneMode', false);
  await expect(sheet.getByText('300,000 steps')).toBeVisible();
});
