import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@wayfellow/server/systemClock';
import type { SmtpInbox } from './smtpInbox';
import { TEST_SETTINGS } from './testServer';
import { waitUntil } from './waitUntil';

const SOURCE_ENTRY = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));
const START_TIMEOUT_MS = 90_000;

interface ServerProcessOptions {
  databaseUrl: string;
  smtp: SmtpInbox;
  /** Pass an earlier process's port to restart at the same address. */
  port?: number;
  settings?: Record<string, string>;
  /** Node's arguments; by default they run the production entry from source. */
  nodeArguments?: string[];
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A zone in which it is now past noon, for tests on the real clock that need hours of "today". */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** The production entry in a process of its own, on the real clock. */
export async function startServerProcess(options: ServerProcessOptions) {
  const {
    databaseUrl,
    smtp,
    settings,
    nodeArguments = ['--import', 'tsx', SOURCE_ENTRY],
  } = options;
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      PATH: process.env.PATH,
      ...TEST_SETTINGS,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      PORT: String(port),
      ...settings,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  await waitUntil(
    `the server process answers at ${url}`,
    () => {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
      return isHealthy(url);
    },
    START_TIMEOUT_MS,
  );

  return {
    url,
    port,
    child,
    clock: systemClock,
    mailbox: smtp.mailbox,
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
