import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { setDeviceState, test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { typeAndSend } from '../support/feedPage';
import { createGroup } from '../support/testGroups';
import { LONG_NAME } from '../support/testMotivation';
import { createSeason } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

/** Ana's feed after five friends have joined. */
async function openFeed(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  for (const name of ['Ben', 'Cleo', LONG_NAME, 'Dev', 'Eli'])
    await (
      await createUser(server, name)
    ).call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
  await server.setTime(server.clock.now());
  return openApp({ user: ana, path: `/group/${group.id}` });
}

test("a day's highlights collapse after the third", async ({ server, openApp }) => {
  const page = await openFeed(server, openApp);
  await page.getByText('Ben joined the group').waitFor();
  await checkScreen(page, 'highlights-collapsed');

  await page.getByRole('button', { name: '2 more highlights' }).click();

  await expect(page.getByText('Eli joined the group')).toBeVisible();
});

test("a championship's start is not collapsed behind members' highlights", async ({
  server,
  openApp,
}) => {
  const [ana, ...friends] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli'].map((name) => createUser(server, name)),
  );
  const group = await createGroup(ana, friends);
  await createSeason(ana, group.id, { type: 'championship', name: 'Spring Stride' });
  await server.setTime(server.clock.now());

  const page = await openApp({ user: ana, path: `/group/${group.id}` });

  await expect(page.getByRole('log').getByText('Spring Stride')).toBeVisible();
  await expect(page.getByRole('button', { name: '2 more highlights' })).toBeVisible();
});

test('highlights stay after an offline restart', async ({ server, openApp }) => {
  const page = await openFeed(server, openApp);
  // The feed and the group are in separate caches, which are saved in either order.
  await page.waitForFunction(() =>
    ['"joined"', '"memberCount"'].every((text) =>
      Object.values(sessionStorage).join().includes(text),
    ),
  );
  await setDeviceState(page, 'airplaneMode', true);

  await page.reload();

  await expect(page.getByText('Ben joined the group')).toBeVisible();
});

test('a highlight takes a reaction', async ({ server, openApp }) => {
  const page = await openFeed(server, openApp);

  await page.getByRole('button', { name: 'Ben joined the group' }).click();
  await page.getByRole('checkbox', { name: 'React with 👏' }).click();

  await expect(page.getByRole('button', { name: 'Reactions: 👏 1', exact: true })).toBeVisible();
});

test('a highlight takes a reply', async ({ server, openApp }) => {
  const page = await openFeed(server, openApp);
  await page.getByRole('button', { name: 'Cleo joined the group' }).click();

  await page.getByRole('button', { name: 'Reply' }).click();
  await typeAndSend(page, 'Welcome!');

  await expect(page.getByRole('log').getByText('Cleo joined the group')).toHaveCount(2);
  await checkScreen(page, 'highlights-reply');
});
