import type { Role } from '@wayfellow/core/contracts/groups';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, eq, sql } from 'drizzle-orm';
import { defineBatchedQuery, selectObject } from '../../lib/jsonQuery';
import { memberships } from '../groups/tables';
import { sessions, users, type UserRow } from './tables';

export interface Caller extends Pick<UserRow, 'id' | 'displayName' | 'status' | 'calendar'> {
  hasBirthDate: boolean;
  hasConsented: boolean;
  sessionFamilyId: string;
  tokenExpiresAt: number;
  /** Null, like `joinedDate`, unless the caller is an active member of the group. */
  role: Role | null;
  joinedDate: IsoDate | null;
}

/** All that an access decision needs: a token's session, its user and their membership. */
export const findCaller = defineBatchedQuery<{ tokenHash: string; groupId?: string }, Caller>(
  'find_caller',
  (db, readKey) =>
    db
      .select({
        value: selectObject({
          id: users.id,
          displayName: users.displayName,
          status: users.status,
          calendar: users.calendar,
          hasBirthDate: sql<boolean>`${users.birthDate} is not null`,
          hasConsented: sql<boolean>`${users.disclaimerAcceptedAt} is not null`,
          sessionFamilyId: sessions.familyId,
          tokenExpiresAt: sql<number>`extract(epoch from ${sessions.tokenExpiresAt}) * 1000`,
          role: memberships.role,
          joinedDate: memberships.joinedDate,
        }),
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(
        memberships,
        and(
          eq(memberships.groupId, readKey('groupId', 'uuid')),
          eq(memberships.userId, users.id),
          eq(memberships.status, 'active'),
        ),
      )
      .where(eq(sessions.tokenHash, readKey('tokenHash', 'text'))),
);
