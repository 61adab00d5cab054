import { HEARTBEAT_INTERVAL_MS } from '@wayfellow/core/contracts/socket';
import { MINUTE_MS, SECOND_MS } from '@wayfellow/core/dates';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeServer } from '../../../test/fake/fakeServer';
import { createGroup } from '../../../test/support/testGroups';
import { createTestPhone } from '../../../test/support/testPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connectPhone() {
  const server = createFakeServer();
  const phone = await createTestPhone(server, 'Ana');
  const group = await createGroup(phone);
  const { socket, stop } = await phone.launchApp();
  onTestFinished(stop);
  const [onJoined, onResync] = [vi.fn(), vi.fn()];
  socket.subscribe('joined', onJoined);
  socket.subscribe('resync', onResync);
  socket.setRooms([group.id]);
  socket.connect();
  await vi.advanceTimersByTimeAsync(0);
  return { server, phone, group, socket, onJoined, onResync, sockets: server.emitter.sockets };
}

test('a dropped socket reconnects, rejoins and reports a resync', async () => {
  const { sockets, onJoined, onResync } = await connectPhone();

  sockets[0]!.close();
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(onJoined).toHaveBeenCalledTimes(2);
  expect(onResync).toHaveBeenCalledTimes(1);
});

test('a rejected handshake refreshes the token', async () => {
  const { server, sockets, onJoined } = await connectPhone();

  server.state.userIdByToken.clear();
  sockets[0]!.close();
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(onJoined).toHaveBeenCalledTimes(2);
});

test('a socket without heartbeats is replaced', async () => {
  const { sockets } = await connectPhone();

  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(2);
});

test('a socket with heartbeats is kept', async () => {
  const { sockets } = await connectPhone();

  for (let count = 0; count < 5; count += 1) {
    await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    sockets[0]!.receiveFrame({ type: 'heartbeat', data: { rooms: [] } });
  }

  expect(sockets).toHaveLength(1);
});

test('the client waits while offline and connects as soon as it is online', async () => {
  const { phone, sockets } = await connectPhone();

  phone.setOnline(false);
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(sockets).toHaveLength(1);
  phone.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test('nothing reconnects after disconnect', async () => {
  const { phone, socket, sockets } = await connectPhone();

  socket.disconnect();
  phone.setOnline(true);
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(sockets).toHaveLength(1);
});

test('a room is joined once per connection', async () => {
  const { group, socket, onJoined } = await connectPhone();

  socket.setRooms([group.id]);

  expect(onJoined).toHaveBeenCalledTimes(1);
});

test('a socket that opens after disconnect, as on Android, is closed', async () => {
  const { socket, sockets } = await connectPhone();
  socket.disconnect();
  socket.connect();
  const connectingSocket = sockets[1]!;
  vi.spyOn(connectingSocket, 'close').mockImplementationOnce(() => undefined);

  socket.disconnect();
  await vi.advanceTimersByTimeAsync(0);

  expect(connectingSocket.readyState).not.toBe(connectingSocket.OPEN);
});
