import type { Block } from '@wayfellow/core/contracts/safety';
import { and, desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { createFieldError } from '../../lib/apiError';
import { lockExistingMembers } from '../accounts/lockMember';
import { users } from '../accounts/tables';
import { blocks } from './tables';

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
