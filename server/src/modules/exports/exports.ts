import { randomUUID } from 'node:crypto';
import type { DataExport, ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { and, desc, eq, gt, notInArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { dataExports } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { createNotFoundError } from '../../lib/apiError';
import { consumeRateLimit } from '../rateLimits';
import { convertSectionToCsv } from './csv';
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
      id: randomUUID(),
      userId,
      createdAt: new Date(now),
      expiresAt: new Date(now + EXPORT_LIFETIME_MS),
    };
    await db.insert(dataExports).values(row);
    addJob('build_export', row.id);
    return toSummary({ ...row, isReady: false });
  });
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
