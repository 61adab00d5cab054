import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database';
import { createFieldError } from '../../lib/apiError';
import { images } from './tables';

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
export async function attachImage(tx: Executor, upload: ImageUpload): Promise<ImageSize> {
  const [size] = await tx
    .update(images)
    .set({ expiresAt: null })
    .where(and(matchesUpload(upload), isNotNull(images.expiresAt)))
    .returning({ width: images.width, height: images.height });
  if (!size) throw createFieldError('imageId', "That photo isn't available. Please add it again.");
  return size;
}

export async function deleteImage(tx: Executor, imageId: string): Promise<void> {
  await tx.delete(images).where(eq(images.id, imageId));
}
