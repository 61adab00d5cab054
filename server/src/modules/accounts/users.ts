import { calculateAge, MINIMUM_AGE } from '@wayfellow/core/age';
import type { accountRoutes, User } from '@wayfellow/core/contracts/accounts';
import type { ParsedRouteInput } from '@wayfellow/core/contracts/route';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { createAgeGateError, createUnderAgeError } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError, createFieldError, createUnauthorizedError } from '../../lib/apiError';
import {
  changeTimeZone,
  createCalendar,
  getCurrentTimeZone,
  getMemberDate,
  isKnownTimeZone,
} from '../../lib/memberCalendar';
import { hashWithKey } from '../../lib/secrets';
import { publishMembersChanged } from '../groups/events';
import { isActiveMembershipOf } from '../groups/queries';
import { memberships } from '../groups/tables';
import { rescoreMemberWeek } from '../scores/rescore';
import { addressBans, users, type UserRow } from './tables';

// Not derived from the address, which friends never see.
const DEFAULT_DISPLAY_NAME = 'New walker';

type BirthDateInput = ParsedRouteInput<typeof accountRoutes.submitBirthDate>['body'];
type ProfileChanges = ParsedRouteInput<typeof accountRoutes.updateMe>['body'];

function toUser({ settings }: ServerContext, row: UserRow | undefined): User {
  if (!row?.authId) throw createUnauthorizedError();
  const { calendar, ...columns } = row;
  return {
    ...columns,
    authId: row.authId,
    timeZone: getCurrentTimeZone(calendar),
    disclaimerAcceptedAt: row.disclaimerAcceptedAt?.toISOString() ?? null,
    supportEmail: settings.SUPPORT_EMAIL,
    createdAt: row.createdAt.toISOString(),
  };
}

function assertKnownTimeZone(timeZone: string): void {
  if (!isKnownTimeZone(timeZone))
    throw createFieldError('timeZone', 'That time zone is not known.');
}

export async function getUser(context: ServerContext, userId: string): Promise<User> {
  const [row] = await context.db.select().from(users).where(eq(users.id, userId));
  return toUser(context, row);
}

export function findOrCreateUser(context: ServerContext, email: string): Promise<User> {
  const { db, clock, settings } = context;
  return runTransaction(db, async (tx) => {
    const [row] = await tx
      .insert(users)
      .values({
        authId: email,
        displayName: DEFAULT_DISPLAY_NAME,
        calendar: createCalendar('UTC'),
        createdAt: new Date(clock.now()),
      })
      .onConflictDoUpdate({ target: users.authId, set: { authId: email } })
      .returning();
    // The insert waits for a concurrent deletion, so any ban that the deletion leaves is seen here.
    const [ban] = await tx
      .delete(addressBans)
      .where(eq(addressBans.addressHash, hashWithKey(settings.SECRET_KEY, email)))
      .returning({ status: addressBans.status });
    if (!ban) return toUser(context, row);
    const [bannedRow] = await tx.update(users).set(ban).where(eq(users.authId, email)).returning();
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
  if (birthDate > today) throw createFieldError('birthDate', 'That date is in the future.');

  const isAdult = calculateAge(birthDate, today) >= MINIMUM_AGE;
  await context.db
    .update(users)
    .set(isAdult ? { birthDate, calendar } : { status: 'blocked' })
    .where(and(eq(users.id, userId), eq(users.status, 'active'), isNull(users.birthDate)));

  const user = await getUser(context, userId);
  if (user.status === 'blocked') throw createUnderAgeError();
  if (user.birthDate !== birthDate) {
    throw new ApiError(409, 'birth_date_set', 'Your birth date has already been confirmed.');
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

async function publishRename(context: ServerContext, userId: string): Promise<void> {
  const rows = await context.db.select().from(memberships).where(isActiveMembershipOf(userId));
  for (const { groupId } of rows) publishMembersChanged(context, groupId);
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  { timeZone, ...changes }: ProfileChanges,
): Promise<User> {
  if (timeZone !== undefined) assertKnownTimeZone(timeZone);
  const user = await runTransaction(context.db, async (tx) => {
    const [current] = await tx
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!current?.authId) throw createUnauthorizedError();
    const now = context.clock.now();
    const calendar = timeZone ? changeTimeZone(current.calendar, timeZone, now) : current.calendar;
    const hasChosenName = current.hasChosenName || changes.displayName !== undefined;
    const [row] = await tx
      .update(users)
      .set({ ...changes, calendar, hasChosenName })
      .where(eq(users.id, userId))
      .returning();
    // Streaks expire at the end of a day, which has just moved.
    if (calendar !== current.calendar)
      await rescoreMemberWeek(tx, { userId, date: getMemberDate(calendar, now), now });
    return toUser(context, row);
  });
  if (changes.displayName !== undefined) await publishRename(context, userId);
  return user;
}
