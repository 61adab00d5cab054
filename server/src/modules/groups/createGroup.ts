import { randomUUID } from 'node:crypto';
import { DEFAULT_TARGETS, INITIAL_RULE_DATE } from '@wayfellow/core/challenges';
import type { TargetsInput } from '@wayfellow/core/contracts/groups';
import { MAX_GROUP_MEMBERS } from '@wayfellow/core/limits';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { addMembership } from './addMembership';
import { generateInvite } from './invites';
import { isActiveMember } from './queries';
import { groups } from './tables';

interface NewGroup extends TargetsInput {
  id?: string;
  name: string;
}

/** Returns the group's id. Repeating a request with the same `id` creates nothing more. */
export async function createGroup(
  { db, clock }: ServerContext,
  viewer: Viewer,
  {
    id = randomUUID(),
    name,
    daily = DEFAULT_TARGETS.daily,
    weekly = DEFAULT_TARGETS.weekly,
  }: NewGroup,
): Promise<string> {
  const now = clock.now();
  await runTransaction(db, async (tx) => {
    if (!(await lockMember(tx, viewer.id))) throw createUnauthorizedError();
    const [insertedGroup] = await tx
      .insert(groups)
      .values({
        id,
        name,
        ownerId: viewer.id,
        ...generateInvite(now),
        maxMembers: MAX_GROUP_MEMBERS,
        challengeRules: [
          { ...daily, period: 'daily', effectiveFrom: INITIAL_RULE_DATE },
          { ...weekly, period: 'weekly', effectiveFrom: INITIAL_RULE_DATE },
        ],
        createdAt: new Date(now),
      })
      .onConflictDoNothing()
      .returning({ id: groups.id });
    if (insertedGroup) {
      await addMembership(tx, { viewer, groupId: id, role: 'owner', now });
    } else if (!(await isActiveMember(tx, id, viewer.id))) {
      throw new ApiError(409, 'conflict', "That group couldn't be created. Please try again.");
    }
  });
  return id;
}
