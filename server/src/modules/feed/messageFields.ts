import type { Message } from '@wayfellow/core/contracts/feed';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isBlocking, isMessageBlocked } from '../../db/conditions';
import { formatInstant } from '../../db/formatInstant';
import { messages, reactions, users } from '../../db/schema';
const reactors = alias(users, 'reactor');

/** A reaction advances `changedAt`, so an unchanged message needs no lookup. */
function selectReactions(viewerId: SQLWrapper | undefined): SQL<Message['reactions']> {
  const isVisible = viewerId && not(isBlocking(viewerId, reactions.userId));
  return sql`case when ${eq(messages.changedAt, messages.createdAt)} then '{}' else array(
    select json_build_object(
      'userId', ${reactors.id}, 'displayName', ${reactors.displayName}, 'emoji', ${reactions.emoji}
    )
    from ${reactions} join ${users} as ${reactors} on ${eq(reactors.id, reactions.userId)}
    where ${and(eq(reactions.messageId, messages.id), isVisible)}
    order by ${reactions.userId}
  ) end`;
}

export const quotedMessages = alias(messages, 'quoted');
const quotedAuthors = alias(users, 'quoted_author');

function selectQuote(viewerId: SQLWrapper | undefined): SQL<Message['replyTo']> {
  const isVisible = and(
    eq(quotedMessages.id, messages.replyToId),
    not(quotedMessages.hidden),
    not(quotedMessages.erased),
    not(quotedMessages.offensive),
    viewerId && not(isMessageBlocked(viewerId, quotedMessages)),
  );
  return sql`case when ${messages.replyToId} is not null then (
    select json_build_object(
      'id', ${messages.replyToId}, 'body', ${quotedMessages.body}, 'highlight', ${quotedMessages.highlight},
      'authorId', ${quotedAuthors.id}, 'authorName', ${quotedAuthors.displayName}
    )
    from (select) as reply
    left join ${messages} as ${quotedMessages} on ${isVisible}
    left join ${users} as ${quotedAuthors} on ${eq(quotedAuthors.id, quotedMessages.authorId)}
  ) end`;
}

const messageColumns = {
  id: messages.id,
  groupId: messages.groupId,
  authorId: messages.authorId,
  authorName: users.displayName,
  kind: messages.kind,
  highlight: messages.highlight,
  body: messages.body,
  imageUrl: sql<string | null>`${getImageUrl('')}::text || ${messages.imageId}`,
  imageAspectRatio: messages.imageAspectRatio,
  offensive: messages.offensive,
  hidden: messages.hidden,
  erased: messages.erased,
  createdAt: formatInstant(messages.createdAt),
  changedAt: formatInstant(messages.changedAt),
};

/**
 * Selects an unredacted Message from `messages` left-joined to its author in `users`. With
 * `viewerId`, it omits the reactions and quotes of users whom that viewer blocks.
 */
export function selectMessage(viewerId?: SQLWrapper): typeof messageColumns & {
  reactions: SQL<Message['reactions']>;
  replyTo: SQL<Message['replyTo']>;
} {
  return {
    ...messageColumns,
    reactions: selectReactions(viewerId),
    replyTo: selectQuote(viewerId),
  };
}
