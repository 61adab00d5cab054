import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { syncTimes } from '../../db/schema';
import type { Transaction } from '../../db/transaction';

const getHealthSyncTimeQuery = definePreparedQuery((db) =>
  db
    .select({ healthSyncedAt: syncTimes.healthSyncedAt })
    .from(syncTimes)
    .where(eq(syncTimes.userId, sql.placeholder('userId')))
    .prepare('get_health_sync_time'),
);

export async function findHealthSyncTime(
  db: Executor,
  userId: string,
): Promise<number | undefined> {
  const [row] = await getHealthSyncTimeQuery(db).execute({ userId });
  return row?.healthSyncedAt?.getTime();
}

export async function saveSyncTime(
  { db, now }: Transaction,
  userId: string,
  { isHealthSynced }: { isHealthSynced: boolean },
): Promise<void> {
  const syncedAt = new Date(now);
  const times = { syncedAt, healthSyncedAt: isHealthSynced ? syncedAt : undefined };
  await db
    .insert(syncTimes)
    .values({ userId, ...times })
    .onConflictDoUpdate({ target: syncTimes.userId, set: times });
}
