import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import { onTestFinished } from 'vitest';
import type { ClientServices } from '@/services/clientServices';
import { createWalkRecords } from '../../../../dev/walkRecords';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import type { TestPhone } from '../../../../test/support/testPhone';
import type { TestServer } from '../../../../test/support/testServer';
import { openTestAccount } from '../../__tests__/openTestAccount';
import { createClient } from '../../createClient';

/** `start` is a UTC time in March 2026, such as `04T08:03`. */
export function buildWalk(start: string, steps: number, source = 'Phone'): HealthRecord[] {
  const startMs = Date.parse(`2026-03-${start}:17Z`);
  return createWalkRecords(source, { start: startMs, end: startMs + 58 * MINUTE_MS }, steps);
}

/** A band's steps since midnight UTC. `end` is written like the `start` of `buildWalk`. */
export function buildDayTotal(end: string, steps: number): HealthRecord[] {
  const endMs = Date.parse(`2026-03-${end}Z`);
  const start = endMs - (endMs % DAY_MS);
  return [{ kind: 'steps', source: 'Band', start, end: endMs, value: steps, manual: false }];
}

export async function setUpSync(server: TestServer, timeZone?: string) {
  const { phone, account, group } = await openTestAccount(server, timeZone);
  return {
    phone,
    account,
    group,
    async syncRecords(...records: HealthRecord[][]) {
      phone.setHealthRecords(records.flat());
      await account.healthSync.sync();
    },
    getReceipt: (date = '2026-03-04') =>
      account.api.call(scoreRoutes.getReceipt, { params: { id: group.id, date } }),
    listProgressDays: async () =>
      (await account.api.call(scoreRoutes.getProgress, { params: group })).days,
  };
}

/** Signs in on a new installation that has the same simulated hardware, except for `overrides`. */
export async function openSecondPhone(phone: TestPhone, overrides: Partial<ClientServices> = {}) {
  const client = createClient({
    ...phone.services,
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    ...overrides,
  });
  await phone.signIn(client);
  const account = client.store.getState().account!;
  onTestFinished(account.stop);
  await account.healthSync.requestAccess();
  return account;
}
