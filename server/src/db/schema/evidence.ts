import type { EvidenceSource, RejectReason, Verdict } from '@wayfellow/core/contracts/evidence';
import type { Interval, Sample } from '@wayfellow/core/evidence/sample';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

export const activityEvidence = pgTable(
  'activity_evidence',
  {
    id: uuid().primaryKey(),
    /** The order of arrival, which `submittedAt` cannot give within one millisecond. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: referenceUser(),
    source: text().$type<EvidenceSource>().notNull(),
    deviceSource: text().notNull(),
    date: date().notNull(),
    steps: integer().notNull(),
    distanceM: integer().notNull(),
    /** Emptied once newer records have replaced every sample. */
    samples: jsonb().$type<Sample[]>().notNull(),
    /** The interval in which this record replaced its source's earlier samples. */
    span: jsonb().$type<Interval>().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    verdict: text().$type<Verdict>().notNull().default('pending'),
    rejectReason: text().$type<RejectReason>(),
    /** Only the installation that sent a sample can retract it. */
    installationId: uuid(),
    /** How far the phone's clock was ahead of the times in a live session's samples. */
    clockOffsetMs: integer().notNull().default(0),
    isCompacted: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.date),
    index('activity_evidence_uncompacted_index')
      .on(table.date)
      .where(sql`not ${table.isCompacted}`),
    index('activity_evidence_late_index')
      .on(table.userId, table.date)
      .where(sql`${table.rejectReason} = 'late'`),
    index('activity_evidence_live_index')
      .on(table.userId, table.date)
      .where(sql`${table.source} = 'live_session' and ${table.verdict} = 'verified'`),
    index('activity_evidence_pending_index')
      .on(table.userId, table.sequence)
      .where(sql`${table.verdict} = 'pending'`),
  ],
);

export const syncTimes = pgTable('sync_times', {
  userId: referenceUser().primaryKey(),
  /** The latest sync or upload of any kind. Friends see it. */
  syncedAt: timestamp({ withTimezone: true }).notNull(),
  /** The latest complete sync of the health store. */
  healthSyncedAt: timestamp({ withTimezone: true }),
});
