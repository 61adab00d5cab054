import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createChatGroup } from '../support/feedPage';
import { enterEmailedCode } from '../support/sitePages';
import { listBodies, sendChat } from '../support/testMessages';

test('the public pages link to each other', async ({ server, openApp }) => {
  const page = await openApp({ path: server.url });
  await checkScreen(page, 'site-home');

  for (const [screenName, name] of Object.entries({
    privacy: 'Privacy',
    rules: 'Community rules',
    contact: 'Contact',
  })) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await checkScreen(page, `site-${screenName}`);
  }
});

test('an account is deleted from the public page by e-mailed code', async ({ server, openApp }) => {
  const { ana, ben, group } = await createChatGroup(server);
  await sendChat(ana, group.id, 'See you at noon');
  const page = await openApp({ path: `${server.url}/delete-account` });
  await checkScreen(page, 'site-delete');
  await enterEmailedCode(page, server, ana.email);
  await page.getByLabel('Also erase what I wrote').check();
  await page.getByLabel('Eight-digit code').fill('1234');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter the eight digits from the e-mail.');
  await checkScreen(page, 'site-delete-confirm');

  await page.getByLabel('Eight-digit code').fill(server.mailbox.getLatestCode(ana.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('status')).toContainText(`no account for ${ana.email}`);
  await checkScreen(page, 'site-delete-done');
  expect((await ana.request('GET', '/me')).status).toBe(401);
  expect(await listBodies(ben, group.id)).not.toContain('See you at noon');
});

test('an unknown address leads back to the start', async ({ server, openApp }) => {
  const page = await openApp({ path: `${server.url}/no/such/page` });
  await checkScreen(page, 'site-not-found');

  await page.getByRole('link', { name: 'Go to the start' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toContainText('Walk together');
});
