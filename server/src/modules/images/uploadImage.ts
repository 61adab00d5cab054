import { getImageUrl, type UploadedImage } from '@wayfellow/core/contracts/images';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { lockGroup } from '../groups/lockGroup';
import { consumeRateLimit } from '../rateLimits/service';
import { matchesUpload, type ImageUpload } from './attachments';
import { encodePhoto } from './encodePhoto';
import { images } from './tables';

const UNATTACHED_LIFETIME_MS = DAY_MS;

async function findUpload(db: Executor, upload: ImageUpload): Promise<UploadedImage | undefined> {
  const [image] = await db
    .select({ id: images.id, width: images.width, height: images.height })
    .from(images)
    .where(matchesUpload(upload));
  return image && { ...image, imageUrl: getImageUrl(image.id) };
}

/** Repeating an upload returns the first result. */
export async function uploadImage(
  context: ServerContext,
  upload: ImageUpload,
  bytes: Buffer,
): Promise<UploadedImage> {
  const { db, clock, settings } = context;
  const { imageId, groupId, uploaderId } = upload;
  const existingImage = await findUpload(db, upload);
  if (existingImage) return existingImage;

  await consumeRateLimit(context, {
    name: 'image_upload',
    subject: uploaderId,
    maxCount: settings.MESSAGES_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  const photo = await encodePhoto(bytes);
  const now = clock.now();
  const image = await runTransaction(db, async (tx) => {
    // The account or the group can be deleted while the photo is received and encoded.
    if (!(await lockMember(tx, uploaderId))) throw createUnauthorizedError();
    await lockGroup(tx, groupId);
    await tx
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
    return findUpload(tx, upload);
  });
  if (!image) throw new ApiError(409, 'conflict', "That photo couldn't be saved. Add it again.");
  return image;
}
