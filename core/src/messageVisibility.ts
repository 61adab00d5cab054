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
    offensive: false,
  };
}
