import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { HOUR_MS } from '@wayfellow/core/dates';
import { setDeviceState, test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createSeason } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

test("a new owner's checklist shows what is done and leads to the rest", async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana, [await createUser(server, 'Ben')]);
  await createSeason(ana, group.id, { type: 'championship' });
  const page = await openApp({ user: ana });
  await expect(page.getByText('A friend has joined')).toBeVisible();
  await expect(page.getByText('A season is set')).toBeVisible();
  await checkScreen(page, 'owner-checklist', { height: 1300 });

  await page.getByRole('button', { name: 'Pick a trail' }).first().click();

  await expect(page).toHaveURL(`/group/${group.id}/trail`);
});

test('a hidden checklist stays hidden after a restart', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana });
  await page.getByRole('button', { name: 'Hide this checklist' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Invite friends' })).toBeVisible();
  await expect(page.getByText('Get started')).toBeHidden();
});

async function openExpiringInvite(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana, [await createUser(server, 'Ben')]);
  await server.setTime(Date.parse(group.inviteExpiresAt!) - 31 * HOUR_MS);
  const page = await openApp({ user: ana });
  const warning = page.getByText(/The invite to Lunch Walkers stops working on .*18 Mar/);
  await expect(warning).toBeVisible();
  return { ana, group, page, warning };
}

test('the owner is warned before the invite expires, and extends it', async ({
  server,
  openApp,
}) => {
  const { ana, group, page, warning } = await openExpiringInvite(server, openApp);
  await checkScreen(page, 'invite-expiring', { height: 1400 });

  await page.getByRole('button', { name: 'Extend invite' }).click();

  await expect(warning).toBeHidden();
  expect((await ana.call(groupRoutes.listGroups)).groups).toMatchObject([
    { inviteCode: group.inviteCode, inviteExpiresAt: expect.stringContaining('2026-03-31') },
  ]);
});

test('extending an invite offline says that it needs a connection', async ({ server, openApp }) => {
  const { page, warning } = await openExpiringInvite(server, openApp);
  await setDeviceState(page, 'airplaneMode', true);

  await page.getByRole('button', { name: 'Extend invite' }).click();

  await expect(page.getByRole('status').filter({ hasText: 'connection' })).toBeVisible();
  await expect(warning).toBeVisible();
});
