import { randomUUID } from 'node:crypto';
import type { ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { and, desc, eq, gt, notInArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { dataExports } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { createIdTakenError, createNotFoundError } from '../../lib/apiError';
import { consumeRateLimit } from '../rateLimits';
const EXPORT_LIFETIME_MS = 7 * DAY_MS;
const MAX_STORED_EXPORTS = 3;
const EXPORT_RATE_LIMIT = { name: 'export', maxCount: 10, windowMs: HOUR_MS };

type ExportRow = typeof dataExports.$inferSelect;

function toSummary(row: Pick<ExportRow, keyof ExportSummary>): ExportSummary {
  return {
    id: row.id,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function requestExport(
  context: ServerContext,
  userId: string,
  id: string = randomUUID(),
): Promise<ExportSummary> {
  const earlierExport = (await listExports(context, userId)).find((summary) => summary.id === id);
  if (earlierExport) return earlierExport;
  await consumeRateLimit(context, { ...EXPORT_RATE_LIMIT, subject: userId });
  return runTransaction(context, { actorId: userId }, async ({ db, now, addJob }) => {
    const isOwnExport = eq(dataExports.userId, userId);
    const keptIds = db
      .select({ id: dataExports.id })
      .from(dataExports)
      .where(isOwnExport)
      .orderBy(desc(dataExports.createdAt))
      .limit(MAX_STORED_EXPORTS - 1);
    await db.delete(dataExports).where(and(isOwnExport, notInArray(dataExports.id, keptIds)));
    const row = {
      id,
      userId,
      createdAt: new Date(now),
      expiresAt: new Date(now + EXPORT_LIFETIME_MS),
    };
    const { rowCount } = await db.insert(dataExports).values(row).onConflictDoNothing();
    if (!rowCount) throw createIdTakenError(id);
    addJob('build_export', row.id);
    return toSummary({ ...row, status: 'pending' });
  });
}

export async function listExports(
  { db, clock }: ServerContext,
  userId: string,
): Promise<ExportSummary[]> {
  const rows = await db
    .select()
    .from(dataExports)
    .where(and(eq(dataExports.userId, userId), gt(dataExports.expiresAt, new Date(clock.now()))))
    .orderBy(desc(dataExports.createdAt));
  return rows.map(toSummary);
}

export async function getExport(
  { db, clock }: ServerContext,
  userId: string,
  exportId: string,
): Promise<ExportSummary> {
  const [row] = await db
    .select()
    .from(dataExports)
    .where(
      and(
        eq(dataExports.id, exportId),
        eq(dataExports.userId, userId),
        gt(dataExports.expiresAt, new Date(clock.now())),
      ),
    );
  if (!row) throw createNotFoundError();
  return toSummary(row);
}
