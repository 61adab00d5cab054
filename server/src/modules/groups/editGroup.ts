import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { attachImage, deleteImage } from '../images/attachments';
import { lockOwnedGroup, type OwnerRequest } from './lockGroup';
import { groups } from './tables';

interface GroupChanges {
  name?: string;
  /** Null removes the image. */
  imageId?: string | null;
}

export async function updateGroup(
  { db, events }: ServerContext,
  request: OwnerRequest,
  changes: GroupChanges,
): Promise<void> {
  const { groupId, ownerId } = request;
  await runTransaction(db, async (tx) => {
    const group = await lockOwnedGroup(tx, request);
    const { name = group.name, imageId = group.imageId } = changes;
    if (imageId !== group.imageId) {
      if (imageId) await attachImage(tx, { imageId, groupId, uploaderId: ownerId });
      if (group.imageId) await deleteImage(tx, group.imageId);
    }
    await tx.update(groups).set({ name, imageId }).where(eq(groups.id, groupId));
  });
  events.publish('group.changed', { groupId });
}

export async function deleteGroup(
  { db, events }: ServerContext,
  request: OwnerRequest,
): Promise<void> {
  const { groupId } = request;
  await runTransaction(db, async (tx) => {
    await lockOwnedGroup(tx, request);
    await tx.delete(groups).where(eq(groups.id, groupId));
  });
  events.publish('membership.ended', { groupId });
}
