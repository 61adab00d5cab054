import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { listMessages, sendChat, sendReaction } from '../../../../../test/support/testMessages';
import { startTestServer } from '../../../../../test/support/testServer';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { connectEventBus } from '../../../realtime/eventBus';
import { sendHeartbeats } from '../heartbeat';

test("messages reach another server's socket in order", async ({ server, ana, ben, group }) => {
  // Posts the due highlights, which the other server would post concurrently as it starts.
  await server.setTime(server.clock.now());
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  try {
    const socket = await openTestSocket(ben, group.id, otherServer.url);

    for (let index = 0; index < 20; index += 1) await sendChat(ana, group.id, String(index));

    await socket.waitForEvent('message.new', 20);
    const { messages } = await listMessages(ben, group.id, { limit: 20 });
    expect(socket.getEvents('message.new')).toEqual(messages.reverse());
  } finally {
    await otherServer.stop();
  }
});

test("a heartbeat carries each room's latest changedAt", async ({ server, ana, group }) => {
  const { changedAt } = await sendReaction(ana, (await sendChat(ana, group.id, 'Hi')).id, '👍');
  const socket = await openTestSocket(ana, group.id);

  await sendHeartbeats(server.context);

  expect(await socket.waitForEvent('heartbeat')).toEqual({
    rooms: [{ groupId: group.id, changedAt }],
  });
});

test('a burst of leaderboard.changed is merged', async ({ server, ana, group }) => {
  const { events } = server.context;
  const socket = await openTestSocket(ana, group.id);

  // PostgreSQL itself merges identical payloads, so each one differs.
  for (let index = 0; index < 100; index += 1) {
    const data = { groupId: group.id, index };
    events.publish('leaderboard.changed', data);
  }
  events.publish('feed.changed', { groupId: group.id });

  await socket.waitForEvent('feed.changed');
  await socket.waitForEvent('leaderboard.changed');
  expect(socket.getEvents('leaderboard.changed').length).toBeLessThan(10);
});

test('after the LISTEN connection drops, clients resync and events resume', async ({
  server,
  ana,
  group,
}) => {
  const socket = await openTestSocket(ana, group.id);

  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen wayfellow_events'`);
  await socket.waitForEvent('resync');
  await sendChat(ana, group.id, 'Back');

  expect(await socket.waitForEvent('message.new')).toMatchObject({ body: 'Back' });
});

test('closing the bus sends its pending events, in one statement', async ({ server }) => {
  const receivedIds: string[] = [];
  server.context.events.subscribe('group.changed', ({ groupId }) => void receivedIds.push(groupId));
  const bus = await connectEventBus(server.db.$client, server.app.log);
  const querySpy = vi.spyOn(server.db.$client, 'query');
  const groupIds = Array.from({ length: 500 }, () => randomUUID());

  for (const groupId of groupIds) bus.publish('group.changed', { groupId });
  await bus.close();

  const statements = querySpy.mock.calls.map(([query]) => JSON.stringify(query));
  expect(statements.filter((statement) => statement.includes('publish_events'))).toHaveLength(1);
  await waitUntil('every event has arrived', () => receivedIds.length === groupIds.length);
  expect(receivedIds).toEqual(groupIds);
});
