import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeServer } from '../../../test/fake/fakeServer';
import { createTestPhone } from '../../../test/support/testPhone';
import { createClient } from '../createClient';

async function loadAccount() {
  const phone = await createTestPhone(createFakeServer(), 'Ana');
  phone.setForeground(true);
  phone.requests.length = 0;
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = createClient(phone.services);
  await client.load();
  const account = client.store.getState().account!;
  onTestFinished(account.stop);
  return { phone, account };
}

test('a loaded account sends no request before it starts', async () => {
  const { phone } = await loadAccount();

  await vi.advanceTimersByTimeAsync(0);

  expect(phone.requests).toEqual([]);
});

test('a second start does nothing', async () => {
  const { phone, account } = await loadAccount();

  account.start();
  account.start();
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.countRequests('/evidence/days')).toBe(1);
});

test('a stopped account does not start', async () => {
  const { phone, account } = await loadAccount();
  account.stop();

  account.start();
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.requests).toEqual([]);
});
