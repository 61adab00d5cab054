import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSnapshot } from '../support/databaseSnapshot';
import { startTestServer, UNLIMITED_RATES, type TestServer } from '../support/testServer';
import { createLockScenario } from './lockScenario';

const LOCK_STATEMENT_PATTERN = /for no key update|pg_advisory_xact_lock/;

/** Sends a script's statements singly, so that a test can pause a transaction between two locks. */
function interceptLockStatements() {
  const { query } = pg.Client.prototype;
  const interceptor = { afterLock: undefined as (() => Promise<void> | void) | undefined };
  async function runStatements(client: pg.Client, script: string) {
    const results = [];
    for (const statement of script.split(';')) {
      results.push(await query.call(client, statement));
      if (LOCK_STATEMENT_PATTERN.test(statement)) await interceptor.afterLock?.();
    }
    return results;
  }
  pg.Client.prototype.query = function (config, ...otherArguments) {
    return LOCK_STATEMENT_PATTERN.test(config.text ?? '')
      ? runStatements(this, config.text)
      : query.call(this, config, ...otherArguments);
  };
  onTestFinished(() => {
    pg.Client.prototype.query = query;
  });
  return interceptor;
}

async function waitUntilSettledOrBlocked(server: TestServer, write: Promise<unknown>) {
  const blockedSessions =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  const hasSettled = write.then(() => true);
  while (!(await Promise.race([hasSettled, sleep(3)]))) {
    if ((await server.db.$client.query(blockedSessions)).rowCount) return;
  }
}

test(
  'every write finishes when it starts between two locks of any other',
  { timeout: 600_000 },
  async () => {
    const server = await startTestServer({
      settings: { ...UNLIMITED_RATES, DATABASE_POOL_SIZE: '8' },
    });
    onTestFinished(server.stop);
    const writes = Object.entries(await createLockScenario(server));
    vi.spyOn(server.context.jobs, 'add').mockResolvedValue();
    const restoreDatabase = await createSnapshot(server.db.$client);
    const interceptor = interceptLockStatements();
    const failures: string[] = [];

    for (const [firstName, runFirst] of writes) {
      await restoreDatabase();
      let lockCount = 0;
      interceptor.afterLock = () => void (lockCount += 1);
      expect((await runFirst()).status, firstName).toBeLessThan(400);
      expect(lockCount, firstName).toBeGreaterThan(0);

      for (let heldLockCount = 1; heldLockCount < lockCount; heldLockCount += 1) {
        for (const [secondName, runSecond] of writes) {
          await restoreDatabase();
          let acquiredLockCount = 0;
          let secondWrite;
          interceptor.afterLock = async () => {
            acquiredLockCount += 1;
            if (acquiredLockCount !== heldLockCount) return;
            secondWrite = runSecond();
            await waitUntilSettledOrBlocked(server, secondWrite);
          };
          const responses = [await runFirst(), await secondWrite];
          if (responses.some(({ status }) => status >= 500))
            failures.push(`${firstName}, ${secondName}`);
        }
      }
    }

    expect(failures).toEqual([]);
    expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
  },
);

test.each(['the reporter deletes their account', 'the group is deleted'])(
  'the owner removes the reported member while %s',
  async (otherName) => {
    const server = await startTestServer({ settings: UNLIMITED_RATES });
    onTestFinished(server.stop);
    const writes = await createLockScenario(server);
    const restoreDatabase = await createSnapshot(server.db.$client);

    for (let attempt = 0; attempt < 20; attempt += 1) {
      const [removal, other] = await Promise.all([
        writes['the owner removes the reported member'](),
        writes[otherName](),
      ]);
      expect([204, 404]).toContain(removal.status);
      expect(other.status).toBe(204);
      await restoreDatabase();
    }
  },
);
