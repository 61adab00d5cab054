import { z } from 'zod';
import { SECOND_MS } from '../dates';
import { idSchema } from './common';
import type { Evidence } from './evidence';
import type { Message } from './feed';

export const clientFrameSchema = z.object({ type: z.literal('join'), groupId: idSchema });

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** The close code for a token that has expired or lost its access. */
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

/** Each carries the whole message. `message.changed` is a restoration or a deletion. */
export const MESSAGE_EVENT_TYPES = [
  'message.new',
  'message.hidden',
  'message.changed',
  'reaction.set',
] as const;

export type MessageEventType = (typeof MESSAGE_EVENT_TYPES)[number];

/** The `data` of each frame that the server sends, by `type`. */
export interface SocketEvents extends Record<MessageEventType, Message> {
  joined: { groupId: string };
  error: { code: string; message: string; groupId?: string };
  /** Each joined room with its latest `changedAt`, which is null while it has no message. */
  heartbeat: { rooms: { groupId: string; changedAt: string | null }[] };
  /** Events may have been lost, so the client must fetch again whatever it shows. */
  resync: Record<string, never>;
  /** The socket has lost this room. */
  'membership.ended': { groupId: string };
  /** Many messages changed at once; the client catches up over HTTP. */
  'feed.changed': { groupId: string };
  /** The user blocked or unblocked someone, possibly on another phone. */
  'blocks.changed': Record<string, never>;
  'verdict.ready': Evidence;
  'leaderboard.changed': { groupId: string };
  /** The group's details, members, seasons, trail or reports changed. */
  'group.changed': { groupId: string };
  'cheer.received': { groupId: string };
}

export type SocketFrame = {
  [Type in keyof SocketEvents]: { type: Type; data: SocketEvents[Type] };
}[keyof SocketEvents];
