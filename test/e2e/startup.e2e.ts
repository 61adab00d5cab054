import { expect, type Page, type Route } from '@playwright/test';
import { test } from '../support/browserTest';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

/**
 * Holds every API request. The returned function waits until a request is held for each of
 * `resourceNames` (last path segments), then releases all held requests as one round trip.
 */
async function holdRequests(page: Page, serverUrl: string) {
  const heldRoutes: Route[] = [];
  await page.route(`${serverUrl}/**`, (route) => void heldRoutes.push(route));
  const listHeldResourceNames = () =>
    heldRoutes.map((route) => new URL(route.request().url()).pathname.split('/').at(-1));

  return async (resourceNames: string[]) => {
    await expect.poll(listHeldResourceNames).toEqual(expect.arrayContaining(resourceNames));
    await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
  };
}

test('with an empty cache, the Groups tab is complete after one round trip', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  await submitWalk(ana, { steps: 6200 });
  await sendChat(ben, group.id, 'Morning!');
  const page = await openApp({ user: ana, path: 'about:blank' });
  const releaseRequests = await holdRequests(page, server.url);
  await page.goto('/');

  await releaseRequests(['home']);

  await expect(page.getByRole('button', { name: '6,200 of 6,000 steps' })).toBeVisible();
  await expect(page.getByRole('img', { name: '1 unread message' })).toBeVisible();
  await expect(page.getByText('1st of 2, 5 days left')).toBeVisible();
  await expect(page.getByText('Ben: Morning!')).toBeVisible();
  await expect(page.getByText('Last updated')).toBeHidden();
});
