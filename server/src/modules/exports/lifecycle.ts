import { MINUTE_MS } from '@wayfellow/core/dates';
import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { dataExportChunks, dataExports } from '../../db/schema';
import { listExportFiles } from './exportFiles';

const MAX_BUILD_ATTEMPTS = 3;
/** Renewed with each chunk, so a lease expires only when its process has died. */
const BUILD_LEASE_MS = MINUTE_MS;

interface ExportBuild {
  exportId: string;
  userId: string;
  attempt: number;
}

function isAwaitingBuild(now: number): SQL | undefined {
  return and(
    eq(dataExports.status, 'pending'),
    or(isNull(dataExports.leasedUntil), lte(dataExports.leasedUntil, new Date(now))),
  );
}

export async function listPendingExportIds({ db, clock }: ServerContext): Promise<string[]> {
  const rows = await db
    .select({ id: dataExports.id })
    .from(dataExports)
    .where(isAwaitingBuild(clock.now()))
    .orderBy(dataExports.createdAt);
  return rows.map(({ id }) => id);
}

/** Returns false if the export was deleted, or another build has taken it over. */
async function updateBuild(
  db: Executor,
  { exportId, attempt }: ExportBuild,
  changes: Partial<typeof dataExports.$inferSelect>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(dataExports)
    .set(changes)
    .where(
      and(
        eq(dataExports.id, exportId),
        eq(dataExports.attemptCount, attempt),
        eq(dataExports.status, 'pending'),
      ),
    );
  return rowCount === 1;
}

/** Deletes the chunks of this attempt and of earlier ones. */
async function deleteChunks(db: Executor, { exportId, attempt }: ExportBuild): Promise<void> {
  await db
    .delete(dataExportChunks)
    .where(and(eq(dataExportChunks.exportId, exportId), lte(dataExportChunks.attempt, attempt)));
}

/** Leases a pending export. Returns undefined if there is nothing for this process to build. */
export async function startBuild(
  { db, clock }: ServerContext,
  exportId: string,
): Promise<ExportBuild | undefined> {
  const [build] = await db
    .update(dataExports)
    .set({
      attemptCount: sql`${dataExports.attemptCount} + 1`,
      leasedUntil: new Date(clock.now() + BUILD_LEASE_MS),
    })
    .where(and(eq(dataExports.id, exportId), isAwaitingBuild(clock.now())))
    .returning({
      exportId: dataExports.id,
      userId: dataExports.userId,
      attempt: dataExports.attemptCount,
    });
  if (!build) return undefined;

  await deleteChunks(db, build);
  if (build.attempt <= MAX_BUILD_ATTEMPTS) return build;
  await updateBuild(db, build, { status: 'failed' });
  return undefined;
}

/** Needs no lock: an erasure deletes the export's row, after which this stores nothing. */
export async function completeBuild(
  { db, clock, shutdownSignal }: ServerContext,
  build: ExportBuild,
  sections: ExportSections,
): Promise<void> {
  const { exportId, attempt } = build;
  for (const { fileName, chunks } of listExportFiles(sections)) {
    let chunkIndex = 0;
    for await (const content of chunks) {
      shutdownSignal.throwIfAborted();
      const leasedUntil = new Date(clock.now() + BUILD_LEASE_MS);
      if (!(await updateBuild(db, build, { leasedUntil }))) return;
      await db
        .insert(dataExportChunks)
        .values({ exportId, attempt, fileName, chunkIndex, content });
      chunkIndex += 1;
    }
  }
  await updateBuild(db, build, { status: 'ready' });
}

/** Releases the export for another attempt, or gives up. A shutdown does not count as an attempt. */
export async function abortBuild(
  { db, shutdownSignal }: ServerContext,
  build: ExportBuild,
): Promise<void> {
  const attemptCount = shutdownSignal.aborted ? build.attempt - 1 : build.attempt;
  if (attemptCount < MAX_BUILD_ATTEMPTS)
    await updateBuild(db, build, { attemptCount, leasedUntil: null });
  else if (await updateBuild(db, build, { status: 'failed' })) await deleteChunks(db, build);
}

/**
 * Call in the transaction that erases data. Pending exports go too, and the user's lock holds back
 * new ones until the commit, so no export can store what the transaction erases.
 */
export async function eraseExports(db: Executor, userId: string): Promise<void> {
  await db.delete(dataExports).where(eq(dataExports.userId, userId));
}

export async function deleteExpiredExports({ db, clock }: ServerContext): Promise<void> {
  await db.delete(dataExports).where(lte(dataExports.expiresAt, new Date(clock.now())));
}
