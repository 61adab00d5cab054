import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, selectJsonRows } from '../../db/preparedQuery';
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

const getSyncTimeUpsert = definePreparedQuery((db) =>
  db
    .insert(syncTimes)
    .select(selectJsonRows(syncTimes))
    .onConflictDoUpdate({
      target: syncTimes.userId,
      set: {
        syncedAt: sql`excluded.synced_at`,
        healthSyncedAt: sql`coalesce(excluded.health_synced_at, ${syncTimes.healthSyncedAt})`,
      },
    })
    .prepare('upsert_sync_time'),
);

export async function saveSyncTime(
  { db, now }: Transaction,
  userId: string,
  { isHealthSynced }: { isHealthSynced: boolean },
): Promise<void> {
  const syncedAt = new Date(now);
  const row = { userId, syncedAt, healthSyncedAt: isHealthSynced ? syncedAt : null };
  await getSyncTimeUpsert(db).execute({ rows: JSON.stringify([row]) });
}
