import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createGroup } from './testGroups';
import type { TestServer } from './testServer';
import { createUser } from './testUsers';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="560">
  <rect width="900" height="560" fill="#F8D9A8"/><circle cx="640" cy="190" r="80" fill="#F59E4B"/>
  <path d="M0 360Q220 200 460 350T900 300V560H0Z" fill="#7FA37A"/>
  <path d="M0 470Q300 350 560 450T900 430V560H0Z" fill="#4D7A5A"/></svg>`;

export async function createChatGroup(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  return { ana, ben, group, path: `/group/${group.id}` };
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** A message that the server has stored; a pending one is not a button. */
export function getSentMessage(page: Page, body: string) {
  return page
    .getByRole('log')
    .getByRole('button')
    .filter({ has: page.getByText(body, { exact: true }) });
}

export async function typeAndSend(page: Page, body: string) {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('log').getByText(body).waitFor();
}

/** Leaves the sheet open with `body` and a photo. */
export async function composePhotoPost(page: Page, body: string) {
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByLabel('Your post').fill(body);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const buffer = await sharp(Buffer.from(LANDSCAPE_SVG)).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'hills.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();
}
