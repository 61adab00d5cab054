import { and, eq, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { awayDays, blockedMessages, blocks, dayScores, memberships } from './schema';

/** A literal id, a column or a placeholder. */
type IdOperand = string | SQLWrapper;

/** Matches `memberships` rows of current members. An omitted id is not filtered on. */
export function isActiveMembership({
  groupId,
  userId,
}: {
  groupId?: IdOperand;
  userId?: IdOperand;
}): SQL {
  return sql`${and(
    eq(memberships.status, 'active'),
    groupId === undefined ? undefined : eq(memberships.groupId, groupId),
    userId === undefined ? undefined : eq(memberships.userId, userId),
  )}`;
}

/** Matches the `dayScores` rows that count for a `memberships` row: those from its `joinedDate`. */
export const isCountedScore = sql`${and(
  eq(dayScores.groupId, memberships.groupId),
  eq(dayScores.userId, memberships.userId),
  gte(dayScores.date, memberships.joinedDate),
)}`;

/** Whether the member marked `date` as away. */
export function isAwayOn(userId: IdOperand, date: string | SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${awayDays} where ${and(eq(awayDays.userId, userId), eq(awayDays.date, date))})`;
}

/** False if either id is null, as the author of a deleted account's message is. */
export function isBlocking(blockerId: IdOperand, blockedId: IdOperand): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))})`;
}

/** A block outlasts the blocked author's account, through `blockedMessages`. */
export function isMessageBlocked(
  viewerId: IdOperand,
  message: Record<'id' | 'authorId', SQLWrapper>,
): SQL<boolean> {
  const isListed = and(
    eq(blockedMessages.blockerId, viewerId),
    eq(blockedMessages.messageId, message.id),
  );
  return sql`(${isBlocking(viewerId, message.authorId)}
    or (${message.authorId} is null and exists (select from ${blockedMessages} where ${isListed})))`;
}
