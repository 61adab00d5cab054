import type { Clock } from '@wayfellow/core/clock';
import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { createUnauthorizedError } from '../lib/apiError';
import type { EventBus } from '../realtime/eventBus';
import { createBulkExecutor, DRIZZLE_OPTIONS, type Database, type Executor } from './connection';
import { isDatabaseUnavailable } from './isDatabaseUnavailable';
import { definePreparedQuery } from './preparedQuery';
import { users } from './schema';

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

const getUserLockQuery = definePreparedQuery((db) =>
  db
    .select({ status: users.status })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

// Advisory locks, because a report case outlives its group's row.
const GROUP_LOCK_QUERIES = {
  exclusive: {
    name: 'lock_group',
    text: 'select pg_advisory_xact_lock(uuid_hash_extended($1, 0))',
  },
  shared: {
    name: 'lock_group_shared',
    text: 'select pg_advisory_xact_lock_shared(uuid_hash_extended($1, 0))',
  },
};

function sortIds(ids: string[]): string[] {
  return [...new Set(ids.map((id) => id.toLowerCase()))].sort();
}

/** The one lock order: users by id, then groups by id. Returns the group ids. */
async function acquireLocks(
  connection: pg.PoolClient,
  db: Executor,
  { actorId, userIds = [], groupIds = [], groupMode = 'exclusive' }: Locks,
): Promise<string[]> {
  for (const userId of sortIds(actorId ? [actorId, ...userIds] : userIds)) {
    const [user] = await getUserLockQuery(db).execute({ userId });
    if (userId === actorId && (!user || user.status === 'deleted')) throw createUnauthorizedError();
  }
  const sortedGroupIds = sortIds(Array.isArray(groupIds) ? groupIds : await groupIds(db));
  for (const groupId of sortedGroupIds) {
    await connection.query({ ...GROUP_LOCK_QUERIES[groupMode], values: [groupId] });
  }
  return sortedGroupIds;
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
    await connection.query('begin');
    const lockedGroupIds = await acquireLocks(connection, db, locks);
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
