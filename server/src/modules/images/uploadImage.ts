import { getImageUrl, type UploadedImage } from '@wayfellow/core/contracts/images';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { images } from '../../db/schema';
import { getMemberLocks, runTransaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { consumeRateLimit } from '../rateLimits';
import { matchesUpload, type ImageUpload } from './attachments';
import { encodePhoto } from './encodePhoto';

const UNATTACHED_LIFETIME_MS = DAY_MS;

async function findUpload(db: Executor, upload: ImageUpload): Promise<UploadedImage | undefined> {
  const [image] = await db
    .select({ id: images.id, width: images.width, height: images.height })
    .from(images)
    .where(matchesUpload(upload));
  return image && { ...image, imageUrl: getImageUrl(image.id) };
}

export function consumeUploadLimit(context: ServerContext, uploaderId: string): Promise<void> {
  return consumeRateLimit(context, {
    name: 'image_upload',
    subject: uploaderId,
    maxCount: context.settings.MESSAGES_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
}

/** Repeating an upload returns the first result. */
export async function uploadImage(
  context: ServerContext,
  upload: ImageUpload,
  bytes: Buffer,
): Promise<UploadedImage> {
  const { imageId, groupId, uploaderId } = upload;
  const existingImage = await findUpload(context.db, upload);
  if (existingImage) return existingImage;

  await consumeUploadLimit(context, uploaderId);
  const photo = await encodePhoto(bytes);
  // The account or the group can be deleted while the photo is received and encoded.
  const locks = getMemberLocks(uploaderId, groupId);
  const image = await runTransaction(context, locks, async ({ db, now }) => {
    await db
      .insert(images)
      .values({
        id: imageId,
        groupId,
        uploaderId,
        ...photo,
        createdAt: new Date(now),
        expiresAt: new Date(now + UNATTACHED_LIFETIME_MS),
      })
      .onConflictDoNothing();
    return findUpload(db, upload);
  });
  if (!image)
    throw new ApiError(409, 'conflict', `imageId ${imageId} is already in use`, {
      reason: 'image_id_taken',
    });
  return image;
}
