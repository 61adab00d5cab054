import { and, eq, isNull, lte } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { dataExports } from '../../db/schema';

/** Without `exportId`, lists all pending exports. */
export function listPendingExports(
  db: Executor,
  exportId?: string,
): Promise<{ id: string; userId: string }[]> {
  return db
    .select({ id: dataExports.id, userId: dataExports.userId })
    .from(dataExports)
    .where(and(isNull(dataExports.data), exportId ? eq(dataExports.id, exportId) : undefined));
}

/** Needs no lock: an erasure deletes the pending row, after which this stores nothing. */
export async function completeExport(
  db: Executor,
  exportId: string,
  data: ExportSections,
): Promise<void> {
  await db
    .update(dataExports)
    .set({ data })
    .where(and(eq(dataExports.id, exportId), isNull(dataExports.data)));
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
