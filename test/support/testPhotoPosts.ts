import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { uploadImage } from './testImages';
import type { TestUser } from './testUsers';

export async function sendPhotoPost(author: TestUser, groupId: string, body: string) {
  const { id: imageId } = await uploadImage(author, groupId);
  return author.call(feedRoutes.sendMessage, {
    params: { id: groupId },
    body: { id: randomUUID(), kind: 'post', body, imageId },
  });
}
