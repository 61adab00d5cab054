import type { Message } from '@wayfellow/core/contracts/feed';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { formatInstant, selectObject } from '../../lib/jsonQuery';
import { users } from '../accounts/tables';
import { blockedMessages, blocks } from '../safety/tables';
import { messages, reactions } from './tables';

/** Uses the `viewerId` placeholder. True for a null `userId`, which is a deleted member. */
export function isNotBlockedByViewer(userId: SQLWrapper): SQL {
  return sql`(${userId} in (
    select ${blocks.blockedId} from ${blocks}
    where ${blocks.blockerId} = ${sql.placeholder('viewerId')}
  )) is not true`;
}

/** Uses the `viewerId` placeholder. A block also outlasts the blocked author's account. */
export function isVisibleToViewer({ id, authorId }: Record<'id' | 'authorId', SQLWrapper>): SQL {
  return sql`${isNotBlockedByViewer(authorId)} and (${authorId} is not null or ${id} not in (
    select ${blockedMessages.messageId} from ${blockedMessages}
    where ${blockedMessages.blockerId} = ${sql.placeholder('viewerId')}
  ))`;
}

/** Selects an unredacted Message from `messages` left-joined to its author in `users`. */
export function selectMessage(reactionFilter: SQL = sql`true`): SQL<Message> {
  const reactionList = sql<Message['reactions']>`array(
    select json_build_object(
      'userId', reactor.id, 'displayName', reactor.display_name, 'emoji', ${reactions.emoji}
    )
    from ${reactions} join ${users} as reactor on reactor.id = ${reactions.userId}
    where ${reactions.messageId} = ${messages.id} and ${reactionFilter}
    order by ${reactions.userId}
  )`;
  return selectObject({
    id: messages.id,
    groupId: messages.groupId,
    authorId: messages.authorId,
    authorName: users.displayName,
    kind: messages.kind,
    body: messages.body,
    imageUrl: sql<string | null>`${getImageUrl('')}::text || ${messages.imageId}`,
    imageAspectRatio: messages.imageAspectRatio,
    reactions: reactionList,
    offensive: messages.offensive,
    hidden: messages.hidden,
    erased: messages.erased,
    createdAt: formatInstant(messages.createdAt),
    changedAt: formatInstant(messages.changedAt),
  });
}
