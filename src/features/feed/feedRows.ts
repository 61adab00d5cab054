import type { Message } from '@wayfellow/core/contracts/feed';
import type { Member } from '@wayfellow/core/contracts/groups';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import { toLocalDate } from '@/lib/format';

const MAX_RUN_GAP_MS = 10 * MINUTE_MS;

export type FeedWrite = QueuedWrite<'message' | 'reaction'>;

/** Only the message and primitives, so that a memoised row sees when nothing has changed. */
export interface MessageRowData {
  message: Message;
  startsDay: boolean;
  /** A run is one author's consecutive messages; only its first shows the avatar and name. */
  startsRun: boolean;
  /** The viewer's reaction while it waits in the queue; null for a queued removal. */
  queuedEmoji: string | null | undefined;
  /** The number of highlights that this row stands for, until it is expanded. */
  collapsedCount?: number;
}

export type FeedRow =
  | { type: 'message'; id: string; data: MessageRowData }
  | { type: 'write'; id: string; write: FeedWrite };

export function isFeedWrite(write: QueuedWrite): write is FeedWrite {
  return write.kind === 'message' || write.kind === 'reaction';
}

/** A rename changes no `changedAt`, so loaded messages take their author's name from `members`. */
export function applyCurrentNames(messages: Message[], members: Member[] = []): Message[] {
  const nameByUserId = new Map(members.map((member) => [member.userId, member.displayName]));
  return messages.map((message) => {
    const authorName = nameByUserId.get(message.authorId ?? '') ?? message.authorName;
    return authorName === message.authorName ? message : { ...message, authorName };
  });
}

function continuesRun(previous: Message, message: Message): boolean {
  const gapMs = Date.parse(message.createdAt) - Date.parse(previous.createdAt);
  return (
    previous.authorId === message.authorId &&
    !previous.hidden &&
    !previous.highlight &&
    gapMs <= MAX_RUN_GAP_MS
  );
}

/** The stored messages, then the viewer's unsent messages and rejected reactions. */
export function buildFeedRows(messages: Message[], writes: FeedWrite[]): FeedRow[] {
  const queuedEmojiByMessageId = new Map<string, string | null>();
  const writeRows: FeedRow[] = [];
  for (const write of writes) {
    if (write.kind === 'reaction' && !write.failure) {
      queuedEmojiByMessageId.set(write.payload.messageId, write.payload.emoji);
    } else if (!messages.some(({ id }) => id === write.id)) {
      // A message's event can arrive before the response that takes it off the queue.
      writeRows.push({ type: 'write', id: write.id, write });
    }
  }

  const visibleMessages = messages.filter((message) => !message.erased);
  const dates = visibleMessages.map((message) => toLocalDate(message.createdAt));
  const messageRows = visibleMessages.map((message, index): FeedRow => {
    const previous = visibleMessages[index - 1];
    const startsDay = dates[index] !== dates[index - 1];
    const startsRun = startsDay || !previous || !continuesRun(previous, message);
    const queuedEmoji = queuedEmojiByMessageId.get(message.id);
    return {
      type: 'message',
      id: message.id,
      data: { message, startsDay, startsRun, queuedEmoji },
    };
  });
  return [...messageRows, ...writeRows];
}
