import { expect, type Page } from '@playwright/test';
import { createGroup } from './testGroups';
import { createImage } from './testImages';
import type { TestServer } from './testServer';
import { createUser } from './testUsers';

export const LONG_NAME = 'Maximiliana Featherstonehaughs';

export async function createGroupOfThree(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben, await createUser(server, LONG_NAME)]);
  return { ana, ben, group };
}

export async function addPicture(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a picture' }).click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'park.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeVisible();
}

export function clickInSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}
