import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { MAX_SOCKET_FRAME_BYTES, MAX_SOCKETS_PER_MEMBER } from '@wayfellow/core/limits';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { waitUntil } from '../../../../../test/support/waitUntil';

test('a malformed frame gets an error and the socket stays usable', async ({ ana, group }) => {
  const { socket, waitForEvent, sendJoin } = await openTestSocket(ana);
  const payloads = ['{', 'null', '{"type":"join","groupId":"1"}', Buffer.from([0xff, 0])];

  for (const payload of payloads) socket.send(payload);
  sendJoin(group.id);

  expect(await waitForEvent('error', payloads.length)).toMatchObject({ code: 'invalid' });
  expect(await waitForEvent('joined')).toEqual({ groupId: group.id });
});

test('an oversized frame closes the socket with 1009', async ({ ana }) => {
  const { socket, closeCode } = await openTestSocket(ana);

  socket.send('x'.repeat(MAX_SOCKET_FRAME_BYTES + 1));

  expect(await closeCode).toBe(1009);
});

test('a flood of frames closes the socket with 1008', async ({ ana }) => {
  const { socket, closeCode } = await openTestSocket(ana);

  for (let index = 0; index < 300; index += 1) socket.send('{}');

  expect(await closeCode).toBe(1008);
});

test('a socket that stops reading is dropped instead of buffered', async ({ server, ana }) => {
  const { sockets } = server.context;
  const { socket } = await openTestSocket(ana);
  const [connection] = sockets.getUserConnections(ana.id);
  socket.pause();

  const data = { code: 'filler', message: 'x'.repeat(100_000) };
  for (let index = 0; index < 500; index += 1) sockets.sendToUser(ana.id, { type: 'error', data });

  expect(connection!.isOpen).toBe(false);
  socket.terminate();
});

test('a socket that does not answer a ping is dropped at the next one', async ({ server, ana }) => {
  const { socket } = await openTestSocket(ana);
  const [connection] = server.context.sockets.getUserConnections(ana.id);
  socket.pause();

  connection!.sendPing();
  expect(connection!.isOpen).toBe(true);
  connection!.sendPing();
  expect(connection!.isOpen).toBe(false);
  socket.terminate();
});

test("an open socket does not retain its handshake's request", async ({ server, ana, group }) => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const requests: WeakRef<object>[] = [];
  server.app.server.on('upgrade', (request) => requests.push(new WeakRef(request)));

  await openTestSocket(ana, group.id);
  await waitUntil('the request is collected', () => {
    collectGarbage();
    return requests[0]!.deref() === undefined;
  });

  expect(server.context.sockets.hasRoom(group.id)).toBe(true);
});

test("a socket above the member's limit closes their oldest with 1008", async ({ server, ana }) => {
  const oldestSocket = await openTestSocket(ana);

  await Promise.all(Array.from({ length: MAX_SOCKETS_PER_MEMBER }, () => openTestSocket(ana)));

  expect(await oldestSocket.closeCode).toBe(1008);
  expect(server.context.sockets.getUserConnections(ana.id)).toHaveLength(MAX_SOCKETS_PER_MEMBER);
});
