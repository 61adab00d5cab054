import type { Message } from './contracts/feed';

/** A hidden or erased message keeps its position in the feed and none of its content. */
export function redactMessage(message: Message): Message {
  if (!message.hidden && !message.erased) return message;
  return {
    ...message,
    body: '',
    imageUrl: null,
    imageAspectRatio: null,
    reactions: [],
    replyTo: null,
    highlight: null,
    offensive: false,
  };
}

/** For a viewer who may not see the quoted message. */
export function redactQuote(message: Message): Message {
  return message.replyTo
    ? {
        ...message,
        replyTo: { id: message.replyTo.id, body: null, authorId: null, authorName: null },
      }
    : message;
}
