import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource, WithSubqueryWithSelection } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { feeds, messages } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../lib/apiError';

export const WITHOUT_IMAGE = { imageId: null, imageAspectRatio: null };
export const ERASED_CONTENT = {
  ...WITHOUT_IMAGE,
  erased: true,
  body: '',
  highlight: null,
  offensive: false,
};

type AdvancedFeed = WithSubqueryWithSelection<Pick<typeof feeds, 'changedAt'>, 'advanced_feed'>;

interface MessageUpdate {
  groupId: string;
  messageIds: string[];
  changes?: PgUpdateSetSource<typeof messages>;
}

/** `advanceFeed` as a common table expression, with the placeholders `groupId`, `changeCount` and `now`. */
export function withAdvancedFeed(db: Executor): AdvancedFeed {
  const earliestEnd = sql`${feeds.changedAt} + ${sql.placeholder('changeCount')} * interval '1 ms'`;
  return db.$with('advanced_feed').as(
    db
      .insert(feeds)
      .values({ groupId: sql.placeholder('groupId'), changedAt: sql.placeholder('now') })
      .onConflictDoUpdate({
        target: feeds.groupId,
        set: { changedAt: sql`greatest(excluded.changed_at, ${earliestEnd})` },
      })
      .returning({ changedAt: feeds.changedAt }),
  );
}

const getAdvanceQuery = definePreparedQuery((db) => {
  const feed = withAdvancedFeed(db);
  return db.with(feed).select().from(feed).prepare('advance_feed');
});

/** Reserves `changeCount` consecutive milliseconds of the locked group's feed; returns the last. */
export async function advanceFeed(
  { db, now }: Transaction,
  groupId: string,
  changeCount: number,
): Promise<Date> {
  const [feed] = await getAdvanceQuery(db).execute({ groupId, changeCount, now: new Date(now) });
  if (!feed) throw createNotFoundError();
  return feed.changedAt;
}

/** The only way to change stored messages. It gives each a new `changedAt` of its own. */
export async function updateMessages(
  tx: Transaction,
  { groupId, messageIds, changes }: MessageUpdate,
): Promise<void> {
  const lastChangedAt = await advanceFeed(tx, groupId, messageIds.length);
  const changedAt = sql`${lastChangedAt}::timestamptz - (target.ordinal - 1) * interval '1 ms'`;
  await tx.db
    .update(messages)
    .set({ ...changes, changedAt })
    .from(sql`unnest(${sql.param(messageIds)}::uuid[]) with ordinality as target(id, ordinal)`)
    .where(eq(messages.id, sql`target.id`));
  if (!changes) return;

  // The quotes in replies have changed too.
  const replies = await tx.db
    .select({ id: messages.id })
    .from(messages)
    .where(sql`${messages.replyToId} = any(${sql.param(messageIds)})`);
  if (replies.length === 0) return;
  await updateMessages(tx, { groupId, messageIds: replies.map(({ id }) => id) });
  tx.publish('feed.changed', { groupId });
}
