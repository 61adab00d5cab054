import { once } from 'node:events';
import { createServer } from 'node:net';
import { systemClock } from '@wayfellow/server/systemClock';
import { createDevDatabase } from './server/devDatabase';
import { DEV_DATABASE_URL } from './server/postgresAdmin';
import { startDevServer } from './server/startDevServer';
import { startExpo, waitUntilServing } from './startExpo';

/** Reads a port from the environment, and fails if something already listens on it. */
async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  });
  await once(probe.close(), 'close');
  return port;
}

async function startDevelopment(): Promise<void> {
  await createDevDatabase();
  const port = await getFreePort('PORT', 3000);
  const appPort = await getFreePort('APP_PORT', 8081);
  const appUrl = `http://localhost:${appPort}`;
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    port,
    appOrigins: [appUrl, `http://127.0.0.1:${appPort}`],
    baseClock: systemClock,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    printLine: console.log,
  });

  const expo = startExpo(appPort, server.url);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.once('exit', async (exitCode) => {
    await server.stop();
    process.exit(exitCode ?? 0);
  });

  await waitUntilServing(appUrl);
  console.log(`\nWayfellow is running at ${appUrl} (API: ${server.url}). Ctrl-C stops it.\n`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
