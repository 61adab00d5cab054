import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import sharp from 'sharp';
import type { TestUser } from './testUsers';

export async function sendPhotoPost(author: TestUser, groupId: string, body: string) {
  const imageId = randomUUID();
  const canvas = sharp({
    create: { width: 320, height: 200, channels: 3, background: 'seagreen' },
  });
  await author.api.sendRequest({
    method: 'PUT',
    url: `/groups/${groupId}/images/${imageId}`,
    data: await canvas.jpeg().toBuffer(),
  });
  return author.call(feedRoutes.sendMessage, {
    params: { id: groupId },
    body: { id: randomUUID(), kind: 'post', body, imageId },
  });
}
