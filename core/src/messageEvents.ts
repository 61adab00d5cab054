// Apart from the contracts, so that the app subscribes at launch without building their schemas.

/** Each carries the whole message. `message.changed` is a restoration or a deletion. */
export const MESSAGE_EVENT_TYPES = [
  'message.new',
  'message.hidden',
  'message.changed',
  'reaction.set',
] as const;
