import { expect, type Page } from '@playwright/test';
import type { TestServer } from './testServer';

export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
}

export async function enterSignInCode(page: Page, code: string) {
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signInThroughApp(page: Page, server: TestServer, email: string) {
  await requestSignInCode(page, email);
  await enterSignInCode(page, server.mailbox.getLatestCode(email));
}

export async function enterBirthDate(page: Page, day: string, month: string, year: string) {
  await page.getByLabel('Day').fill(day);
  await page.getByLabel('Month').fill(month);
  await page.getByLabel('Year').fill(year);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** From Welcome to Home, as a new adult. */
export async function signUpThroughApp(page: Page, server: TestServer, displayName: string) {
  await signInThroughApp(page, server, `${displayName.toLowerCase()}@example.com`);
  await enterBirthDate(page, '17', '5', '1990');
  await page.getByRole('button', { name: "Yes, I'm 35" }).click();
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Let every walk count')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
}
