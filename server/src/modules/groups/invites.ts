import { randomInt } from 'node:crypto';
import { DAY_MS } from '@wayfellow/core/dates';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@wayfellow/core/inviteCode';
import { and, eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { groups, replacedInvites, type GroupRow } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { runOwnerTransaction, type OwnerRequest } from './groupRows';

const MAX_REPLACED_INVITES = 100;

function getInviteExpiry(now: number): Date {
  return new Date(now + INVITE_LIFETIME_DAYS * DAY_MS);
}

export function generateInvite(now: number): Pick<GroupRow, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return {
    inviteCode: characters.join(''),
    inviteExpiresAt: getInviteExpiry(now),
  };
}

/** The caller holds the lock on `group`. */
export async function replaceInvite(
  { db, now, publish }: Transaction,
  { id: groupId, inviteCode, inviteVersion }: GroupRow,
): Promise<void> {
  await db.insert(replacedInvites).values({ groupId, inviteCode, inviteVersion });
  await db
    .delete(replacedInvites)
    .where(
      and(
        eq(replacedInvites.groupId, groupId),
        lte(replacedInvites.inviteVersion, inviteVersion - MAX_REPLACED_INVITES),
      ),
    );
  await db
    .update(groups)
    .set({ ...generateInvite(now), inviteVersion: inviteVersion + 1 })
    .where(eq(groups.id, groupId));
  publish('group.changed', { groupId });
}

export function regenerateInvite(
  context: ServerContext,
  request: OwnerRequest,
  replacedCode?: string,
): Promise<void> {
  return runOwnerTransaction(context, request, async (tx, group) => {
    if (replacedCode === undefined || replacedCode === group.inviteCode)
      await replaceInvite(tx, group);
  });
}

export function extendInvite(context: ServerContext, request: OwnerRequest): Promise<void> {
  const { groupId } = request;
  return runOwnerTransaction(context, request, async ({ db, now, publish }) => {
    await db
      .update(groups)
      .set({ inviteExpiresAt: getInviteExpiry(now) })
      .where(eq(groups.id, groupId));
    publish('group.changed', { groupId });
  });
}
