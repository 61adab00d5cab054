/** A request from one of a group's tabs to open the report or the block sheet. */
export type SafetyAction =
  | { type: 'block'; userId: string; displayName: string }
  /** `userId` is null for a message by a deleted member. */
  | { type: 'report'; userId: string | null; displayName: string; messageId?: string };
