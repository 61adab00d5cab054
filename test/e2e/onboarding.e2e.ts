import { expect } from '@playwright/test';
import { users } from '@wayfellow/server/db/schema/accounts';
import { bringToForeground, test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import {
  enterBirthDate,
  enterSignInCode,
  requestSignInCode,
  signInThroughApp,
  signUpThroughApp,
} from '../support/onboardingSteps';
import { createGroup } from '../support/testGroups';
import type { TestServer } from '../support/testServer';
import { createUser, signIn } from '../support/testUsers';

test('acceptance 1: a birth date 17 years ago blocks the account', async ({ server, openApp }) => {
  const page = await openApp();
  await signInThroughApp(page, server, 'teen@example.com');

  await enterBirthDate(page, '4', '3', '2009');
  await page.getByRole('button', { name: "Yes, I'm 17" }).click();

  await expect(page.getByText('this account is blocked')).toBeVisible();
  await expect(page.getByText('Write to support@example.com when you turn 18')).toBeVisible();
  await checkScreen(page, 'under-age');
  await page.goto('/');
  await expect(page.getByText('this account is blocked')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  const teen = await signIn(server, 'teen@example.com');
  expect((await teen.request('GET', '/me')).body).toMatchObject({
    status: 'blocked',
    birthDate: null,
  });
});

test('acceptance 2: a new adult signs up and starts on an empty Home', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await expect(page.getByText('Walk together. Weigh in private.')).toBeVisible();
  await checkScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByLabel('E-mail address').fill(' Ana@Example.com ');
  await checkScreen(page, 'sign-in-email');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('code to ana@example.com')).toBeVisible();
  await enterSignInCode(page, server.mailbox.getLatestCode('ana@example.com'));

  await enterBirthDate(page, '17', '5', '1990');
  await expect(page.getByText('You entered 17 May 1990.')).toBeVisible();
  await checkScreen(page, 'age-confirmation');
  await page.getByRole('button', { name: "Yes, I'm 35" }).click();

  await expect(page.getByText('This is not medical advice')).toBeVisible();
  await checkScreen(page, 'disclaimer');
  await page.getByRole('button', { name: 'Accept and continue' }).click();

  await page.getByLabel('Your name').fill('Ana');
  await checkScreen(page, 'display-name');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Steps and distance only')).toBeVisible();
  await checkScreen(page, 'health-permission');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Good afternoon, Ana')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a group' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your groups' })).toBeHidden();
  await checkScreen(page, 'groups-empty');
});

test('a wrong sign-in code is rejected, and a new one can be sent', async ({ server, openApp }) => {
  const page = await openApp();
  await requestSignInCode(page, 'ana@example.com');

  await enterSignInCode(page, '0000 0000');
  await expect(page.getByRole('alert')).toContainText('code');
  await checkScreen(page, 'sign-in-code');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterSignInCode(page, server.mailbox.getLatestCode('ana@example.com'));

  await expect(page.getByText('When were you born?')).toBeVisible();
});

async function openAgeGate(server: TestServer, openApp: OpenApp) {
  const page = await openApp();
  await signInThroughApp(page, server, 'ana@example.com');
  return page;
}

test('a nonexistent birth date is named in the error', async ({ server, openApp }) => {
  const page = await openAgeGate(server, openApp);

  await enterBirthDate(page, '31', '2', '1990');
  await expect(page.getByText('There is no 31 February in 1990.')).toBeVisible();
  await checkScreen(page, 'age-gate');
});

test('a birth date in the future is rejected', async ({ server, openApp }) => {
  const page = await openAgeGate(server, openApp);

  await enterBirthDate(page, '3', '2', '2090');
  await expect(page.getByText('That date is in the future.')).toBeVisible();
});

test('cancelling a mistyped under-age birth date blocks nobody', async ({ server, openApp }) => {
  const page = await openAgeGate(server, openApp);

  await enterBirthDate(page, '3', '2', '2019');
  await expect(page.getByText('Are you 7?')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await enterBirthDate(page, '3', '2', '1990');
  await page.getByRole('button', { name: "Yes, I'm 36" }).click();

  await expect(page.getByText('This is not medical advice')).toBeVisible();
});

test('a blocked account returns to the age gate once it is reopened', async ({
  server,
  openApp,
}) => {
  const user = await signIn(server, 'ana@example.com');
  await user.request('POST', '/me/birth-date', { birthDate: '2019-05-17', timeZone: 'UTC' });
  const page = await openApp({ user });
  await expect(page.getByText('this account is blocked')).toBeVisible();

  await server.db.update(users).set({ status: 'active' });
  await bringToForeground(page);

  await expect(page.getByText('When were you born?')).toBeVisible();
});

test('signing out during sign-up returns to Welcome', async ({ server, openApp }) => {
  const page = await openAgeGate(server, openApp);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in with e-mail' })).toBeVisible();
});

test('a new phone offers health access again, and it can be skipped', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const page = await openApp();
  await signInThroughApp(page, server, ana.email);

  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText('Good afternoon, Ana')).toBeVisible();
});

test('an invite link survives a restart and sign-up', async ({ server, openApp }) => {
  const group = await createGroup(await createUser(server, 'Ana'));
  const page = await openApp({ path: new URL(group.inviteUrl!).pathname });
  await expect(page.getByText("You've been invited")).toBeVisible();
  await checkScreen(page, 'welcome-invited', { height: 667 });
  await page.reload();

  await signUpThroughApp(page, server, 'Ben');

  await expect(page.getByLabel('Invite code')).toHaveValue(group.inviteCode!);
  await page.getByRole('button', { name: 'Join group' }).click();
  await expect(page.getByRole('heading', { name: 'Lunch Walkers', exact: true })).toBeVisible();
});
