import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import { expect, onTestFinished, test } from 'vitest';
import { createWalkRecords } from '../../../../dev/walkRecords';
import {
  GROUP_ID,
  readFixture,
  startServerOnVersion1,
} from '../../../../test/formats/restoreVersion1';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createTestPhone } from '../../../../test/support/testPhone';
import { openNodeSocket } from '../../../../test/support/testSocket';
import { createClient } from '../../createClient';

/** The walk that the version 1 database holds for today. */
const SYNCED_WALK = createWalkRecords(
  'Phone',
  { start: Date.parse('2026-04-08T11:00:01.323Z'), end: Date.parse('2026-04-08T12:02:01.323Z') },
  6200,
);
const NEW_WALK = createWalkRecords(
  'Phone',
  { start: Date.parse('2026-04-08T13:07Z'), end: Date.parse('2026-04-08T13:19Z') },
  1000,
);

async function restoreVersion1Account(healthRecords: HealthRecord[]) {
  const server = await startServerOnVersion1();
  onTestFinished(server.stop);
  const phone = await createTestPhone({ ...server, openSocket: openNodeSocket }, 'Sam');
  phone.setHealthRecords(healthRecords);
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(JSON.parse(readFixture('phoneStore.json')))) {
    // The queue's live session would add its own steps.
    if (!key.endsWith('.writeQueue')) await storage.setItem(key, JSON.stringify(value));
  }
  const client = createClient({ ...phone.services, storage, secrets: storage });
  await client.restore();
  const account = client.store.getState().account!;
  onTestFinished(account.stop);
  return account;
}

test.each([
  { name: 'an empty store', records: [], steps: 6200 },
  { name: 'the same walk', records: SYNCED_WALK, steps: 6200 },
  { name: 'the same walk and a new one', records: [...SYNCED_WALK, ...NEW_WALK], steps: 7200 },
  { name: 'only a new walk', records: NEW_WALK, steps: 7200 },
])('a version 1 session that syncs $name has $steps steps', async ({ records, steps }) => {
  const { healthSync, api } = await restoreVersion1Account(records);

  await healthSync.sync();

  expect(healthSync.store.getState()).toMatchObject({ status: 'idle', access: 'granted' });
  expect(await api.call(scoreRoutes.getChallenges, { params: { id: GROUP_ID } })).toMatchObject({
    steps,
  });
});
