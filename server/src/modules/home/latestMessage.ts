import type { MessagePreview } from '@wayfellow/core/contracts/home';
import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { isMessageBlocked } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { selectObject } from '../../db/jsonQuery';
import { groups, messages, users } from '../../db/schema';

const MAX_PREVIEW_LENGTH = 120;
/** Only this many of a group's newest messages are examined, however long its history is. */
const SCAN_LIMIT = 200;

/** For the outer query's group. */
export function selectLatestMessage(db: Executor, viewerId: SQL): SQL<MessagePreview | null> {
  const recent = db
    .select()
    .from(messages)
    .where(eq(messages.groupId, groups.id))
    .orderBy(desc(messages.createdAt))
    .limit(SCAN_LIMIT)
    .as('recent');
  const preview = db
    .select({
      preview: selectObject({
        id: recent.id,
        authorId: recent.authorId,
        authorName: users.displayName,
        body: sql`case when not ${recent.offensive} then left(${recent.body}, ${MAX_PREVIEW_LENGTH}) end`,
      }),
    })
    .from(recent)
    .leftJoin(users, eq(users.id, recent.authorId))
    .where(
      and(
        ne(recent.kind, 'highlight'),
        not(recent.hidden),
        not(recent.erased),
        not(isMessageBlocked(viewerId, recent)),
      ),
    )
    .orderBy(desc(recent.createdAt))
    .limit(1);
  return sql`${preview}`;
}
