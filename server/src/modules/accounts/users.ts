import { calculateAge, MINIMUM_AGE } from '@wayfellow/core/age';
import type { accountRoutes, User } from '@wayfellow/core/contracts/accounts';
import type { ParsedRouteInput } from '@wayfellow/core/contracts/route';
import { and, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import { addressBans, users } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import {
  ApiError,
  createAgeGateError,
  createFieldError,
  createNotFoundError,
  createUnauthorizedError,
  createUnderAgeError,
} from '../../lib/apiError';
import {
  changeTimeZone,
  createCalendar,
  getCurrentTimeZone,
  getMemberDate,
  isKnownTimeZone,
  type MemberCalendar,
} from '../../lib/memberCalendar';
import { hashWithKey } from '../../lib/secrets';
import { decryptBan } from './bans';

// Not derived from the address, which friends never see.
const DEFAULT_DISPLAY_NAME = 'New walker';

type BirthDateInput = ParsedRouteInput<typeof accountRoutes.submitBirthDate>['body'];
export type ProfileChanges = ParsedRouteInput<typeof accountRoutes.updateMe>['body'];

const userFields = {
  ...getTableColumns(users),
  disclaimerAcceptedAt: sql<string | null>`${formatInstant(users.disclaimerAcceptedAt)}`,
  createdAt: formatInstant(users.createdAt),
};

type StoredUser = SelectResultFields<typeof userFields>;

export function toUser({ settings }: ServerContext, row: StoredUser | null | undefined): User {
  if (!row?.authId) throw createUnauthorizedError();
  const { calendar, ...columns } = row;
  return {
    ...columns,
    authId: row.authId,
    timeZone: getCurrentTimeZone(calendar),
    supportEmail: settings.SUPPORT_EMAIL,
  };
}

function assertKnownTimeZone(timeZone: string): void {
  if (!isKnownTimeZone(timeZone))
    throw createFieldError('timeZone', 'Expected an IANA time zone', 'time_zone_unknown');
}

export function selectUser(db: Executor, userId: SQL): SQL<StoredUser | null> {
  return sql`${db
    .select({ user: selectObject(userFields) })
    .from(users)
    .where(eq(users.id, userId))}`;
}

const findUser = defineJsonQuery('get_user', (db, readKey: KeyReader<{ userId: string }>) =>
  selectUser(db, readKey('userId', 'uuid')),
);

export async function getUser(context: ServerContext, userId: string): Promise<User> {
  return toUser(context, await findUser(context.db, { userId }));
}

export function findOrCreateUser(context: ServerContext, email: string): Promise<User> {
  const { settings } = context;
  // The user's id is not known yet; the upsert locks their row, and nothing else is locked.
  return runTransaction(context, {}, async ({ db, now }) => {
    const [row] = await db
      .insert(users)
      .values({
        authId: email,
        displayName: DEFAULT_DISPLAY_NAME,
        calendar: createCalendar('UTC'),
        createdAt: new Date(now),
      })
      .onConflictDoUpdate({ target: users.authId, set: { authId: email } })
      .returning(userFields);
    // The insert waits for a concurrent deletion, so any ban that the deletion leaves is seen here.
    const [ban] = await db
      .delete(addressBans)
      .where(eq(addressBans.addressHash, hashWithKey(settings.SECRET_KEY, email)))
      .returning();
    if (!ban) return toUser(context, row);
    const [bannedRow] = await db
      .update(users)
      .set(decryptBan(settings, email, ban))
      .where(eq(users.authId, email))
      .returning(userFields);
    return toUser(context, bannedRow);
  });
}

export async function submitBirthDate(
  context: ServerContext,
  userId: string,
  { birthDate, timeZone }: BirthDateInput,
): Promise<User> {
  assertKnownTimeZone(timeZone);
  const calendar = createCalendar(timeZone);
  const today = getMemberDate(calendar, context.clock.now());
  if (birthDate > today)
    throw createFieldError('birthDate', `Expected a date up to ${today}`, 'date_in_future');

  const isAdult = calculateAge(birthDate, today) >= MINIMUM_AGE;
  await context.db
    .update(users)
    .set(isAdult ? { birthDate, calendar } : { status: 'blocked' })
    .where(and(eq(users.id, userId), eq(users.status, 'active'), isNull(users.birthDate)));

  const user = await getUser(context, userId);
  if (user.status === 'blocked') throw createUnderAgeError();
  if (user.birthDate !== birthDate) {
    throw new ApiError(409, 'birth_date_set', 'birthDate is already set to another value');
  }
  return user;
}

export async function acceptDisclaimer(context: ServerContext, userId: string): Promise<User> {
  await context.db
    .update(users)
    .set({ disclaimerAcceptedAt: new Date(context.clock.now()) })
    .where(
      and(eq(users.id, userId), isNotNull(users.birthDate), isNull(users.disclaimerAcceptedAt)),
    );
  const user = await getUser(context, userId);
  if (!user.birthDate) throw createAgeGateError();
  return user;
}

const getCalendarQuery = definePreparedQuery((db) =>
  db
    .select({ calendar: users.calendar })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_calendar'),
);

export async function getCalendar(db: Executor, userId: string): Promise<MemberCalendar> {
  const [user] = await getCalendarQuery(db).execute({ userId });
  if (!user) throw createNotFoundError();
  return user.calendar;
}

/** The caller holds the user's lock. */
export async function saveProfile(
  { db, now }: Transaction,
  userId: string,
  { timeZone, ...changes }: ProfileChanges,
): Promise<{ hasCalendarChanged: boolean }> {
  if (timeZone !== undefined) assertKnownTimeZone(timeZone);
  const previousCalendar = await getCalendar(db, userId);
  const calendar = timeZone ? changeTimeZone(previousCalendar, timeZone, now) : previousCalendar;
  const hasChosenName = changes.displayName === undefined ? undefined : true;
  await db
    .update(users)
    .set({ ...changes, calendar, hasChosenName })
    .where(eq(users.id, userId));
  return { hasCalendarChanged: calendar !== previousCalendar };
}
