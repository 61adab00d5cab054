import type { EvidenceSource, RejectReason, Verdict } from '@wayfellow/core/contracts/evidence';
import type { Interval, Sample } from '@wayfellow/core/evidence/sample';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
    /** First sample's start to last sample's end: what this record replaced, kept for rescoring. */
    span: jsonb().$type<Interval>().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    verdict: text().$type<Verdict>().notNull().default('pending'),
    rejectReason: text().$type<RejectReason>(),
  },
  (table) => [
    index().on(table.userId, table.date),
    index().on(table.userId, table.submittedAt),
    index('activity_evidence_pending_index')
      .on(table.userId, table.sequence)
      .where(sql`${table.verdict} = 'pending'`),
  ],
);
