import type { ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

export const dataExports = pgTable(
  'data_exports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    status: text().$type<ExportSummary['status']>().notNull().default('pending'),
    /** Counted before a build starts, so that one that kills its process counts too. */
    attemptCount: integer().notNull().default(0),
    /** While a process is building the export; after this time another may take it over. */
    leasedUntil: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** An export's text files, in chunks small enough to hold in memory. */
export const dataExportChunks = pgTable(
  'data_export_chunks',
  {
    exportId: uuid()
      .notNull()
      .references(() => dataExports.id, { onDelete: 'cascade' }),
    /** The export's `attemptCount` during the build that wrote the chunk. */
    attempt: integer().notNull(),
    fileName: text().notNull(),
    chunkIndex: integer().notNull(),
    content: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.exportId, table.attempt, table.fileName, table.chunkIndex] }),
  ],
);
