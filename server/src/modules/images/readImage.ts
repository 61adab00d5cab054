import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isBlocking } from '../../db/conditions';
import { definePreparedQuery } from '../../db/preparedQuery';
import { groups, images, messages } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';

interface ImageUsage {
  uploaderId: string;
  groupOwnerId: string;
  isUnattached: boolean;
  isGroupImage: boolean;
  isUploaderBlocked: boolean;
  message: { hidden: boolean; erased: boolean } | null;
}

const getImageQuery = definePreparedQuery((db) =>
  db
    .select({
      content: images.content,
      uploaderId: images.uploaderId,
      groupOwnerId: groups.ownerId,
      isUnattached: sql<boolean>`${images.expiresAt} is not null`,
      isGroupImage: sql<boolean>`${groups.imageId} is not distinct from ${images.id}`,
      isUploaderBlocked: isBlocking(sql.placeholder('viewerId'), images.uploaderId),
      message: { hidden: messages.hidden, erased: messages.erased },
    })
    .from(images)
    .innerJoin(groups, eq(groups.id, images.groupId))
    .leftJoin(messages, eq(messages.imageId, images.id))
    .where(eq(images.id, sql.placeholder('imageId')))
    .prepare('read_image'),
);

function canViewImage(usage: ImageUsage, viewerId: string): boolean {
  const { message } = usage;
  const isUploader = usage.uploaderId === viewerId;
  if (!message) return usage.isGroupImage || (usage.isUnattached && isUploader);
  if (message.erased || usage.isUploaderBlocked) return false;
  // The owner reviews hidden messages, except their own.
  return !message.hidden || (usage.groupOwnerId === viewerId && !isUploader);
}

/** Returns the JPEG for a viewer who is known to be a member of the image's group. */
export async function readImage(
  { db }: ServerContext,
  imageId: string,
  viewerId: string,
): Promise<Buffer> {
  const [image] = await getImageQuery(db).execute({ imageId, viewerId });
  if (!image || !canViewImage(image, viewerId)) throw createNotFoundError();
  return image.content;
}
