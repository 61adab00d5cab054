import type { Page } from '@playwright/test';
import { MODERATOR_EMAIL, type TestServer } from './testServer';

/** Fills the address form, then the code form with the code that was e-mailed. */
export async function enterEmailedCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  await page.getByLabel('Eight-digit code').fill(server.mailbox.getLatestCode(email));
}

export async function signInToConsole(page: Page, server: TestServer) {
  await enterEmailedCode(page, server, MODERATOR_EMAIL);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Escalated reports' }).waitFor();
}
