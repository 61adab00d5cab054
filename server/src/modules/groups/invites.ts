import { randomInt } from 'node:crypto';
import { DAY_MS } from '@wayfellow/core/dates';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@wayfellow/core/inviteCode';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { lockOwnedGroup, type OwnerRequest } from './lockGroup';
import { groups, type GroupRow } from './tables';

export function generateInvite(now: number): Pick<GroupRow, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return {
    inviteCode: characters.join(''),
    inviteExpiresAt: new Date(now + INVITE_LIFETIME_DAYS * DAY_MS),
  };
}

export async function regenerateInvite(
  { db, clock, events }: ServerContext,
  request: OwnerRequest,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const group = await lockOwnedGroup(tx, request);
    await tx
      .update(groups)
      .set({ ...generateInvite(clock.now()), inviteVersion: group.inviteVersion + 1 })
      .where(eq(groups.id, group.id));
  });
  events.publish('group.changed', { groupId: request.groupId });
}
