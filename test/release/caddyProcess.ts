import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findFreePort } from '../support/serverProcess';
import { waitUntil } from '../support/waitUntil';

/** Loopback only, with Caddy's internal CA in place of ACME and no change to any trust store. */
const GLOBAL_OPTIONS = [
  'admin off',
  'default_bind 127.0.0.1',
  'auto_https disable_redirects',
  'local_certs',
  'skip_install_trust',
];

/** Runs `caddyfile` on a free port. `directory` holds its state and the download directory. */
export async function startCaddy(caddyfile: string, directory: string, serverPort: number) {
  const address = `localhost:${await findFreePort()}`;
  const child = spawn('caddy', ['run', '--config', caddyfile], {
    env: {
      PATH: process.env.PATH,
      XDG_CONFIG_HOME: directory,
      XDG_DATA_HOME: directory,
      CADDY_GLOBAL_OPTIONS: GLOBAL_OPTIONS.join('\n'),
      SITE_ADDRESS: address,
      SERVER_PORT: String(serverPort),
      DOWNLOAD_DIRECTORY: join(directory, 'download'),
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));

  await waitUntil('Caddy has issued its certificate', () => {
    if (child.exitCode !== null) throw new Error(`Caddy exited with ${child.exitCode}:\n${log}`);
    return existsSync(join(directory, 'caddy/certificates/local/localhost/localhost.crt'));
  }).catch((error) => {
    child.kill();
    throw error;
  });

  return {
    url: `https://${address}`,
    rootCertificatePath: join(directory, 'caddy/pki/authorities/local/root.crt'),
    getLog: () => log,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
