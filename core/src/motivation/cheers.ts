export const CHEER_RETENTION_DAYS = 30;

interface CheerRelation {
  senderBlocksRecipient: boolean;
  recipientBlocksSender: boolean;
  recipientMutedGroup: boolean;
}

/**
 * - `live`: announced at once, and waits in the recipient's inbox.
 * - `silent`: only waits in the inbox.
 * - `hidden`: appears sent to the sender, who must not learn of the block, and is never shown.
 * - `rejected`: not stored.
 */
type CheerDelivery = 'live' | 'silent' | 'hidden' | 'rejected';

export function decideCheerDelivery(relation: CheerRelation): CheerDelivery {
  if (relation.senderBlocksRecipient) return 'rejected';
  if (relation.recipientBlocksSender) return 'hidden';
  return relation.recipientMutedGroup ? 'silent' : 'live';
}
