import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { activityEvidence } from '@wayfellow/server/modules/evidence/tables';
import { AxiosError, type AxiosResponse } from 'axios';
import { createGroup } from '../../../../test/support/testGroups';
import { TEST_START, type TestServer } from '../../../../test/support/testServer';
import { createUser } from '../../../../test/support/testUsers';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createQueuePhone } from './queuePhone';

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
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const phone = createQueuePhone(server);
  await phone.signIn(ana.email);
  const getWrites = () => phone.account.queue.store.getState().writes;
  return {
    ana,
    phone,
    getWrites,
    enqueueWalk: (...walk: Parameters<typeof buildWalk>) =>
      phone.account.queue.enqueue('liveSession', buildWalk(...walk)),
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
