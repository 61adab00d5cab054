import type { Role } from '@wayfellow/core/contracts/groups';
import type { AccessLevel } from '@wayfellow/core/contracts/route';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { consoleSessions } from '../db/schema';
import {
  ApiError,
  createAgeGateError,
  createNotFoundError,
  createOwnerOnlyError,
  createUnauthorizedError,
  createUnderAgeError,
} from '../lib/apiError';
import { getMemberDate, type MemberCalendar } from '../lib/memberCalendar';
import { hashToken } from '../lib/secrets';
import { findCaller, listCallers, type Caller } from './callers';
import { findResourceGroupId, type Resource } from './resourceGroups';

export interface Viewer {
  id: string;
  displayName: string;
  calendar: MemberCalendar;
  /** The viewer's own date when the request arrived. */
  today: IsoDate;
  sessionFamilyId: string;
  tokenExpiresAt: number;
}

/** The member on whose behalf a write runs, with or without a session. */
export type Actor = Pick<Viewer, 'id' | 'calendar' | 'today'>;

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

/** Why `caller` has no access at `level`, group roles aside; undefined if they have. */
function findAccountError(
  caller: Caller,
  level: MemberAccessLevel,
  now: number,
): ApiError | undefined {
  if (caller.status === 'deleted' || caller.tokenExpiresAt <= now) return createUnauthorizedError();
  if (level === 'account') return undefined;
  if (caller.status === 'blocked') return createUnderAgeError();
  if (caller.status === 'suspended' && level !== 'ownData') {
    return new ApiError(403, 'suspended', 'The account is suspended');
  }
  if (level === 'onboarding') return undefined;
  if (!caller.hasBirthDate) return createAgeGateError();
  if (!caller.hasConsented) {
    return new ApiError(403, 'consent_required', 'POST /me/consent is required first');
  }
  return undefined;
}

/** Decides a member's access for routes, images and sockets alike; throws an ApiError to deny it. */
export async function authorizeMember(
  { db, clock }: ServerContext,
  token: string | undefined,
  level: MemberAccessLevel,
  resource: Resource,
): Promise<AccessGrant> {
  if (!token) throw createUnauthorizedError();
  const isGroupLevel = level === 'groupMember' || level === 'groupOwner';
  const groupId = isGroupLevel ? await findResourceGroupId(db, resource) : undefined;
  const caller = await findCaller(db, { tokenHash: hashToken(token), groupId });
  if (!caller) throw createUnauthorizedError();
  const now = clock.now();
  const accountError = findAccountError(caller, level, now);
  if (accountError) throw accountError;

  const viewer: Viewer = {
    id: caller.id,
    displayName: caller.displayName,
    calendar: caller.calendar,
    today: getMemberDate(caller.calendar, now),
    sessionFamilyId: caller.sessionFamilyId,
    tokenExpiresAt: caller.tokenExpiresAt,
  };
  if (!isGroupLevel) return { viewer, membership: null };

  if (!groupId || !caller.role || !caller.joinedDate) throw createNotFoundError();
  if (level === 'groupOwner' && caller.role !== 'owner') throw createOwnerOnlyError();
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

/** For each open socket's token, the groups whose rooms it may keep; null if it must close. */
export async function authorizeSockets(
  { db, clock }: ServerContext,
  tokens: string[],
): Promise<(string[] | null)[]> {
  const callers = await listCallers(db, tokens);
  const now = clock.now();
  return callers.map((caller) =>
    caller && !findAccountError(caller, 'user', now) ? caller.groupIds : null,
  );
}
