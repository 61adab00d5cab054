import type { User } from '@wayfellow/core/contracts/accounts';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { getUser, saveProfile, type ProfileChanges } from '../modules/accounts';
import { publishMembersChanged } from '../modules/groups';
import { getRescoreLocks, rescoreMemberWeek } from '../modules/scores';

export async function updateProfile(
  context: ServerContext,
  viewer: Viewer,
  changes: ProfileChanges,
): Promise<User> {
  await runTransaction(
    context,
    { ...getRescoreLocks(viewer.id), actorId: viewer.id },
    async (tx) => {
      const { hasCalendarChanged } = await saveProfile(tx, viewer.id, changes);
      // Streaks expire at the end of a day, which has just moved.
      if (hasCalendarChanged) await rescoreMemberWeek(tx, viewer.id, viewer.today);
      if (changes.displayName === undefined) return;
      for (const groupId of tx.lockedGroupIds) publishMembersChanged(tx, groupId);
    },
  );
  return getUser(context, viewer.id);
}
