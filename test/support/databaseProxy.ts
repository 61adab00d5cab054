import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The names in a PostgreSQL startup message: a length, a version, then NUL-terminated pairs. */
function parseStartupParameterNames(message: Buffer) {
  return message
    .subarray(8)
    .toString()
    .split('\0')
    .filter((field, index) => field && index % 2 === 0);
}

/** A TCP proxy on loopback. While paused it accepts connections and forwards nothing. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const startupParameterNames = new Set<string>();
  let isPaused = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (isPaused) source.pause();
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ ...target, noDelay: true });
    client.once('data', (message) => {
      for (const name of parseStartupParameterNames(message)) startupParameterNames.add(name);
    });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    startupParameterNames,
    pause() {
      isPaused = true;
      for (const socket of sockets) socket.pause();
    },
    resume() {
      isPaused = false;
      for (const socket of sockets) socket.resume();
    },
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
