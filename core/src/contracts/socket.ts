import { z } from 'zod';
import { SECOND_MS } from '../dates';
import type { MESSAGE_EVENT_TYPES } from '../messageEvents';
import { idSchema, instantSchema } from './common';
import { evidenceSchema } from './evidence';
import { messageSchema } from './feed';

export const clientFrameSchema = z.object({ type: z.literal('join'), groupId: idSchema });

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** The close code for a token that has expired or lost its access. */
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

export type MessageEventType = (typeof MESSAGE_EVENT_TYPES)[number];

const groupEventSchema = z.object({ groupId: idSchema });

/** The `data` of each frame that the server sends, by `type`. */
export const socketEventSchemas = {
  'message.new': messageSchema,
  'message.hidden': messageSchema,
  'message.changed': messageSchema,
  'reaction.set': messageSchema,
  joined: groupEventSchema,
  error: z.object({ code: z.string(), message: z.string(), groupId: idSchema.optional() }),
  /** Each joined room with its latest `changedAt`, which is null while it has no message. */
  heartbeat: z.object({
    rooms: z.array(groupEventSchema.extend({ changedAt: instantSchema.nullable() })),
  }),
  /** Events may have been lost, so the client must fetch again whatever it shows. */
  resync: z.object({}),
  /** The socket has lost this room. */
  'membership.ended': groupEventSchema,
  /** Many messages changed at once; the client catches up over HTTP. */
  'feed.changed': groupEventSchema,
  /** The user blocked or unblocked someone, possibly on another phone. */
  'blocks.changed': z.object({}),
  /** The user read or muted a feed, possibly on another phone. */
  'feedPreferences.changed': z.object({}),
  'verdict.ready': evidenceSchema,
  'leaderboard.changed': groupEventSchema,
  /** The group's details, members, seasons, trail or reports changed. */
  'group.changed': groupEventSchema,
  'cheer.received': groupEventSchema,
};

export type SocketEvents = {
  [Type in keyof typeof socketEventSchemas]: z.infer<(typeof socketEventSchemas)[Type]>;
};

export type SocketFrame = {
  [Type in keyof SocketEvents]: { type: Type; data: SocketEvents[Type] };
}[keyof SocketEvents];
