import type { DataExport, ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { and, desc, eq, gt, isNull, lte, notInArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { createNotFoundError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { consumeRateLimit } from '../rateLimits/service';
import { convertSectionToCsv } from './csv';
import { dataExports } from './tables';

export const BUILD_EXPORT_JOB = 'build_export';
const EXPORT_LIFETIME_MS = 7 * DAY_MS;
const MAX_STORED_EXPORTS = 3;
const EXPORT_RATE_LIMIT = { name: 'export', maxCount: 10, windowMs: HOUR_MS };

const summaryColumns = {
  id: dataExports.id,
  isReady: sql<boolean>`${dataExports.data} is not null`,
  createdAt: dataExports.createdAt,
  expiresAt: dataExports.expiresAt,
};

function toSummary(row: {
  id: string;
  isReady: boolean;
  createdAt: Date;
  expiresAt: Date;
}): ExportSummary {
  return {
    id: row.id,
    status: row.isReady ? 'ready' : 'pending',
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function requestExport(
  context: ServerContext,
  userId: string,
): Promise<ExportSummary> {
  await consumeRateLimit(context, { ...EXPORT_RATE_LIMIT, subject: userId });
  const now = context.clock.now();
  const [row] = await runTransaction(context.db, async (tx) => {
    if (!(await lockMember(tx, userId))) return [];
    const isOwnExport = eq(dataExports.userId, userId);
    const keptIds = tx
      .select({ id: dataExports.id })
      .from(dataExports)
      .where(isOwnExport)
      .orderBy(desc(dataExports.createdAt))
      .limit(MAX_STORED_EXPORTS - 1);
    await tx.delete(dataExports).where(and(isOwnExport, notInArray(dataExports.id, keptIds)));
    return tx
      .insert(dataExports)
      .values({ userId, createdAt: new Date(now), expiresAt: new Date(now + EXPORT_LIFETIME_MS) })
      .returning(summaryColumns);
  });
  if (!row) throw createUnauthorizedError();
  await context.jobs.add(BUILD_EXPORT_JOB, row.id);
  return toSummary(row);
}

/** Needs no lock: an erasure deletes the pending row, so the update below then stores nothing. */
export async function buildExport(context: ServerContext, exportId: string): Promise<void> {
  const isPendingExport = and(eq(dataExports.id, exportId), isNull(dataExports.data));
  const [pendingExport] = await context.db.select().from(dataExports).where(isPendingExport);
  if (!pendingExport) return;
  const data: Record<string, unknown> = {};
  for (const serverModule of context.modules) {
    Object.assign(data, await serverModule.exportUserData(context, pendingExport.userId));
  }
  await context.db.update(dataExports).set({ data }).where(isPendingExport);
}

export async function listExports(
  { db, clock }: ServerContext,
  userId: string,
): Promise<ExportSummary[]> {
  const rows = await db
    .select(summaryColumns)
    .from(dataExports)
    .where(and(eq(dataExports.userId, userId), gt(dataExports.expiresAt, new Date(clock.now()))))
    .orderBy(desc(dataExports.createdAt));
  return rows.map(toSummary);
}

export async function getExport(
  { db, clock }: ServerContext,
  userId: string,
  exportId: string,
): Promise<DataExport> {
  const [row] = await db
    .select({ ...summaryColumns, data: dataExports.data })
    .from(dataExports)
    .where(
      and(
        eq(dataExports.id, exportId),
        eq(dataExports.userId, userId),
        gt(dataExports.expiresAt, new Date(clock.now())),
      ),
    );
  if (!row) throw createNotFoundError();
  const { data } = row;
  if (!data) return toSummary(row);
  const csv = {
    dailyActivity: convertSectionToCsv(data.dailyActivity, ['date', 'steps', 'distanceM']),
    weighIns: convertSectionToCsv(data.weighIns, ['date', 'kg']),
  };
  return { ...toSummary(row), data, csv };
}

export async function sweepExports(context: ServerContext): Promise<void> {
  const { db, clock, log } = context;
  await db.delete(dataExports).where(lte(dataExports.expiresAt, new Date(clock.now())));
  const pendingExports = await db.select().from(dataExports).where(isNull(dataExports.data));
  for (const { id } of pendingExports) {
    await buildExport(context, id).catch((error: unknown) =>
      log.error({ err: error, exportId: id }, 'Could not build export'),
    );
  }
}
