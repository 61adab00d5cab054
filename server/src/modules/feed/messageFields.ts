import type { Message } from '@wayfellow/core/contracts/feed';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { blocks } from '../safety/tables';
import { messages, reactions } from './tables';

/** The format of `Date.toISOString`, in which comparing strings compares instants. */
export function formatInstant(instant: SQLWrapper): SQL<string> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Uses the `viewerId` placeholder. True for a null `userId`, which is a deleted member. */
export function isNotBlockedByViewer(userId: SQLWrapper): SQL {
  return sql`(${userId} in (
    select ${blocks.blockedId} from ${blocks}
    where ${blocks.blockerId} = ${sql.placeholder('viewerId')}
  )) is not true`;
}

/** Selects an unredacted Message from `messages` left-joined to its author in `users`. */
export function selectMessage(reactionFilter: SQL = sql`true`): SQL<Message> {
  const reactionList = sql`array(
    select json_build_object(
      'userId', reactor.id, 'displayName', reactor.display_name, 'emoji', ${reactions.emoji}
    )
    from ${reactions} join ${users} as reactor on reactor.id = ${reactions.userId}
    where ${reactions.messageId} = ${messages.id} and ${reactionFilter}
    order by ${reactions.userId}
  )`;
  // One JSON column decodes several times faster than fourteen mapped ones.
  return sql`(select row_to_json(message) from (select
    ${messages.id},
    ${messages.groupId} as "groupId",
    ${messages.authorId} as "authorId",
    ${users.displayName} as "authorName",
    ${messages.kind},
    ${messages.body},
    ${getImageUrl('')}::text || ${messages.imageId} as "imageUrl",
    ${messages.imageAspectRatio} as "imageAspectRatio",
    ${reactionList} as reactions,
    ${messages.offensive},
    ${messages.hidden},
    ${messages.erased},
    ${formatInstant(messages.createdAt)} as "createdAt",
    ${formatInstant(messages.changedAt)} as "changedAt"
  ) as message)`;
}
