import { expect, type Page } from '@playwright/test';
import { test, type OpenApp } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { typeAndSend } from '../support/feedPage';
import { createPlayedChampionship } from '../support/testFinale';
import { createGroup } from '../support/testGroups';
import { createEstablishedGroup } from '../support/testMotivation';
import { createSeason } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { insertStepHistory, repeatSteps } from '../support/testStepHistory';
import { createUser, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

const PUSH_RECORDS = buildHealthRecords(2400, { source: 'Health · Watch' }).slice(0, 1);

async function enablePushes(openApp: OpenApp, user: TestUser, pushRecords = PUSH_RECORDS) {
  const page = await openApp({ user, path: '/profile', deviceState: { pushRecords } });
  await page.getByRole('switch', { name: 'Count wheelchair pushes' }).click();
  await expect(page.getByText('2,400 pushes today from Health · Watch')).toBeVisible();
  return page;
}

async function enablePushesOnDate(
  server: TestServer,
  openApp: OpenApp,
  user: TestUser,
  date: string,
) {
  await server.setTime(`${date}T15:00:00Z`);
  const start = `${date}T07:00:00Z`;
  const pushRecords = buildHealthRecords(2400, { source: 'Health · Watch', start }).slice(0, 1);
  return enablePushes(openApp, user, pushRecords);
}

/** Ana records 7,000 on the first day of a championship, and opens the app on `date`. */
async function enablePushesAfterWalk(server: TestServer, openApp: OpenApp, date: string) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const season = await createSeason(ana, group.id, { type: 'championship' });
  await submitWalk(ana, { steps: 7000 });
  return { page: await enablePushesOnDate(server, openApp, ana, date), group, season };
}

/** Ana's feed on the Monday after she and Ben have each had a best day. */
async function openHighlights(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  const addHistory = (user: TestUser, usualSteps: number) =>
    insertStepHistory(server, { groupId: group.id, userId: user.id }, '2026-03-09', [
      ...repeatSteps(usualSteps, 6),
      5000,
    ]);
  await addHistory(ana, 3000);
  await addHistory(ben, 4000);
  const page = await enablePushesOnDate(server, openApp, ana, '2026-03-16');
  await page.goto(`/group/${group.id}`);
  return page;
}

function getPicture(page: Page) {
  return page.getByRole('group', { name: 'Preview of the picture' });
}

test('the switch in Profile makes pushes count', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await enablePushes(openApp, ana);
  await checkScreen(page, 'pushes-profile', { height: 1200 });

  await page.getByRole('tab', { name: 'Challenges' }).click();

  await expect(getChallengeCard(page, 'Daily')).toHaveAccessibleName(/2,400 of 6,000 pushes/);
  await checkScreen(page, 'pushes-challenges', { height: 1400 });
});

test("the member's own receipt never says steps", async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const page = await enablePushes(openApp, ana, [
    ...PUSH_RECORDS,
    ...buildHealthRecords(3000, {
      source: 'Health · Watch',
      start: '2026-03-04T11:03:00Z',
      minutes: 5,
    }),
  ]);

  await page.goto(`/group/${group.id}/receipt/2026-03-04`);

  await expect(page.getByText('3,000 pushes rejected')).toBeVisible();
  await checkScreen(page, 'pushes-receipt', { height: 1500 });
  await expect(page.getByText(/\bsteps?\b/i).filter({ visible: true })).toHaveCount(0);
});

test('the trail, recap, badges and most improved say steps only of others', async ({
  server,
  openApp,
}) => {
  const { ana, group } = await createEstablishedGroup(server, 'camino_frances');
  const start = '2026-03-24T07:00:00Z';
  const pushRecords = buildHealthRecords(2400, { source: 'Health · Watch', start }).slice(0, 1);
  const page = await enablePushes(openApp, ana, pushRecords);

  for (const [path, ownText, stepTexts] of [
    [`/group/${group.id}/trail`, 'Your verified pushes', [/your friends' steps/]],
    [
      `/group/${group.id}/recap`,
      /Days of .* pushes/,
      ['Steps and pushes together', /^Late steps can still arrive/],
    ],
    [`/group/${group.id}/most-improved`, '4,500 pushes a day', []],
    ['/badges', /Reach .* pushes/, []],
  ] as const) {
    await page.goto(path);

    await expect(page.getByText(ownText)).toBeVisible();
    await expect(page.getByText(/\bsteps?\b/i).filter({ visible: true })).toHaveText(stepTexts);
  }
});

test("highlights name the member's pushes, a friend's steps and both in a total", async ({
  server,
  openApp,
}) => {
  const page = await openHighlights(server, openApp);

  await expect(page.getByText('A best day for Ana: past 3,000 pushes')).toBeVisible();
  await expect(page.getByText('A best day for Ben: past 4,000 steps')).toBeVisible();
  await expect(page.getByText('52,000 steps and pushes together')).toBeVisible();
  await checkScreen(page, 'pushes-highlights');
});

test("a reply quotes the member's best day in pushes", async ({ server, openApp }) => {
  const page = await openHighlights(server, openApp);
  await page.getByRole('button', { name: /^A best day for Ana/ }).click();

  await page.getByRole('button', { name: 'Reply' }).click();
  await typeAndSend(page, 'Thank you!');

  await expect(page.getByRole('log').getByText('past 3,000 pushes')).toHaveCount(2);
});

test("a finale's total names steps and pushes", async ({ server, openApp }) => {
  const { ana, season } = await createPlayedChampionship(server);
  const page = await enablePushesOnDate(server, openApp, ana, '2026-04-10');

  await page.goto(`/seasons/${season.id}`);

  await expect(page.getByText(/^[\d,]+ steps and pushes$/)).toBeVisible();
  await checkScreen(page, 'pushes-finale', { height: 1200 });
});

test('a friend sees pushes as steps', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  await enablePushes(openApp, ana);

  const page = await openApp({ user: ben, path: `/group/${group.id}/progress` });

  await expect(page.getByRole('group').filter({ hasText: 'Ana' })).toContainText('2,400 steps');
});

test("a recap's picture shows the member's pushes as steps", async ({ server, openApp }) => {
  const { page, group } = await enablePushesAfterWalk(server, openApp, '2026-03-10');
  await page.goto(`/group/${group.id}/recap`);

  await page.getByRole('button', { name: 'Share the recap' }).click();

  await expect(getPicture(page)).toContainText(/My week.*7,000 steps/);
});

test("a result's picture shows the member's pushes as steps", async ({ server, openApp }) => {
  const { page, season } = await enablePushesAfterWalk(server, openApp, '2026-04-06');
  await page.goto(`/seasons/${season.id}?groupId=${season.groupId}`);

  await page.getByRole('button', { name: 'Share the result' }).click();

  await expect(getPicture(page)).toContainText(/Best day.*7,000 steps/);
});

test('a live session says that it needs a pedometer', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await enablePushes(openApp, ana);

  await page.goto('/live-session');

  await expect(page.getByText('Live sessions need a pedometer')).toBeVisible();
  await checkScreen(page, 'pushes-live-session');
});
