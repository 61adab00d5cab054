import type {
  DistanceUnits,
  HealthAccess,
  Units,
  UserStatus,
} from '@wayfellow/core/contracts/accounts';
import type { Language } from '@wayfellow/core/languages';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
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
import type { MemberCalendar } from '../../lib/memberCalendar';

/** A deleted user keeps an anonymous row, so that messages and final standings keep their ids. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The normalised e-mail address; null once deleted. */
  authId: text().unique(),
  displayName: text().notNull(),
  hasChosenName: boolean().notNull().default(false),
  birthDate: date(),
  calendar: jsonb().$type<MemberCalendar>().notNull(),
  units: text().$type<Units>().notNull().default('kg'),
  distanceUnits: text().$type<DistanceUnits>().notNull().default('km'),
  locale: text().$type<Language>(),
  disclaimerAcceptedAt: timestamp({ withTimezone: true }),
  healthAccess: text().$type<HealthAccess>().notNull().default('unknown'),
  status: text().$type<UserStatus>().notNull().default('active'),
  suspensionReason: text(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type UserRow = typeof users.$inferSelect;

export function referenceUser(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id);
}

/** One row per issued token pair. A family is one sign-in and all its rotations. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    familyId: uuid().notNull(),
    parentId: uuid(),
    tokenHash: text().notNull().unique(),
    tokenExpiresAt: timestamp({ withTimezone: true }).notNull(),
    refreshHash: text().notNull().unique(),
    refreshExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.familyId),
    index().on(table.refreshExpiresAt),
  ],
);

export type CodePurpose = 'app' | 'console' | 'deletion';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    addressHash: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeHash: text().notNull(),
    /** A keyed hash of the IP address that requested the code. */
    ipHash: text(),
    /** Tries from that IP address. */
    attemptCount: integer().notNull(),
    /** Tries from all other IP addresses together. */
    otherAttemptCount: integer().notNull().default(0),
    /** Set once a repeatable submission has used the code: a keyed hash that identifies the submission. */
    submissionHash: text(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.addressHash, table.purpose, table.codeHash] })],
);

export type BanStatus = Extract<UserStatus, 'blocked' | 'suspended'>;

/** A deleted account's ban, which moves to the address's next account. */
export const addressBans = pgTable('address_bans', {
  id: uuid().primaryKey().defaultRandom(),
  addressHash: text().notNull().unique(),
  status: text().$type<BanStatus>().notNull(),
  /** The suspension's reason, which only someone who knows the address can decrypt. */
  encryptedReason: text(),
});
