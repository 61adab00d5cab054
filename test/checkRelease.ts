// Checks a built checkout behind its Caddyfile. Usage: tsx test/checkRelease.ts CHECKOUT_DIRECTORY
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { startCaddy } from './release/caddyProcess';
import { findFreePort } from './support/serverProcess';

async function checkRelease(checkout: string, workDirectory: string) {
  const serverPort = await findFreePort();
  const caddy = await startCaddy(join(checkout, 'infra/Caddyfile'), workDirectory, serverPort);
  // A process of its own, because Node reads NODE_EXTRA_CA_CERTS only at startup.
  const child = fork(
    new URL('release/checkThroughProxy.ts', import.meta.url),
    [checkout, workDirectory, caddy.url, String(serverPort)],
    { env: { ...process.env, NODE_EXTRA_CA_CERTS: caddy.rootCertificatePath } },
  );
  const [exitCode] = await once(child, 'exit').finally(caddy.stop);

  assert.equal(exitCode, 0, caddy.getLog());
  assert.match(caddy.getLog(), /"status":502/);
  assert.doesNotMatch(caddy.getLog(), /remote_ip|\/health/);
}

const workDirectory = await mkdtemp(join(tmpdir(), 'wayfellow-release-'));
try {
  await checkRelease(resolve(process.argv[2] ?? '.'), workDirectory);
  console.log('Behind Caddy, the built server passes its check, the main job and a restore.');
} finally {
  await rm(workDirectory, { recursive: true });
}
