import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { openTestAccount } from '@/client/__tests__/openTestAccount';
import { test } from '../../../test/support/serverTest';
import { dropResponse } from '../../../test/support/testPhone';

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
