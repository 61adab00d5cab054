import { MAX_UNREAD_COUNT, type FeedSummary } from '@wayfellow/core/contracts/feed';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership, isMessageBlocked } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { feedPreferences, feeds, memberships, messages } from '../../db/schema';
import { getMemberLocks, runTransaction } from '../../db/transaction';
import { eraseHighlights } from './highlights';
import type { FeedScope } from './readMessages';

/** Only this many of a group's newest messages are examined, however long its history is. */
const UNREAD_SCAN_LIMIT = 2 * MAX_UNREAD_COUNT;

// What was written before the member joined is not unread.
const readUpTo = sql`greatest(${feedPreferences.readUpTo}, ${memberships.joinedAt} - interval '1 ms')`;

export function selectFeedSummaries(db: Executor, viewerId: SQL): SQL<FeedSummary[]> {
  const unread = sql`lateral (
    select count(*) as count, max(created_at) as latest_at from (
      select id, author_id, kind, hidden, erased, created_at from ${messages}
      where ${messages.groupId} = ${memberships.groupId} and ${messages.createdAt} > ${readUpTo}
      order by ${messages.createdAt} desc limit ${UNREAD_SCAN_LIMIT}
    ) as recent
    where author_id is distinct from ${memberships.userId} and not hidden and not erased and kind <> 'highlight'
      and not ${isMessageBlocked(viewerId, { id: sql`recent.id`, authorId: sql`author_id` })}
  ) as unread`;
  const summary = selectObject({
    groupId: memberships.groupId,
    unreadCount: sql<number>`least(unread.count, ${MAX_UNREAD_COUNT})`,
    latestUnreadAt: formatInstant(sql`unread.latest_at`),
    readUpTo: formatInstant(readUpTo),
    muted: sql<boolean>`${feedPreferences.muted} is true`,
    sharesHighlights: sql<boolean>`${feedPreferences.sharesHighlights} is not false`,
  });
  const summaries = db
    .select({ summaries: aggregateArray(summary, [memberships.joinedAt, memberships.groupId]) })
    .from(memberships)
    .leftJoin(
      feedPreferences,
      and(
        eq(feedPreferences.userId, memberships.userId),
        eq(feedPreferences.groupId, memberships.groupId),
      ),
    )
    .crossJoin(unread)
    .where(isActiveMembership({ userId: viewerId }));
  return sql`${summaries}`;
}

export const listFeedSummaries = defineJsonQuery(
  'get_feed_summaries',
  (db, readKey: KeyReader<{ viewerId: string }>) =>
    selectFeedSummaries(db, readKey('viewerId', 'uuid')),
);

/** The read marker never moves back, and never past the group's latest change. */
export async function updateFeedPreferences(
  context: ServerContext,
  { groupId, viewerId }: FeedScope,
  changes: { muted?: boolean; sharesHighlights?: boolean; readUpTo?: string },
): Promise<void> {
  const clampedReadUpTo =
    changes.readUpTo === undefined
      ? null
      : sql`(
          select least(${feeds.changedAt}, ${new Date(changes.readUpTo)}) from ${feeds}
          where ${eq(feeds.groupId, groupId)}
        )`;
  const { muted, sharesHighlights } = changes;
  const locks =
    sharesHighlights === false
      ? { actorId: viewerId, groupIds: [groupId] }
      : getMemberLocks(viewerId, groupId);
  await runTransaction(context, locks, async (tx) => {
    const { db, publish } = tx;
    if (sharesHighlights === false) await eraseHighlights(tx, viewerId, groupId);
    publish('feedPreferences.changed', { userId: viewerId });
    await db
      .insert(feedPreferences)
      .values({ groupId, userId: viewerId, muted, sharesHighlights, readUpTo: clampedReadUpTo })
      .onConflictDoUpdate({
        target: [feedPreferences.userId, feedPreferences.groupId],
        set: {
          muted,
          sharesHighlights,
          readUpTo: sql`greatest(${feedPreferences.readUpTo}, excluded.read_up_to)`,
        },
      });
  });
}
