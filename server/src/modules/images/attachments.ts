import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { images } from '../../db/schema';
import { createFieldError } from '../../lib/apiError';

export interface ImageUpload {
  imageId: string;
  groupId: string;
  uploaderId: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export function matchesUpload({ imageId, groupId, uploaderId }: ImageUpload): SQL | undefined {
  return and(
    eq(images.id, imageId),
    eq(images.groupId, groupId),
    eq(images.uploaderId, uploaderId),
  );
}

/**
 * Claims an upload for one message or as the group's image, which stops it from expiring.
 * An image can be attached only once, so a hidden one cannot return in another message.
 */
export async function attachImage(db: Executor, upload: ImageUpload): Promise<ImageSize> {
  const [size] = await db
    .update(images)
    .set({ expiresAt: null })
    .where(and(matchesUpload(upload), isNotNull(images.expiresAt)))
    .returning({ width: images.width, height: images.height });
  if (!size)
    throw createFieldError(
      'imageId',
      "Expected the caller's own unattached upload to this group",
      'image_unavailable',
    );
  return size;
}

export async function deleteImage(db: Executor, imageId: string): Promise<void> {
  await db.delete(images).where(eq(images.id, imageId));
}

export async function deleteUnattachedImages({ db, clock }: ServerContext): Promise<void> {
  await db.delete(images).where(lte(images.expiresAt, new Date(clock.now())));
}
