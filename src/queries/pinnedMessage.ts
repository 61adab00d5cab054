import { feedRoutes, type Message } from '@wayfellow/core/contracts/feed';
import { getCachedGroups } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getGroupKey } from './queryKeys';
import { refreshQueries } from './refreshQueries';

export function createPinnedMessageQuery(
  { api }: QueryContext,
  id: string,
): QueryDefinition<Message | null> {
  return {
    queryKey: getGroupKey(id, 'pin'),
    queryFn: async () => (await api.call(feedRoutes.getPinnedMessage, { params: { id } })).message,
  };
}

export async function setPinnedMessage(
  { api, queryClient }: QueryContext,
  id: string,
  message: Message | null,
): Promise<void> {
  await api.call(feedRoutes.setPinnedMessage, {
    params: { id },
    body: { messageId: message?.id ?? null },
  });
  queryClient.setQueryData(getGroupKey(id, 'pin'), message);
}

/** Hides each cached pin that matches at once, without waiting for a response. */
export function evictPinnedMessages(
  { queryClient }: QueryContext,
  isMatch: (message: Message) => boolean,
): void {
  queryClient.setQueriesData<Message | null>(
    { predicate: ({ queryKey }) => queryKey.at(-1) === 'pin' },
    (message) => (message && isMatch(message) ? null : undefined),
  );
}

export function registerPinInvalidation(context: QueryContext): void {
  const { socket, queryClient } = context;
  const refreshPin = ({ groupId }: { groupId: string }): Promise<void> =>
    refreshQueries(queryClient, getGroupKey(groupId, 'pin'));

  for (const type of ['message.hidden', 'message.changed'] as const) {
    socket.subscribe(type, (message) => {
      evictPinnedMessages(context, ({ id }) => id === message.id);
      return refreshPin(message);
    });
  }
  socket.subscribe('feed.changed', refreshPin);
  socket.subscribe('blocks.changed', () =>
    getCachedGroups(context)?.map(({ id }) => refreshPin({ groupId: id })),
  );
}
