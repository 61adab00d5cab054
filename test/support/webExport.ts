import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';
import createTemplateDatabase from './templateDatabase';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
const EXPORT_DIRECTORY = fileURLToPath(new URL('../../build/web', import.meta.url));

/** Exports the dev entry and serves it on loopback. REUSE_WEB_EXPORT=1 keeps the last export. */
export async function serveWebExport() {
  if (!process.env.REUSE_WEB_EXPORT || !existsSync(EXPORT_DIRECTORY)) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}

/** Playwright's global setup. */
export default async function setUpBrowserTests() {
  const webExport = await serveWebExport();
  process.env.APP_URL = webExport.url;
  const dropTemplateDatabase = await createTemplateDatabase();
  return async () => {
    webExport.stop();
    await dropTemplateDatabase();
  };
}
