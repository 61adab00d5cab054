import { randomUUID } from 'node:crypto';
import { feedRoutes, type MessagePageQuery } from '@wayfellow/core/contracts/feed';
import type { Api } from '@/api/api';

type Caller = Pick<Api, 'call'>;

export function sendChat(author: Caller, groupId: string, body: string, id: string = randomUUID()) {
  return author.call(feedRoutes.sendMessage, {
    params: { id: groupId },
    body: { id, kind: 'chat', body },
  });
}

export function sendReaction(user: Caller, messageId: string, emoji: string) {
  return user.call(feedRoutes.setReaction, { params: { id: messageId }, body: { emoji } });
}

export function listMessages(
  viewer: Caller,
  groupId: string,
  query: Partial<MessagePageQuery> = {},
) {
  return viewer.call(feedRoutes.listMessages, { params: { id: groupId }, query });
}

export async function listBodies(
  viewer: Caller,
  groupId: string,
  query?: Partial<MessagePageQuery>,
) {
  return (await listMessages(viewer, groupId, query)).messages.map((message) => message.body);
}
