import { deriveHighlights } from '@wayfellow/core/motivation/highlights';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { groups } from '../db/schema';
import { runTransaction } from '../db/transaction';
import { listGroupsDueForHighlights, saveHighlights } from '../modules/feed';
import { getGroupFacts } from './highlightFacts';

async function postGroupHighlights(
  context: ServerContext,
  group: { id: string; ownerId: string },
): Promise<void> {
  const derivation = { groupId: group.id, derivedAt: new Date(context.clock.now()) };
  const highlights = deriveHighlights(await getGroupFacts(context, group));
  await runTransaction(context, { groupIds: [group.id] }, async (tx) => {
    const isDeleted = (await tx.db.$count(groups, eq(groups.id, group.id))) === 0;
    if (!isDeleted) await saveHighlights(tx, derivation, highlights);
  });
}

export async function postDueHighlights(context: ServerContext): Promise<void> {
  for (const group of await listGroupsDueForHighlights(context.db, context.clock.now())) {
    await postGroupHighlights(context, group).catch((error: unknown) =>
      context.log.error({ err: error, groupId: group.id }, 'Could not post highlights'),
    );
  }
}
