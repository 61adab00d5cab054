import { setTimeout as sleep } from 'node:timers/promises';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import type { ServerProcess } from '../support/serverProcess';
import { sendChat } from '../support/testMessages';
import { UNLIMITED_RATES } from '../support/testServer';
import { createUser, sendRequest } from '../support/testUsers';
import { buildWalk, waitForVerdict } from '../support/testWalks';
import { waitUntil } from '../support/waitUntil';
import { createWalker, test } from './deployment';

const WRITER_COUNT = 6;
const STORED_IDS = 'select id from messages union all select id from activity_evidence';
const PENDING_IDS = "select id from activity_evidence where verdict = 'pending'";

/** Keeps sending messages and evidence, and records which ids the server acknowledged. */
async function startWriteLoad(server: ServerProcess) {
  const { walker, group, today } = await createWalker(server);
  const acknowledgedIds: string[] = [];
  let isStopped = false;

  async function writeUntilStopped() {
    while (!isStopped && !server.child.killed) {
      try {
        acknowledgedIds.push((await sendChat(walker, group.id, 'Still walking')).id);
        const body = buildWalk(Date.now(), { steps: 500, date: today });
        acknowledgedIds.push((await walker.call(evidenceRoutes.submitEvidence, { body })).id);
      } catch {
        await sleep(20);
      }
    }
  }
  const writers = Array.from({ length: WRITER_COUNT }, writeUntilStopped);

  return {
    waitForProgress() {
      const expectedCount = acknowledgedIds.length + 20;
      return waitUntil(
        '20 more writes are acknowledged',
        () => acknowledgedIds.length >= expectedCount,
      );
    },
    async stop() {
      isStopped = true;
      await Promise.all(writers);
      return acknowledgedIds;
    },
  };
}

test('evidence whose server is killed before the verdict is verified after a restart', async ({
  deployment,
}) => {
  const server = await deployment.startServer();
  const { walker, group, today } = await createWalker(server);
  const body = buildWalk(Date.now(), { steps: 6200, date: today });
  await deployment.adminClient.query('begin; lock table day_scores');
  await walker.call(evidenceRoutes.submitEvidence, { body });
  await waitUntil('the job is blocked on the score table', async () => {
    const blockedIds = await deployment.listIds(
      'select pid as id from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return blockedIds.length > 0;
  });

  await server.stop('SIGKILL');
  await deployment.adminClient.query('rollback');
  await deployment.startServer({ port: server.port });

  await waitForVerdict(walker, body.id);
  expect((await walker.call(scoreRoutes.getChallenges, { params: group })).points.total).toBe(16);
});

test('cut database connections lose nothing acknowledged and leave nothing pending', async ({
  deployment,
}) => {
  const server = await deployment.startServer({
    settings: { ...UNLIMITED_RATES, SWEEP_INTERVAL_SECONDS: '1' },
  });
  const load = await startWriteLoad(server);

  // More rounds than the pool has connections, so that leaking one per round would stall it.
  for (let round = 0; round < 12; round += 1) {
    await deployment.adminClient.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
    await load.waitForProgress();
  }
  const acknowledgedIds = await load.stop();

  expect(await deployment.listIds(STORED_IDS)).toEqual(expect.arrayContaining(acknowledgedIds));
  await expect.poll(() => deployment.listIds(PENDING_IDS), { timeout: 30_000 }).toEqual([]);
});

test('SIGTERM under load exits cleanly with every acknowledged write stored', async ({
  deployment,
}) => {
  const server = await deployment.startServer({ settings: UNLIMITED_RATES });
  const load = await startWriteLoad(server);
  await load.waitForProgress();

  const exitCode = await server.stop('SIGTERM');
  const acknowledgedIds = await load.stop();

  expect(exitCode).toBe(0);
  expect(await deployment.listIds(STORED_IDS)).toEqual(expect.arrayContaining(acknowledgedIds));
  await deployment.startServer();
  await expect.poll(() => deployment.listIds(PENDING_IDS), { timeout: 30_000 }).toEqual([]);
});

test('an SMTP outage is reported and locks nobody out once it is over', async ({ deployment }) => {
  const server = await deployment.startServer();
  await deployment.smtp.stop();
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const response = await sendRequest(server, 'POST', '/auth/code', {
      body: { email: 'ana@example.com' },
    });
    expect(response).toMatchObject({ status: 503, body: { error: { code: 'mail_unavailable' } } });
  }

  await deployment.smtp.restart();

  await expect(createUser(server, 'Ana')).resolves.toMatchObject({ email: 'ana@example.com' });
});
