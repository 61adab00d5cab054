import { decideCheerDelivery } from '@wayfellow/core/motivation/cheers';
import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking } from '../../db/conditions';
import { cheers, feedPreferences, memberships } from '../../db/schema';
import { getMemberLocks, runTransaction } from '../../db/transaction';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/apiError';

export async function sendCheer(
  context: ServerContext,
  sender: Viewer,
  { groupId, recipientId }: { groupId: string; recipientId: string },
): Promise<void> {
  if (recipientId === sender.id) {
    throw createFieldError('userId', 'Expected a user other than the caller', 'cheer_self');
  }
  const locks = { ...getMemberLocks(sender.id, groupId), userIds: [recipientId] };
  await runTransaction(context, locks, async ({ db, now, publish }) => {
    const [relation] = await db
      .select({
        senderBlocksRecipient: isBlocking(sender.id, recipientId),
        recipientBlocksSender: isBlocking(recipientId, sender.id),
        recipientMutedGroup: sql<boolean>`coalesce(${feedPreferences.muted}, false)`,
      })
      .from(memberships)
      .leftJoin(
        feedPreferences,
        and(eq(feedPreferences.groupId, groupId), eq(feedPreferences.userId, recipientId)),
      )
      .where(isActiveMembership({ groupId, userId: recipientId }));
    if (!relation) throw createNotFoundError();

    const delivery = decideCheerDelivery(relation);
    if (delivery === 'rejected') {
      throw new ApiError(403, 'member_blocked', `The caller blocks userId ${recipientId}`);
    }
    const { rowCount } = await db
      .insert(cheers)
      .values({
        senderId: sender.id,
        date: sender.today,
        recipientId,
        groupId,
        sentAt: new Date(now),
        hidden: delivery === 'hidden',
      })
      .onConflictDoNothing();
    if (rowCount && delivery === 'live')
      publish('cheer.received', { groupId, userId: recipientId });
  });
}
