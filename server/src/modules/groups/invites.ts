import { randomInt } from 'node:crypto';
import { DAY_MS } from '@wayfellow/core/dates';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@wayfellow/core/inviteCode';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { groups, type GroupRow } from '../../db/schema';
import { runOwnerTransaction, type OwnerRequest } from './groupRows';

export function generateInvite(now: number): Pick<GroupRow, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return {
    inviteCode: characters.join(''),
    inviteExpiresAt: new Date(now + INVITE_LIFETIME_DAYS * DAY_MS),
  };
}

export function regenerateInvite(context: ServerContext, request: OwnerRequest): Promise<void> {
  return runOwnerTransaction(context, request, async ({ db, now, publish }, group) => {
    await db
      .update(groups)
      .set({ ...generateInvite(now), inviteVersion: group.inviteVersion + 1 })
      .where(eq(groups.id, group.id));
    publish('group.changed', { groupId: group.id });
  });
}
