import type { ServerContext } from '../../context';
import type { Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { findMessageGroupId } from './readMessages';
import { updateMessages } from './updateMessages';

/**
 * Hides or restores a message inside the caller's transaction, which must not have locked the
 * message's row. Returns a function that publishes the change; call it after the commit.
 */
export async function setMessageHidden(
  { clock, events }: Pick<ServerContext, 'clock' | 'events'>,
  tx: Executor,
  messageId: string,
  hidden: boolean,
): Promise<() => void> {
  const groupId = await findMessageGroupId({ db: tx }, messageId);
  if (!groupId) throw createNotFoundError();
  const now = clock.now();
  await updateMessages(tx, { groupId, messageIds: [messageId], now, changes: { hidden } });
  const frameType = hidden ? 'message.hidden' : 'message.changed';
  return () => events.publish('message.written', { groupId, messageId, frameType });
}
