import { randomUUID } from 'node:crypto';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import sharp from 'sharp';
import type { TestUser } from './testUsers';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Uploads `bytes`, by default a small JPEG, labelled as a JPEG whatever it is. */
export async function uploadImage(
  user: TestUser,
  groupId: string,
  { bytes, imageId = randomUUID() }: { bytes?: Buffer; imageId?: string } = {},
) {
  return user.call(
    imageRoutes.uploadImage,
    { params: { id: groupId, imageId } },
    {
      headers: { 'Content-Type': 'image/jpeg' },
      data: bytes ?? (await createImage().jpeg().toBuffer()),
    },
  );
}
