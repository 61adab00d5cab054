import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { openTestAccount } from './openTestAccount';

test('a reload that returns an equal user keeps the same object', async ({ server }) => {
  const { profile } = (await openTestAccount(server)).account;
  await profile.reload();
  const user = profile.store.getState();

  await profile.reload();

  expect(profile.store.getState()).toBe(user);
});
