import type { Block } from '@wayfellow/core/contracts/safety';
import { and, desc, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { createFieldError } from '../../lib/apiError';
import { lockExistingMembers } from '../accounts/lockMember';
import { users } from '../accounts/tables';
import { messages } from '../feed/tables';
import { blockedMessages, blocks } from './tables';

export async function blockUser(
  { db, clock, events }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createFieldError('userId', "You can't block yourself.");
  await runTransaction(db, async (tx) => {
    await lockExistingMembers(tx, [blockerId, blockedId]);
    await tx
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: new Date(clock.now()) })
      .onConflictDoNothing();
  });
  events.publish('blocks.changed', { userId: blockerId });
}

export async function unblockUser(
  { db, events }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  events.publish('blocks.changed', { userId: blockerId });
}

export async function listBlocks({ db }: ServerContext, blockerId: string): Promise<Block[]> {
  const rows = await db
    .select({ userId: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt), users.displayName);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Must run before the feed module anonymises the user's messages. */
export async function eraseBlocks(tx: Executor, userId: string): Promise<void> {
  const messagesByBlocker = tx
    .select({ blockerId: blocks.blockerId, messageId: messages.id })
    .from(blocks)
    .innerJoin(messages, eq(messages.authorId, blocks.blockedId))
    .where(eq(blocks.blockedId, userId));
  await tx.insert(blockedMessages).select(messagesByBlocker);
  await tx.delete(blockedMessages).where(eq(blockedMessages.blockerId, userId));
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
