import { and, eq } from 'drizzle-orm';
import type { ErasureRequest, ServerContext } from '../../context';
import { images } from '../images/tables';
import { groups } from './tables';

/** Unsets every group image that the erased user uploaded, also in groups that they have left. */
export async function clearGroupImages(
  { events }: ServerContext,
  { tx, userId, afterCommit }: ErasureRequest,
): Promise<void> {
  const changedGroups = await tx
    .update(groups)
    .set({ imageId: null })
    .from(images)
    .where(
      and(
        eq(images.uploaderId, userId),
        eq(images.groupId, groups.id),
        eq(images.id, groups.imageId),
      ),
    )
    .returning({ groupId: groups.id });
  for (const { groupId } of changedGroups) {
    afterCommit(() => events.publish('group.changed', { groupId }));
  }
}
