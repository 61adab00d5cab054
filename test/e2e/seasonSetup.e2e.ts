import { expect } from '@playwright/test';
import { setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createSeason } from '../support/testSeasons';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

test('a season gets a name and a prize, and is reviewed before it starts', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/season' });
  await page.getByRole('button', { name: 'Start a season' }).click();
  await page.getByLabel('Name (optional)').fill('Spring Stride');
  await page.getByLabel('Prize (optional)').fill('Dinner at the harbour');

  await page.getByRole('button', { name: 'Review' }).click();
  await checkScreen(page, 'season-review');
  await page.getByRole('button', { name: 'Create season' }).click();

  await expect(page.getByText('Week 1 of 8')).toBeVisible();
  await expect(page.getByText('Prize: Dinner at the harbour')).toHaveCount(1);
  await checkScreen(page, 'season-named');
});

test('a review left open offline past midnight is refused, and its start does not move', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/season' });
  await page.getByRole('button', { name: 'Start a season' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await setDeviceState(page, 'airplaneMode', true);
  await page.getByRole('button', { name: 'Create season' }).click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await setBrowserTime(server, [page], '2026-03-05T00:05:00Z');
  await setDeviceState(page, 'airplaneMode', false);

  await page.getByRole('button', { name: 'Create season' }).click();

  await expect(page.getByRole('alert')).toContainText('A season starts today or later');
  await expect(page.getByText(/^Wednesday,? 4 March to/)).toBeVisible();
});

test('an overlap is explained, and the start stays where it was put', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createSeason(ana, (await createGroup(ana)).id, {
    type: 'championship',
    startDate: '2026-05-07',
  });
  const page = await openApp({ user: ana, path: '/season' });
  await page.getByRole('button', { name: 'Start a season' }).click();
  const startDate = page.getByRole('radio', { name: /Saturday,? 7 March/ });
  await startDate.click();

  await page.getByRole('button', { name: 'One week longer' }).click();

  await expect(page.getByText(/These dates overlap another Group Championship/)).toBeVisible();
  await expect(startDate).toBeChecked();
});

test('the owner lengthens a championship in its first week', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const season = await createSeason(ana, (await createGroup(ana)).id, {
    type: 'championship',
    weeks: 4,
  });
  const page = await openApp({ user: ana, path: `/seasons/${season.id}` });

  await page.getByRole('button', { name: 'Change length' }).click();
  await page.getByRole('button', { name: 'One week longer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Week 1 of 5')).toBeVisible();
});

test('four champions all stand on the podium', async ({ server, openApp }) => {
  const [ana, ...friends] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => createUser(server, name)),
  );
  const season = await createSeason(ana, (await createGroup(ana, friends)).id, {
    type: 'championship',
    weeks: 4,
  });
  for (const user of [ana, ...friends]) await submitWalk(user, { steps: 6200 });
  await server.setTime('2026-04-06T09:00Z');

  const page = await openApp({ user: ana, path: `/seasons/${season.id}` });

  await expect(page.getByRole('img', { name: /^Rank 1:/ })).toHaveCount(4);
  await checkScreen(page, 'season-four-champions');
});
