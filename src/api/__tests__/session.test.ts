import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { openTestAccount } from '@/client/__tests__/openTestAccount';
import { test } from '../../../test/support/serverTest';
import { dropResponse, respondWithError } from '../../../test/support/testPhone';

test('ten calls with an expired token share one refresh', async ({ server }) => {
  const { phone, account } = await openTestAccount(server);
  await server.setTime(server.clock.now() + 2 * HOUR_MS);

  await Promise.all(Array.from({ length: 10 }, () => account.api.call(accountRoutes.getMe)));

  expect(phone.countRequests('/auth/refresh')).toBe(1);
});

test('a rejected refresh signs the member out', async ({ server }) => {
  const { phone, account } = await openTestAccount(server);
  await server.setTime(server.clock.now() + 91 * DAY_MS);

  await expect(account.profile.reload()).rejects.toMatchObject({ status: 401 });

  expect(await phone.launchApp()).toBeNull();
});

test('a refresh whose response is lost signs nobody out', async ({ server }) => {
  const { phone, account } = await openTestAccount(server);
  await server.setTime(server.clock.now() + 2 * HOUR_MS);
  phone.setInterceptor(dropResponse);
  await expect(account.profile.reload()).rejects.toMatchObject({ code: 'network' });

  phone.setInterceptor(undefined);

  expect(await account.api.call(accountRoutes.getMe)).toMatchObject({ displayName: 'Ana' });
});

test('a token that has expired is not sent', async ({ server }) => {
  const { phone, account } = await openTestAccount(server);
  await server.setTime(server.clock.now() + 2 * HOUR_MS);
  phone.requests.length = 0;

  await account.api.call(accountRoutes.getMe);

  expect(phone.requests.map(({ url }) => url)).toEqual(['/auth/refresh', '/me']);
});

test('a 401 before the expected expiry refreshes the token', async ({ server }) => {
  const { phone, account } = await openTestAccount(server);
  phone.interceptOnce('/me', respondWithError(401, 'unauthorized'));
  phone.requests.length = 0;

  await account.api.call(accountRoutes.getMe);

  expect(phone.requests.map(({ url }) => url)).toEqual(['/me', '/auth/refresh', '/me']);
});
