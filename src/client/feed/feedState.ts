import { MAX_UNREAD_COUNT, type Message } from '@wayfellow/core/contracts/feed';
import { redactQuote } from '@wayfellow/core/messageVisibility';

/** The phone's copy of the newest part of one group's feed. */
export interface Feed {
  /** Oldest first. Erased messages stay, so that a late event cannot bring one back. */
  messages: Message[];
  hasOlder: boolean;
  /** When an HTTP response last confirmed the feed; null until the first one. */
  updatedAt: number | null;
  /** The `changedAt` up to which HTTP responses have covered every change; null before a reload. */
  cursor: string | null;
  /** Why the latest sync failed; null after a successful one. */
  error: unknown;
}

/** The cursor of a group without messages. */
export const INITIAL_CURSOR = new Date(0).toISOString();

export const EMPTY_FEED: Feed = {
  messages: [],
  hasOlder: false,
  updatedAt: null,
  cursor: null,
  error: null,
};

/**
 * Keeps the latest version of each message, whatever the order of arrival. Unchanged messages keep
 * their identity. The server's instants have one format, so they compare as strings.
 */
export function mergeMessages(current: Message[], incoming: readonly Message[]): Message[] {
  const messageById = new Map(current.map((message) => [message.id, message]));
  let hasChanged = false;
  for (const message of incoming) {
    const knownMessage = messageById.get(message.id);
    if (knownMessage && knownMessage.changedAt >= message.changedAt) continue;
    messageById.set(message.id, message);
    hasChanged = true;
  }
  if (!hasChanged) return current;
  return [...messageById.values()].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}

/** Ignores changes to history that is not loaded, since adding one would leave a gap. */
export function applyChanges(
  { messages, hasOlder }: Pick<Feed, 'messages' | 'hasOlder'>,
  changes: readonly Message[],
): Message[] {
  const loadedFrom = hasOlder ? (messages[0]?.createdAt ?? '') : '';
  return mergeMessages(
    messages,
    changes.filter((message) => message.createdAt >= loadedFrom),
  );
}

export function getLaterInstant(first: string, second: string): string {
  return first > second ? first : second;
}

export function advanceCursor(cursor: string, messages: readonly Message[]): string {
  return messages.map((message) => message.changedAt).reduce(getLaterInstant, cursor);
}

/** Whether every message after `createdAt` is loaded, or as many as an unread count can show. */
export function isLoadedBackTo(
  { messages, hasOlder }: Pick<Feed, 'messages' | 'hasOlder'>,
  createdAt: string,
): boolean {
  return (
    !hasOlder || (messages[0]?.createdAt ?? '') <= createdAt || messages.length >= MAX_UNREAD_COUNT
  );
}

export function omitMember(messages: readonly Message[], userId: string): Message[] {
  return messages
    .filter(({ authorId }) => authorId !== userId)
    .map((message) => ({
      ...(message.replyTo?.authorId === userId ? redactQuote(message) : message),
      reactions: message.reactions.filter((reaction) => reaction.userId !== userId),
    }));
}
