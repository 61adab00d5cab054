import { idSchema } from '@wayfellow/core/contracts/common';
import type { Role } from '@wayfellow/core/contracts/groups';
import type { AccessLevel } from '@wayfellow/core/contracts/route';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from './context';
import { ApiError, createNotFoundError, createUnauthorizedError } from './lib/apiError';
import { getMemberDate, type MemberCalendar } from './lib/memberCalendar';
import { hashToken } from './lib/secrets';
import { findCaller, type Caller } from './modules/accounts/findCaller';
import { consoleSessions } from './modules/safety/tables';

export interface Viewer {
  id: string;
  displayName: string;
  calendar: MemberCalendar;
  /** The viewer's own date when the request arrived. */
  today: IsoDate;
  sessionFamilyId: string;
  tokenExpiresAt: number;
}

export interface ViewerMembership {
  groupId: string;
  role: Role;
  joinedDate: IsoDate;
}

export interface Moderator {
  email: string;
  tokenHash: string;
}

interface AccessGrant {
  viewer: Viewer;
  membership: ViewerMembership | null;
}

type MemberAccessLevel = Exclude<AccessLevel, 'public' | 'moderator'>;

export function createUnderAgeError(): ApiError {
  return new ApiError(403, 'under_age', 'Wayfellow is for adults aged 18 and over.');
}

export function createAgeGateError(): ApiError {
  return new ApiError(403, 'birth_date_required', 'Confirm your birth date first.');
}

export function createOwnerOnlyError(): ApiError {
  return new ApiError(403, 'owner_only', "Only the group's owner can do that.");
}

function assertAccountGates(account: Caller, level: MemberAccessLevel): void {
  if (level === 'account') return;
  if (account.status === 'blocked') throw createUnderAgeError();
  if (account.status === 'suspended' && level !== 'ownData') {
    throw new ApiError(403, 'suspended', 'This account is suspended.');
  }
  if (level === 'onboarding') return;
  if (!account.hasBirthDate) throw createAgeGateError();
  if (!account.hasConsented) {
    throw new ApiError(403, 'consent_required', 'Accept the health disclaimer first.');
  }
}

/** Decides a member's access for routes, images and sockets alike; throws an ApiError to refuse. */
export async function authorizeMember(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  token: string | undefined,
  level: MemberAccessLevel,
  requestedGroupId?: string,
): Promise<AccessGrant> {
  if (!token) throw createUnauthorizedError();
  const groupId = requestedGroupId && idSchema.safeParse(requestedGroupId).data;
  const caller = await findCaller(db, { tokenHash: hashToken(token), groupId });
  const now = clock.now();
  if (!caller || caller.status === 'deleted' || caller.tokenExpiresAt <= now) {
    throw createUnauthorizedError();
  }
  assertAccountGates(caller, level);

  const viewer: Viewer = {
    id: caller.id,
    displayName: caller.displayName,
    calendar: caller.calendar,
    today: getMemberDate(caller.calendar, now),
    sessionFamilyId: caller.sessionFamilyId,
    tokenExpiresAt: caller.tokenExpiresAt,
  };
  if (level !== 'groupMember' && level !== 'groupOwner') return { viewer, membership: null };

  if (!groupId || !caller.role || !caller.joinedDate) throw createNotFoundError();
  if (level === 'groupOwner' && caller.role !== 'owner') {
    throw createOwnerOnlyError();
  }
  return { viewer, membership: { groupId, role: caller.role, joinedDate: caller.joinedDate } };
}

/** Removing an address from MODERATOR_EMAILS also ends the sessions that it has open. */
export async function findModerator(
  { db, clock, settings }: ServerContext,
  consoleToken: string | undefined,
): Promise<Moderator | undefined> {
  if (!consoleToken) return undefined;
  const [moderator] = await db
    .select({ email: consoleSessions.moderatorEmail, tokenHash: consoleSessions.tokenHash })
    .from(consoleSessions)
    .where(
      and(
        eq(consoleSessions.tokenHash, hashToken(consoleToken)),
        gt(consoleSessions.expiresAt, new Date(clock.now())),
      ),
    );
  return moderator && settings.MODERATOR_EMAILS.includes(moderator.email) ? moderator : undefined;
}
