import type { Role } from '@wayfellow/core/contracts/groups';
import type { IsoDate } from '@wayfellow/core/dates';
import { eq, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../db/batchedQuery';
import { isActiveMembership } from '../db/conditions';
import type { Executor } from '../db/connection';
import { selectObject } from '../db/jsonQuery';
import { definePreparedQuery, isInArrayPlaceholder } from '../db/preparedQuery';
import { memberships, sessions, users, type UserRow } from '../db/schema';
import { hashToken } from '../lib/secrets';

export interface Caller extends Pick<UserRow, 'id' | 'displayName' | 'status' | 'calendar'> {
  hasBirthDate: boolean;
  hasConsented: boolean;
  sessionFamilyId: string;
  tokenExpiresAt: number;
}

const callerColumns = {
  id: users.id,
  displayName: users.displayName,
  status: users.status,
  calendar: users.calendar,
  hasBirthDate: sql<boolean>`${users.birthDate} is not null`,
  hasConsented: sql<boolean>`${users.disclaimerAcceptedAt} is not null`,
  sessionFamilyId: sessions.familyId,
  tokenExpiresAt: sql<number>`(extract(epoch from ${sessions.tokenExpiresAt}) * 1000)::float8`,
};

/** `role` and `joinedDate` are null unless the caller is an active member of `groupId`. */
export const findCaller = defineBatchedQuery<
  { tokenHash: string; groupId?: string },
  Caller & { role: Role | null; joinedDate: IsoDate | null }
>('find_caller', (db, readKey) =>
  db
    .select({
      value: selectObject({
        ...callerColumns,
        role: memberships.role,
        joinedDate: memberships.joinedDate,
      }),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      isActiveMembership({ groupId: readKey('groupId', 'uuid'), userId: users.id }),
    )
    .where(eq(sessions.tokenHash, readKey('tokenHash', 'text'))),
);

type CallerWithGroups = Caller & { groupIds: string[] };

const getCallersQuery = definePreparedQuery((db) => {
  const activeGroupIds = db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(isActiveMembership({ userId: users.id }));
  return db
    .select({
      ...callerColumns,
      tokenHash: sessions.tokenHash,
      groupIds: sql<string[]>`array${activeGroupIds}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isInArrayPlaceholder(sessions.tokenHash, 'tokenHashes'))
    .prepare('list_callers');
});

/** One entry for each of `tokens`, in their order; undefined for a revoked token. */
export async function listCallers(
  db: Executor,
  tokens: string[],
): Promise<(CallerWithGroups | undefined)[]> {
  const tokenHashes = tokens.map(hashToken);
  const callers = await getCallersQuery(db).execute({ tokenHashes });
  const callerByTokenHash = new Map(callers.map((caller) => [caller.tokenHash, caller]));
  return tokenHashes.map((tokenHash) => callerByTokenHash.get(tokenHash));
}
