import { addDays, getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import {
  calculateTrailPosition,
  getNextTrailStartDate,
} from '@wayfellow/core/motivation/trailProgress';
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { lockOwnedGroup, type OwnerRequest } from '../groups/lockGroup';
import { groups, memberships } from '../groups/tables';
import { dayScores } from '../scores/tables';
import { isOnTrailSql, trailActivityColumns, trailStepsSql } from './scoreSql';
import { trails } from './tables';
import { getTrailState } from './trailState';

export async function startTrail(
  { db, events }: ServerContext,
  { groupId, ownerId, trailKey, today }: OwnerRequest & { trailKey: TrailKey; today: IsoDate },
): Promise<void> {
  await runTransaction(db, async (tx) => {
    await lockOwnedGroup(tx, { groupId, ownerId });
    const { trail: current } = await getTrailState(tx, groupId, today);
    if (current?.trailKey === trailKey && current.finishedDate === null) return;

    const startDate = getNextTrailStartDate(current, today);
    await tx
      .update(trails)
      .set({ endDate: addDays(startDate, -1) })
      .where(and(eq(trails.groupId, groupId), isNull(trails.endDate)));
    // A trail that is replaced on its own start date hands over its row.
    await tx
      .insert(trails)
      .values({ groupId, startDate, trailKey, erasedUpToDate: startDate })
      .onConflictDoUpdate({
        target: [trails.groupId, trails.startDate],
        set: { trailKey, endDate: null },
      });
  });
  events.publish('group.changed', { groupId });
}

/** Adds a member's steps to each trail's anonymous total. Call before their score rows are erased. */
export async function anonymizeTrailSteps(tx: Executor, userId: string): Promise<void> {
  // Locks the groups, former ones included, in a fixed order that prevents deadlocks.
  const memberGroups = await tx
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId))
    .orderBy(groups.id)
    .for('no key update', { of: groups });
  const groupIds = memberGroups.map(({ groupId }) => groupId);
  const groupTrails = await tx
    .select({ groupId: trails.groupId, ...trailActivityColumns })
    .from(trails)
    .where(inArray(trails.groupId, groupIds));

  for (const trail of groupTrails) {
    const lastScoredDate = trail.days.at(-1)?.date ?? trail.startDate;
    const lastDate =
      calculateTrailPosition(trail).finishedDate ??
      getLaterDate(lastScoredDate, trail.erasedUpToDate);
    const memberSteps = tx
      .select({ steps: trailStepsSql })
      .from(dayScores)
      .where(and(isOnTrailSql, eq(dayScores.userId, userId), lte(dayScores.date, lastDate)));
    await tx
      .update(trails)
      .set({ erasedSteps: sql`${trails.erasedSteps} + ${memberSteps}`, erasedUpToDate: lastDate })
      .where(and(eq(trails.groupId, trail.groupId), eq(trails.startDate, trail.startDate)));
  }
}
