import type { MessageKind } from '@wayfellow/core/contracts/feed';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { formatInstant } from '../../lib/jsonQuery';
import { users } from '../accounts/tables';
import { feeds, messages } from './tables';

export interface MessageFields {
  id: string;
  authorId: string;
  kind: MessageKind;
  body: string;
  offensive: boolean;
}

/** By message id. */
export type CreationTimes = Map<string, string>;

const getInsertQuery = definePreparedQuery((db) => {
  const rowCount = sql`${sql.placeholder('rowCount')}::int`;
  // Not an array parameter, for which PostgreSQL would plan every execution again.
  const authorIds = sql`array(
    select (value->>'authorId')::uuid from json_array_elements(${sql.placeholder('rows')}))`;
  // The lock waits for an erasure of the author's account, after which the row is left out.
  const incoming = db.$with('incoming', {}).as(sql`
    select fields, position
    from json_array_elements(${sql.placeholder('rows')}) with ordinality as input(fields, position)
    join ${users} on ${users.id} = (fields->>'authorId')::uuid
    where ${users.id} = any(${authorIds}) and ${users.status} <> 'deleted'
    order by ${users.id} for share of ${users}`);
  const feed = db.$with('feed', {}).as(sql`
    insert into ${feeds} (group_id, changed_at)
    select ${sql.placeholder('groupId')}, ${sql.placeholder('now')} from incoming having count(*) > 0
    on conflict (group_id) do update
    set changed_at = greatest(excluded.changed_at, ${feeds.changedAt} + ${rowCount} * interval '1 ms')
    returning *`);
  const changedAt = sql`feed.changed_at - (${rowCount} - position) * interval '1 ms'`;
  const newRows = db
    .select({
      id: sql`(fields->>'id')::uuid`.as('id'),
      groupId: sql`feed.group_id`.as('group_id'),
      authorId: sql`(fields->>'authorId')::uuid`.as('author_id'),
      kind: sql`fields->>'kind'`.as('kind'),
      body: sql`fields->>'body'`.as('body'),
      imageId: sql`null`.as('image_id'),
      imageAspectRatio: sql`null`.as('image_aspect_ratio'),
      offensive: sql`(fields->>'offensive')::boolean`.as('offensive'),
      hidden: sql`false`.as('hidden'),
      erased: sql`false`.as('erased'),
      createdAt: changedAt.as('created_at'),
      changedAt: changedAt.as('changed_at'),
    })
    .from(sql`incoming, feed`);
  return db
    .with(incoming, feed)
    .insert(messages)
    .select(newRows)
    .onConflictDoNothing({ target: messages.id })
    .returning({ id: messages.id, createdAt: formatInstant(messages.createdAt) })
    .prepare('insert_messages');
});

/**
 * Appends `rows`, whose ids differ, to a group's feed in one statement. The result leaves out a
 * row whose id is already stored or whose author has been deleted.
 */
export async function insertMessages(
  db: Executor,
  { groupId, rows, now }: { groupId: string; rows: MessageFields[]; now: number },
): Promise<CreationTimes> {
  const insertedRows = await getInsertQuery(db).execute({
    groupId,
    now: new Date(now),
    rows: JSON.stringify(rows),
    rowCount: rows.length,
  });
  return new Map(insertedRows.map(({ id, createdAt }) => [id, createdAt]));
}
