import { expect } from '@playwright/test';
import { bringToForeground, setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroupOfThree } from '../support/groupSteps';
import { createEstablishedGroup, LONG_NAME, sendCheer } from '../support/testMotivation';

test("a cheer arrives live on the friend's Groups tab", async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'camino_frances');
  const anaPage = await openApp({ user: ana });
  const benPage = await openApp({ user: ben, path: `/group/${group.id}?tab=leaderboard` });
  await expect(anaPage.getByRole('heading', { name: 'Together' })).toBeVisible();

  await benPage.getByRole('button', { name: 'Cheer Ana' }).click();

  await expect(benPage.getByRole('button', { name: 'You cheered Ana today' })).toBeVisible();
  await expect(anaPage.getByText('In Lunch Walkers ·')).toBeVisible();
  await checkScreen(anaPage, 'cheer-received');
  await checkScreen(benPage, 'cheer-sent');
});

test('a cheer stays on the Groups tab until it is dismissed', async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'camino_frances');
  await sendCheer(ben, group, ana);
  const page = await openApp({ user: ana });
  await expect(page.getByText('In Lunch Walkers ·')).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss cheers' }).click();

  await expect(page.getByText('In Lunch Walkers ·')).toBeHidden();
});

test('many cheers share one card that expands', async ({ server, openApp }) => {
  const { ana, others, group } = await createEstablishedGroup(server, 'camino_frances', 6);
  for (const sender of others) await sendCheer(sender, group, ana);
  const page = await openApp({ user: ana });
  await expect(page.getByText('and 2 others cheered you on')).toBeVisible();

  await page.getByRole('button', { name: 'See who cheered' }).click();

  await expect(page.getByText(`${LONG_NAME} cheered you on`)).toBeVisible();
  await checkScreen(page, 'cheers-many', { height: 1000 });
});

test('a friend can be cheered again after midnight', async ({ server, openApp }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'camino_frances');
  await sendCheer(ben, group, ana);
  await server.setTime('2026-03-24T23:50:00Z');
  const page = await openApp({ user: ben, path: `/group/${group.id}?tab=leaderboard` });
  await expect(page.getByRole('button', { name: 'You cheered Ana today' })).toBeVisible();

  await setBrowserTime(server, [page], '2026-03-25T00:01:00Z');
  await bringToForeground(page);

  await expect(page.getByRole('button', { name: 'Cheer Ana' })).toBeVisible();
});

test('offline, a cheer says that it needs a connection and stays unsent', async ({
  server,
  openApp,
}) => {
  const { ben, group } = await createEstablishedGroup(server, 'camino_frances');
  const page = await openApp({ user: ben, path: `/group/${group.id}/most-improved` });
  const cheerButton = page.getByRole('button', { name: 'Cheer Ana' });
  await expect(cheerButton).toBeVisible();
  await setDeviceState(page, 'airplaneMode', true);

  await cheerButton.click();

  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(cheerButton).toBeVisible();
});

test('no cheer is offered for a blocked member', async ({ server, openApp }) => {
  const { ana, ben, group } = await createGroupOfThree(server);
  await ben.request('PUT', `/blocks/${ana.id}`);

  const page = await openApp({ user: ben, path: `/group/${group.id}?tab=leaderboard` });

  await expect(page.getByRole('button', { name: /^Cheer / })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Cheer Ana' })).toBeHidden();
  await checkScreen(page, 'cheer-blocked');
});
