import { expect, test } from 'vitest';
import { decideCheerDelivery } from '../cheers';

const NO_RESTRICTION = {
  senderBlocksRecipient: false,
  recipientBlocksSender: false,
  recipientMutedGroup: false,
};

test.each([
  [{}, 'live'],
  [{ recipientMutedGroup: true }, 'silent'],
  [{ recipientBlocksSender: true }, 'hidden'],
  [{ recipientBlocksSender: true, recipientMutedGroup: true }, 'hidden'],
  [{ senderBlocksRecipient: true }, 'rejected'],
  [{ senderBlocksRecipient: true, recipientBlocksSender: true }, 'rejected'],
])('with %o a cheer is %s', (restrictions, expected) => {
  expect(decideCheerDelivery({ ...NO_RESTRICTION, ...restrictions })).toBe(expected);
});
