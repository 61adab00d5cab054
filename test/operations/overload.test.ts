import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

test('requests beyond the queue limit get 503 at once, and queued ones still succeed', async () => {
  const server = await startTestServer({ settings: { MAX_QUEUED_QUERIES: '10' } });
  onTestFinished(server.stop);
  const ana = await createUser(server, 'Ana');
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table blocks');
  const earlierResponses = Array.from({ length: 40 }, () => ana.request('GET', '/blocks'));
  await waitUntil('the queue is full', () => server.db.$client.waitingCount >= 10);

  const rejection = await ana.request('GET', '/me');
  await blocker.end();

  expect([rejection.status, rejection.headers.get('retry-after')]).toEqual([503, '2']);
  const admittedStatuses = (await Promise.all(earlierResponses))
    .map(({ status }) => status)
    .filter((status) => status !== 503);
  expect(admittedStatuses.length).toBeGreaterThanOrEqual(10);
  expect(new Set(admittedStatuses)).toEqual(new Set([200]));
});
