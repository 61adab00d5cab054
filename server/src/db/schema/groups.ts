import type { ChallengeRule } from '@wayfellow/core/challenges';
import type { Role } from '@wayfellow/core/contracts/groups';
import type { NotNull } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  imageId: uuid(),
  ownerId: referenceUser(),
  /** Null while the group has its first owner. */
  ownerChangedAt: timestamp({ withTimezone: true }),
  inviteCode: text().notNull().unique(),
  inviteExpiresAt: timestamp({ withTimezone: true }).notNull(),
  /** Rises each time the code is replaced. */
  inviteVersion: integer().notNull().default(1),
  maxMembers: integer().notNull(),
  /** Every challenge of the group is derived from these. */
  challengeRules: jsonb().$type<ChallengeRule[]>().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type GroupRow = typeof groups.$inferSelect;

/** A column whose row is deleted with its group. */
export function referenceGroup(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });
}

/** A group's earlier codes, so that someone who holds one can be told that it was replaced. */
export const replacedInvites = pgTable(
  'replaced_invites',
  {
    groupId: referenceGroup(),
    inviteVersion: integer().notNull(),
    inviteCode: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.inviteVersion] }),
    index().on(table.inviteCode),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    groupId: referenceGroup(),
    userId: referenceUser(),
    role: text().$type<Role>().notNull(),
    status: text().$type<'active' | 'removed' | 'left'>().notNull(),
    joinedAt: timestamp({ withTimezone: true }).notNull(),
    /** The member's own date at `joinedAt`: the first date that scores. Rejoining resets both. */
    joinedDate: date().notNull(),
    /** The group's `inviteVersion` at the removal; rejoining needs a later one. */
    removedAtInviteVersion: integer(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);
