import type { Block } from '@wayfellow/core/contracts/safety';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { blocks, users } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { createFieldError, createNotFoundError } from '../../lib/apiError';

export async function blockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw createFieldError('userId', 'Expected a user other than the caller', 'block_self');
  }
  const locks = { actorId: blockerId, userIds: [blockedId] };
  await runTransaction(context, locks, async ({ db, now, publish }) => {
    const isExistingUser = and(eq(users.id, blockedId), ne(users.status, 'deleted'));
    if ((await db.$count(users, isExistingUser)) === 0) throw createNotFoundError();
    await db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: new Date(now) })
      .onConflictDoNothing();
    publish('blocks.changed', { userId: blockerId });
  });
}

export function unblockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return runTransaction(context, { actorId: blockerId }, async ({ db, publish }) => {
    await db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    publish('blocks.changed', { userId: blockerId });
  });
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
