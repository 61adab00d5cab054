import { expect } from '@playwright/test';
import { bringToForeground, setBrowserTime, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

const LONG_NAME = 'Maximiliana Featherstonehaughs';

/** An eight-week championship from 4 March 2026, in which Ana, the owner, is fifth of five. */
async function createChampionship(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const friends = await Promise.all(
    ['Dev', 'Cleo', 'Ben', LONG_NAME].map((name) => createUser(server, name)),
  );
  const group = await createGroup(ana, friends);
  const season = await createSeason(ana, group.id, { type: 'championship', weeks: 8 });
  await Promise.all(
    [ana, ...friends].map((member, index) => submitWalk(member, { steps: 3000 + index * 2000 })),
  );
  return { ana, ben: friends[2]!, group, season };
}

test('the owner starts a season, and a member sees it arrive', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  await createGroup(ana, [ben]);
  const memberPage = await openApp({ user: ben, path: '/season' });
  await expect(memberPage.getByText("Your group's owner can start")).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Start a season' })).toHaveCount(0);
  await checkScreen(memberPage, 'season-empty-member');
  const ownerPage = await openApp({ user: ana, path: '/season' });

  await ownerPage.getByRole('button', { name: 'Start a season' }).click();
  await ownerPage.getByRole('button', { name: 'One week shorter' }).click();
  await checkScreen(ownerPage, 'season-create');
  await ownerPage.getByRole('button', { name: 'Review' }).click();
  await ownerPage.getByRole('button', { name: 'Create season' }).click();

  await expect(ownerPage.getByText('Week 1 of 7')).toBeVisible();
  await expect(memberPage.getByText('4 Mar – 21 Apr')).toBeVisible();
});

test('the owner schedules a season and cancels it', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/season' });
  await page.getByRole('button', { name: 'Start a season' }).click();
  await page.getByRole('radio', { name: /Weight Journey/ }).click();
  await page.getByRole('radio', { name: /Saturday,? 7 March/ }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Create season' }).click();
  await expect(page.getByText('Starts in 3 days')).toBeVisible();

  await page.getByRole('button', { name: /Weight Journey 7 Mar/ }).click();
  await expect(page.getByRole('button', { name: 'Join the journey' })).toBeVisible();
  await checkScreen(page, 'season-upcoming');
  await page.getByRole('button', { name: 'Cancel season' }).click();
  await page.getByRole('button', { name: 'Yes, remove it' }).click();

  await expect(page.getByText('No season yet')).toBeVisible();
});

test("the tab shows both seasons' leaders and my own row", async ({ server, openApp }) => {
  const { ana, ben, group } = await createChampionship(server);
  const startDate = '2026-03-09';
  const journey = await createSeason(ana, group.id, { type: 'weight_journey', startDate });
  await server.setTime('2026-03-19T09:00:00Z');
  await setGoal(ben, journey.id);
  await saveWeighIn(ben, journey.id, 81.4);

  const page = await openApp({ user: ana, path: '/season' });

  await expect(page.getByText('Week 3 of 8')).toBeVisible();
  await expect(page.getByText('Week 2 of 4')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rank 5: Ana, 3 points' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rank 1: Ben, 5 points' })).toBeVisible();
  await checkScreen(page, 'season-active', { height: 1250 });
});

test("See all opens a season's full standings", async ({ server, openApp }) => {
  const { ana } = await createChampionship(server);
  const page = await openApp({ user: ana, path: '/season' });

  await page.getByRole('button', { name: 'See all: Group Championship' }).click();
  await expect(page.getByRole('group', { name: 'Rank 4: Dev, 5 points' })).toBeVisible();
});

test('results are provisional, then final', async ({ server, openApp }) => {
  const { ben, season } = await createChampionship(server);
  await server.setTime('2026-05-01T11:40:00Z');
  const page = await openApp({ user: ben, path: `/seasons/${season.id}` });
  await expect(page.getByText(/Results become final on Fri,? 1 May at 12:00/)).toBeVisible();
  await checkScreen(page, 'season-provisional', { height: 1150 });

  await setBrowserTime(server, [page], '2026-05-01T12:00:00Z');
  await bringToForeground(page);

  await expect(page.getByText('Final results').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('img', { name: `Rank 1: ${LONG_NAME}, 21 points` })).toBeVisible();
});

test('one tap schedules a rematch', async ({ server, openApp }) => {
  const { ana } = await createChampionship(server);
  await server.setTime('2026-05-02T09:00:00Z');
  const page = await openApp({ user: ana, path: '/season' });
  await expect(page.getByText('Final results')).toBeVisible();
  await checkScreen(page, 'season-final', { height: 950 });

  await page.getByRole('button', { name: 'Rematch' }).click();

  await expect(page.getByText('Starts tomorrow')).toBeVisible();
  await expect(page.getByRole('button', { name: /3 May – 27 Jun/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /4 Mar – 28 Apr/ })).toBeVisible();
  await checkScreen(page, 'season-rematch');
});
