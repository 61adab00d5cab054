import { SOCKET_CLOSE_UNAUTHORIZED } from '@wayfellow/core/contracts/socket';
import { HOUR_MS } from '@wayfellow/core/dates';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { sendChat } from '../../../../../test/support/testMessages';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { createUser, signIn } from '../../../../../test/support/testUsers';
import { memberships, users } from '../../../db/schema';
import { sendHeartbeats } from '../heartbeat';

test('a handshake with a revoked token gets 401', async ({ ana }) => {
  await ana.request('DELETE', '/auth/session');

  await expect(openTestSocket(ana)).rejects.toThrow('401');
});

test("a non-member's join gets an error", async ({ server, group }) => {
  const socket = await openTestSocket(await createUser(server, 'Stranger'));

  socket.sendJoin(group.id);

  expect(await socket.waitForEvent('error')).toMatchObject({
    code: 'not_found',
    groupId: group.id,
  });
  expect(server.context.sockets.hasRoom(group.id)).toBe(false);
});

test('a removed member is told and loses the room', async ({ server, ana, ben, group }) => {
  const socket = await openTestSocket(ben, group.id);

  await ana.request('DELETE', `/groups/${group.id}/members/${ben.id}`);

  expect(await socket.waitForEvent('membership.ended')).toEqual({ groupId: group.id });
  expect(server.context.sockets.hasRoom(group.id)).toBe(false);
});

test('members are told when the group is deleted', async ({ ana, ben, group }) => {
  const socket = await openTestSocket(ben, group.id);

  await ana.request('DELETE', `/groups/${group.id}`);

  expect(await socket.waitForEvent('membership.ended')).toEqual({ groupId: group.id });
});

test('removed and suspended members get no message even if the event was lost', async ({
  server,
  ana,
  ben,
  cleo,
  group,
}) => {
  const anaSocket = await openTestSocket(ana, group.id);
  const staleSockets = [await openTestSocket(ben, group.id), await openTestSocket(cleo, group.id)];
  await server.db
    .update(memberships)
    .set({ status: 'removed' })
    .where(eq(memberships.userId, ben.id));
  await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, cleo.id));

  await sendChat(ana, group.id, 'Members only');

  await anaSocket.waitForEvent('message.new');
  for (const socket of staleSockets) {
    await socket.drainFrames();
    expect(socket.getEvents('message.new')).toEqual([]);
  }
});

test('a heartbeat takes away a room whose removal event was lost', async ({
  server,
  ben,
  group,
}) => {
  const socket = await openTestSocket(ben, group.id);
  await server.db.delete(memberships).where(eq(memberships.userId, ben.id));

  await sendHeartbeats(server.context);

  expect(await socket.waitForEvent('heartbeat')).toEqual({ rooms: [] });
  expect(socket.getEvents('membership.ended')).toEqual([{ groupId: group.id }]);
});

test('an idle socket closes when its token expires', async ({ server, ana }) => {
  const socket = await openTestSocket(ana);

  await server.setTime(server.clock.now() + HOUR_MS);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test('a socket with an expired token gets no message before the scheduled task', async ({
  server,
  ana,
  ben,
  group,
}) => {
  const socket = await openTestSocket(ben, group.id);
  server.clock.setTime(server.clock.now() + HOUR_MS);

  await sendChat(ana, group.id, 'Too late');

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
  expect(socket.getEvents('message.new')).toEqual([]);
});

test("signing out closes that phone's socket and no other", async ({ server, ana }) => {
  const socket = await openTestSocket(ana);
  const otherPhone = await openTestSocket(await signIn(server, ana.email));

  await ana.request('DELETE', '/auth/session');

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
  await otherPhone.drainFrames();
  expect(otherPhone.socket.readyState).toBe(otherPhone.socket.OPEN);
});

test('deleting the account closes its socket', async ({ ana }) => {
  const socket = await openTestSocket(ana);

  await ana.request('DELETE', '/me');

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test('a suspension closes the socket', async ({ server, ana }) => {
  const socket = await openTestSocket(ana);

  await server.db.update(users).set({ status: 'suspended' });
  server.context.events.publish('account.changed', { userId: ana.id });

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});
