import { decideCheerDelivery } from '@wayfellow/core/motivation/cheers';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError, createNotFoundError } from '../../lib/apiError';
import { lockExistingMembers } from '../accounts/lockMember';
import { feedPreferences } from '../feed/tables';
import { isActiveMembershipIn } from '../groups/queries';
import { memberships } from '../groups/tables';
import { blocks } from '../safety/tables';
import { cheers } from './tables';

function buildBlockCondition(blockerId: string, blockedId: string): SQL<boolean> {
  const isMatch = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
  return sql<boolean>`exists (select from ${blocks} where ${isMatch})`;
}

export async function sendCheer(
  { db, clock, events }: ServerContext,
  sender: Viewer,
  { groupId, recipientId }: { groupId: string; recipientId: string },
): Promise<void> {
  if (recipientId === sender.id) {
    throw new ApiError(422, 'invalid', 'Cheers are for your friends. Pick one of them.');
  }
  const shouldAnnounce = await runTransaction(db, async (tx) => {
    await lockExistingMembers(tx, [sender.id, recipientId]);
    const [relation] = await tx
      .select({
        senderBlocksRecipient: buildBlockCondition(sender.id, recipientId),
        recipientBlocksSender: buildBlockCondition(recipientId, sender.id),
        recipientMutedGroup: sql<boolean>`coalesce(${feedPreferences.muted}, false)`,
      })
      .from(memberships)
      .leftJoin(
        feedPreferences,
        and(eq(feedPreferences.groupId, groupId), eq(feedPreferences.userId, recipientId)),
      )
      .where(and(isActiveMembershipIn(groupId), eq(memberships.userId, recipientId)));
    if (!relation) throw createNotFoundError();
    const delivery = decideCheerDelivery(relation);
    if (delivery === 'refused') {
      throw new ApiError(
        403,
        'member_blocked',
        "You've blocked this member. Unblock them to cheer.",
      );
    }

    const insertedRows = await tx
      .insert(cheers)
      .values({
        senderId: sender.id,
        date: sender.today,
        recipientId,
        groupId,
        sentAt: new Date(clock.now()),
        hidden: delivery === 'hidden',
      })
      .onConflictDoNothing()
      .returning({ date: cheers.date });
    return insertedRows.length > 0 && delivery === 'live';
  });
  if (shouldAnnounce) events.publish('cheer.received', { groupId, userId: recipientId });
}
