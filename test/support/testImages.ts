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

export async function setProfilePhoto(user: TestUser, bytes?: Buffer) {
  return user.call(
    imageRoutes.setProfilePhoto,
    {},
    {
      headers: { 'Content-Type': 'image/jpeg' },
      data: bytes ?? (await createImage().jpeg().toBuffer()),
    },
  );
}

export async function downloadImage(user: TestUser, imageUrl: string) {
  const { token } = await user.getTokens();
  const response = await fetch(user.server.url + imageUrl, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`GET ${imageUrl} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
