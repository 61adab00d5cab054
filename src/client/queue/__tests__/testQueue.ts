import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { activityEvidence } from '@wayfellow/server/db/schema/evidence';
import { AxiosError, type AxiosResponse } from 'axios';
import { onTestFinished } from 'vitest';
import { createGroup } from '../../../../test/support/testGroups';
import { createTestPhone } from '../../../../test/support/testPhone';
import { TEST_START, type TestServer } from '../../../../test/support/testServer';
import { openNodeSocket } from '../../../../test/support/testSocket';
import { waitUntil } from '../../../../test/support/waitUntil';

/** A one-minute walk, told apart from others by its `steps`. */
export function buildWalk(steps: number, sessionId: string = randomUUID()) {
  const start = Date.parse(TEST_START) - HOUR_MS + steps * MINUTE_MS;
  const bounds = { start, end: start + MINUTE_MS };
  return { sessionId, startedAt: start, bounds, minutes: [{ ...bounds, steps, distanceM: 0 }] };
}

export function rejectWith(status: number, data: unknown, headers = {}) {
  const response = { status, data, headers } as AxiosResponse;
  return () => Promise.reject(new AxiosError('Failed', undefined, undefined, undefined, response));
}

export const ERROR_BODY = { error: { code: 'unavailable', message: 'Try again soon.' } };

export async function setUpQueue(server: TestServer) {
  const phone = await createTestPhone({ ...server, openSocket: openNodeSocket }, 'Ana');
  await createGroup(phone);
  let client = await phone.launchClient();
  const getAccount = () => client.store.getState().account!;
  const getWrites = () => getAccount().queue.store.getState().writes;
  onTestFinished(() => getAccount()?.stop());
  return {
    phone,
    getAccount,
    signIn: (email?: string) => phone.signIn(client, email),
    signOut: () => client.signOut(),
    async restartApp() {
      getAccount().stop();
      client = await phone.launchClient();
    },
    getWrites,
    enqueueWalk: (...walk: Parameters<typeof buildWalk>) =>
      getAccount().queue.enqueue('liveSession', buildWalk(...walk)),
    /** Waits until no write is pending, and lists the server's records in order of arrival. */
    async listDeliveredSteps() {
      await waitUntil('no write is pending', () => getWrites().every(({ failure }) => failure));
      const rows = await server.db
        .select()
        .from(activityEvidence)
        .orderBy(activityEvidence.sequence);
      return rows.map(({ steps }) => steps);
    },
  };
}
