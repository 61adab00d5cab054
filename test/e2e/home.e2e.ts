import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createUser } from '../support/testUsers';

test('Home has four tabs and opens on Groups', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana') });

  await expect(page.getByRole('tab')).toContainText(['Groups', 'Challenges', 'Season', 'Profile']);
  await expect(page.getByRole('tab', { selected: true })).toContainText('Groups');
  await checkScreen(page, 'home');
});

test('an unknown link leads back to Home', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/no-such-screen' });
  await expect(page.getByText('This path ends here')).toBeVisible();
  await checkScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Go home' }).click();

  await expect(page.getByRole('tab', { selected: true })).toContainText('Groups');
});
