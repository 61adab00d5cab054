import type { MessagePreview, Overview } from '@wayfellow/core/contracts/home';
import type { Feed } from './feedState';

/**
 * The socket keeps a synced feed current, so a new message needs no new overview. A restored feed
 * counts only where it is newer than the overview, since its other messages may have been deleted.
 */
export function findLatestMessage(
  { messages, cursor, hasOlder }: Feed,
  overview: Overview,
  groupId: string,
): MessagePreview | null {
  const message = messages.findLast(
    ({ kind, hidden, erased }) => kind !== 'highlight' && !hidden && !erased,
  );
  if (message && (cursor !== null || message.createdAt > overview.readAt))
    return { ...message, body: message.offensive ? null : message.body };
  if (cursor !== null && !hasOlder) return null;
  return overview.groups.find((group) => group.groupId === groupId)?.latestMessage ?? null;
}
