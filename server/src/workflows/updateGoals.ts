import type { Absence, StepGoal } from '@wayfellow/core/contracts/goals';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import type { Executor } from '../db/connection';
import { runTransaction } from '../db/transaction';
import { deleteAwayDays, getStepGoal, insertAwayDays, saveStepGoal } from '../modules/goals';
import { getRescoreLocks, rescoreMemberWeek } from '../modules/scores';

/** Score rows hold the percent of goal, which a goal or an absence can change for today. */
function saveAndRescore(
  context: ServerContext,
  viewer: Viewer,
  saveChange: (db: Executor) => Promise<void>,
): Promise<void> {
  const locks = { ...getRescoreLocks(viewer.id), actorId: viewer.id };
  return runTransaction(context, locks, async (tx) => {
    await saveChange(tx.db);
    await rescoreMemberWeek(tx, viewer.id, viewer.today);
    for (const groupId of tx.lockedGroupIds) tx.publish('leaderboard.changed', { groupId });
  });
}

/** A null `steps` removes the goal. */
export async function updateStepGoal(
  context: ServerContext,
  viewer: Viewer,
  steps: number | null,
): Promise<StepGoal> {
  await saveAndRescore(context, viewer, (db) => saveStepGoal(db, viewer, steps));
  return getStepGoal(context.db, viewer.id, viewer.today);
}

export async function markAwayDays(
  context: ServerContext,
  viewer: Viewer,
  absence: Absence,
): Promise<Absence> {
  await saveAndRescore(context, viewer, (db) => insertAwayDays(db, viewer, absence));
  return absence;
}

export function unmarkAwayDays(
  context: ServerContext,
  viewer: Viewer,
  range: Partial<Absence>,
): Promise<void> {
  return saveAndRescore(context, viewer, (db) => deleteAwayDays(db, viewer, range));
}
