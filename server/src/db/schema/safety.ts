import type { OwnerAction, ReportReason } from '@wayfellow/core/contracts/safety';
import type { CaseStatus, EscalationCause, HiddenBy } from '@wayfellow/core/moderation';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser, users } from './accounts';
import { messages } from './feed';
import { bytea } from './images';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: referenceUser(),
    blockedId: referenceUser(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** Keeps a blocked member's messages from the blocker after deletion has removed their author. */
export const blockedMessages = pgTable(
  'blocked_messages',
  {
    blockerId: referenceUser(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.messageId] }),
    index().on(table.messageId),
  ],
);

/** The reports about one message, or about one member of a group, are decided together. */
export const reportCases = pgTable(
  'report_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    // No foreign keys: deleting the group or the message must not end a review.
    groupId: uuid().notNull(),
    messageId: uuid(),
    /** Null once the reported member is deleted. */
    targetUserId: uuid().references(() => users.id),
    /** A copy of the reported text, kept while the case is open. */
    messageBody: text(),
    status: text().$type<CaseStatus>().notNull().default('open'),
    hiddenBy: text().$type<HiddenBy>(),
    ownerAction: text().$type<OwnerAction>(),
    /** A further member has reported since `ownerAction`. */
    hasNewReports: boolean().notNull().default(false),
    /** Null until the case goes to the moderators. */
    escalationCause: text().$type<EscalationCause>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.groupId),
    index().on(table.targetUserId),
    index('report_cases_open_index')
      .on(table.sequence)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type CaseRow = typeof reportCases.$inferSelect;

/** A copy of the reported photo, kept while the case is open. */
export const reportCaseImages = pgTable('report_case_images', {
  caseId: uuid()
    .primaryKey()
    .references(() => reportCases.id, { onDelete: 'cascade' }),
  content: bytea().notNull(),
});

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => reportCases.id, { onDelete: 'cascade' }),
    /** Null once the reporter is deleted. */
    reporterId: uuid().references(() => users.id),
    reason: text().$type<ReportReason>().notNull(),
    /** Kept while the case is open. */
    note: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.caseId, table.reporterId), index().on(table.reporterId)],
);

/** An outbox: a row is deleted once its mail has been sent. */
export const escalationMails = pgTable('escalation_mails', {
  id: uuid().primaryKey().defaultRandom(),
  recipient: text().notNull(),
  cause: text().$type<EscalationCause>().notNull(),
  /** While a process is sending the mail; after this time another may take it over. */
  leasedUntil: timestamp({ withTimezone: true }),
});

export const consoleSessions = pgTable('console_sessions', {
  tokenHash: text().primaryKey(),
  moderatorEmail: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

type ModeratorAction = 'hide' | 'restore' | 'dismiss' | 'suspend' | 'reinstate' | 'reopen_age_gate';

export const moderationLog = pgTable(
  'moderation_log',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    moderatorEmail: text().notNull(),
    action: text().$type<ModeratorAction>().notNull(),
    /** Null for a deleted member. */
    targetUserId: uuid().references(() => users.id),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.targetUserId)],
);
