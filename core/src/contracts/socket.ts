import { z } from 'zod';
import { idSchema } from './common';
import type { Evidence } from './evidence';

export const clientFrameSchema = z.object({ type: z.literal('join'), groupId: idSchema });

/** The close code for a token that has expired or lost its access. */
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

/** The `data` of each frame that the server sends, by `type`. */
export interface SocketEvents {
  joined: { groupId: string };
  error: { code: string; message: string; groupId?: string };
  'verdict.ready': Evidence;
  'leaderboard.changed': { groupId: string };
  /** The group's details, members, seasons, trail or reports changed. */
  'group.changed': { groupId: string };
  'cheer.received': { groupId: string };
}

export type SocketFrame = {
  [Type in keyof SocketEvents]: { type: Type; data: SocketEvents[Type] };
}[keyof SocketEvents];
