import type { Clock } from '@wayfellow/core/clock';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createUnauthorizedError } from '../lib/apiError';
import type { EventBus } from '../realtime/eventBus';
import { createBulkExecutor, DRIZZLE_OPTIONS, type Database, type Executor } from './connection';
import { isDatabaseUnavailable } from './isDatabaseUnavailable';

export interface JobQueue {
  /** Never throws: a job only brings forward work that a scheduled task would also do. */
  add(jobName: JobName, entityId: string): Promise<void>;
}

/** These names are stored in the job table. */
export type JobName = 'verify_evidence' | 'build_export' | 'send_escalation_mail';

/**
 * Every row that a transaction writes belongs to a user or to a group, and is guarded by that
 * owner's lock. Seasons, messages, images and report cases belong to their group.
 */
export interface Locks {
  /** The user who made the request. Locked like `userIds`; rejects with a 401 if deleted. */
  actorId?: string;
  userIds?: string[];
  /** A function runs once the users are locked, when their memberships can no longer grow. */
  groupIds?: string[] | ((db: Executor) => Promise<string[]>);
  /** `shared` is for a locked user's own rows in a group, such as scores. Default: `exclusive`. */
  groupMode?: 'exclusive' | 'shared';
  /** Gives statements longer once the locks are held, for deleting a whole history. */
  isBulk?: boolean;
}

/** The locks for a write to the actor's own rows in one group. */
export function getMemberLocks(actorId: string, groupId: string): Locks {
  return { actorId, groupIds: [groupId], groupMode: 'shared' };
}

export interface Transaction {
  db: Executor;
  /** The clock's time once all locks were held. */
  now: number;
  lockedGroupIds: string[];
  /** Both take effect after the commit, and not at all after a rollback. */
  publish: EventBus['publish'];
  addJob(jobName: JobName, entityId: string): void;
}

export interface TransactionContext {
  db: Database;
  clock: Clock;
  events: EventBus;
  jobs: JobQueue;
}

// Advisory locks, because a report case outlives its group's row.
const GROUP_LOCK_FUNCTIONS = {
  exclusive: 'pg_advisory_xact_lock',
  shared: 'pg_advisory_xact_lock_shared',
};

function sortIds(ids: string[]): string[] {
  return [...new Set(ids.map((id) => id.toLowerCase()))].sort();
}

function createUserLockStatement(userId: string): string {
  return `select id, status from users where id = ${pg.escapeLiteral(userId)} for no key update`;
}

function createGroupLockStatements(
  groupIds: string[],
  { groupMode = 'exclusive' }: Locks,
): string[] {
  return groupIds.map(
    (id) =>
      `select ${GROUP_LOCK_FUNCTIONS[groupMode]}(uuid_hash_extended(${pg.escapeLiteral(id)}, 0))`,
  );
}

/** Runs `statements` in order in one round trip, which rules out bound parameters. Returns all rows. */
async function runScript(
  connection: pg.PoolClient,
  statements: string[],
): Promise<pg.QueryResultRow[]> {
  if (statements.length === 0) return [];
  // pg returns an array only for several statements.
  const results = [await connection.query({ text: statements.join(';\n') })].flat();
  return results.flatMap(({ rows }) => rows);
}

/** The one lock order: users by id, then groups by id. Returns the group ids. */
async function beginWithLocks(
  connection: pg.PoolClient,
  db: Executor,
  locks: Locks,
): Promise<string[]> {
  const { actorId, userIds = [], groupIds = [] } = locks;
  const knownGroupIds = Array.isArray(groupIds) ? sortIds(groupIds) : [];
  const rows = await runScript(connection, [
    'begin',
    ...sortIds(actorId ? [actorId, ...userIds] : userIds).map(createUserLockStatement),
    ...createGroupLockStatements(knownGroupIds, locks),
  ]);
  if (actorId && !rows.some(({ id, status }) => id === actorId && status !== 'deleted'))
    throw createUnauthorizedError();
  if (Array.isArray(groupIds)) return knownGroupIds;

  const listedGroupIds = sortIds(await groupIds(db));
  await runScript(connection, createGroupLockStatements(listedGroupIds, locks));
  return listedGroupIds;
}

// One executor per connection lets transactions reuse their prepared queries.
const executorByConnection = new WeakMap<pg.PoolClient, Executor>();

/** Destroying an unresponsive connection also rolls back, without waiting for a second timeout. */
async function rollBackAndRelease(connection: pg.PoolClient, cause: unknown): Promise<void> {
  if (isDatabaseUnavailable(cause)) return connection.release(true);
  await connection.query('rollback').then(
    () => connection.release(),
    () => connection.release(true),
  );
}

/**
 * Acquires all of `locks` before `runStatements`, so transactions cannot deadlock. It manages the
 * connection itself, because Drizzle's pooled `transaction` leaks it when BEGIN fails.
 */
export async function runTransaction<Result>(
  context: TransactionContext,
  locks: Locks,
  runStatements: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { clock, events, jobs } = context;
  const commitCallbacks: (() => unknown)[] = [];
  const connection = await context.db.$client.connect();
  const db = executorByConnection.get(connection) ?? drizzle(connection, DRIZZLE_OPTIONS);
  executorByConnection.set(connection, db);

  let result: Result;
  try {
    const lockedGroupIds = await beginWithLocks(connection, db, locks);
    result = await runStatements({
      db: locks.isBulk ? await createBulkExecutor(connection) : db,
      now: clock.now(),
      lockedGroupIds,
      publish: (type, data) => commitCallbacks.push(() => events.publish(type, data)),
      addJob: (jobName, entityId) => commitCallbacks.push(() => jobs.add(jobName, entityId)),
    });
    await connection.query('commit');
  } catch (error) {
    await rollBackAndRelease(connection, error);
    throw error;
  }
  connection.release();
  for (const callback of commitCallbacks) await callback();
  return result;
}
