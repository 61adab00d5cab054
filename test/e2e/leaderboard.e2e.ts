import { expect } from '@playwright/test';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { SAFE_AREA_SIZE, test } from '../support/browserTest';
import { buildHealthRecords, syncHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { buildTeams, createSeason } from '../support/testSeasons';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

function getLeaderboardPath(group: { id: string }) {
  return `/group/${group.id}?tab=leaderboard`;
}

test("a friend's 16 points and streak appear on the leaderboard without a reload", async ({
  server,
  openApp,
}) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  const benPage = await openApp({ user: ben, path: getLeaderboardPath(group) });
  await expect(benPage.getByText('A fresh day')).toBeVisible();
  await checkScreen(benPage, 'leaderboard-no-points');
  const anaPage = await openApp({ user: ana, path: '/challenges' });

  await syncHealthRecords(anaPage, buildHealthRecords(6200));

  await expect(
    benPage.getByRole('group', { name: 'Rank 1: Ana, 16 points, 1-day streak' }),
  ).toBeVisible();
  await expect(benPage.getByRole('group', { name: 'Rank 2: Ben, 0 points, You' })).toBeVisible();
  await checkScreen(benPage, 'leaderboard-two');
});

test('the Week leaderboard adds up the days', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  await submitWalk(ana, { steps: 6200 });
  await server.setTime('2026-03-05T15:00:00Z');
  await submitWalk(ana, { steps: 3000 });
  const page = await openApp({ user: ana, path: getLeaderboardPath(group) });
  await expect(page.getByRole('group', { name: 'Rank 1: Ana, 3 points' })).toBeVisible();

  await page.getByRole('radio', { name: 'Week' }).click();

  await expect(page.getByRole('group', { name: 'Rank 1: Ana, 19 points' })).toBeVisible();
  await checkScreen(page, 'leaderboard-alone');
});

test('the Season leaderboard ranks the active championship and names its week', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  await ana.call(seasonRoutes.createSeason, {
    params: { id: group.id },
    body: { type: 'championship', startDate: '2026-03-04', weeks: 4 },
  });
  await submitWalk(ben, { steps: 6200 });
  await submitWalk(ana, { steps: 2000 });
  await server.setTime('2026-03-12T15:00:00Z');
  const page = await openApp({ user: ana, path: getLeaderboardPath(group) });

  await page.getByRole('radio', { name: 'Season' }).click();

  await expect(page.getByRole('group', { name: 'Rank 1: Ben, 16 points' })).toBeVisible();
  await expect(page.getByText('Week 2 of 4')).toBeVisible();
  await checkScreen(page, 'leaderboard-season');
});

test('without a championship, the Season leaderboard leads to the Season tab', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const page = await openApp({ user: ana, path: getLeaderboardPath(await createGroup(ana)) });
  await page.getByRole('radio', { name: 'Season' }).click();
  await expect(page.getByText('No championship yet')).toBeVisible();
  await checkScreen(page, 'leaderboard-no-season');

  await page.getByRole('button', { name: 'Go to Season' }).click();

  await expect(page.getByRole('tab', { name: 'Season', selected: true })).toBeVisible();
});

test("among 50 members, the viewer's row is in view exactly once at both ends of the list", async ({
  server,
  openApp,
}) => {
  const zoe = await createUser(server, 'Zoe');
  const names = Array.from({ length: 48 }, (_, index) => `Walker ${index + 1}`);
  const members = await Promise.all(
    ['Maximiliana Featherstonehaugh!', ...names].map((name) => createUser(server, name)),
  );
  const group = await createGroup(zoe, members);
  for (const [index, member] of members.slice(0, 5).entries()) {
    await submitWalk(member, { steps: 12_000 - 2000 * index });
  }
  const page = await openApp({ user: zoe, path: getLeaderboardPath(group) });
  const viewerRow = page.getByRole('group', { name: 'Rank 6: Zoe, 0 points, You' });
  await expect(viewerRow).toBeInViewport();
  await checkScreen(page, 'leaderboard-fifty');

  await page.getByRole('group', { name: 'Rank 1:' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(/for the weekly one/)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(viewerRow).toHaveCount(1);
  await expect(viewerRow).toBeInViewport();
});

test('nine rows with teams, streaks and the weekly tag fit on the screen', async ({
  server,
  openApp,
}) => {
  const members = await Promise.all(
    Array.from({ length: 12 }, (_, index) => createUser(server, `Walker ${index + 1}`)),
  );
  const [owner] = members;
  const group = await createGroup(owner, members.slice(1));
  const teams = buildTeams({ Larks: members.slice(0, 6), Owls: members.slice(6) });
  await createSeason(owner, group.id, { type: 'championship', teams });
  for (const date of ['2026-03-09', '2026-03-10', '2026-03-11', '2026-03-12']) {
    await server.setTime(`${date}T15:00:00Z`);
    await Promise.all(
      members.map((member, index) => submitWalk(member, { steps: 20_000 - 1000 * index })),
    );
  }

  const page = await openApp({ user: owner, path: `${getLeaderboardPath(group)}&period=week` });
  await page.setViewportSize(SAFE_AREA_SIZE);

  await expect(page.getByRole('group', { name: /^Rank 9: .*\+30 weekly/ })).toBeInViewport({
    ratio: 1,
  });
  await checkScreen(page, 'leaderboard-teams-week');
});
