import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';
import createTemplateDatabase from './templateDatabase';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Exports the dev entry and serves it on loopback. REUSE_WEB_EXPORT=1 keeps the last export. */
export async function serveWebExport(projectRoot = PROJECT_ROOT) {
  const exportDirectory = join(projectRoot, 'build/web');
  if (!process.env.REUSE_WEB_EXPORT || !existsSync(exportDirectory)) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', exportDirectory], {
      cwd: join(projectRoot, 'dev'),
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  const server = createServer(sirv(exportDirectory, { single: true, dotfiles: true })).listen(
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
