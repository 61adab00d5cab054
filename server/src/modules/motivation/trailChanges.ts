import { addDays, getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import {
  calculateTrailPosition,
  getNextTrailStartDate,
} from '@wayfellow/core/motivation/trailProgress';
import { and, between, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { dayScores, trails } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { runOwnerTransaction, type OwnerRequest } from '../groups';
import { addTrailDays, trailStepsSql } from './trailActivity';
import { getTrailState } from './trailState';

export function startTrail(
  context: ServerContext,
  request: OwnerRequest & { trailKey: TrailKey; today: IsoDate },
): Promise<void> {
  const { groupId, trailKey, today } = request;
  return runOwnerTransaction(context, request, async ({ db, publish }) => {
    const { trail: current } = await getTrailState(db, groupId, today);
    if (current?.trailKey === trailKey && current.finishedDate === null) return;

    const startDate = getNextTrailStartDate(current, today);
    await db
      .update(trails)
      .set({ endDate: addDays(startDate, -1) })
      .where(and(eq(trails.groupId, groupId), isNull(trails.endDate)));
    // A trail that is replaced on its own start date hands over its row.
    await db
      .insert(trails)
      .values({ groupId, startDate, trailKey, erasedUpToDate: startDate })
      .onConflictDoUpdate({
        target: [trails.groupId, trails.startDate],
        set: { trailKey, endDate: null },
      });
    publish('group.changed', { groupId });
  });
}

/** Adds the user's steps to the anonymous total of each trail of the locked groups. */
export async function anonymizeTrailSteps(
  { db, lockedGroupIds }: Transaction,
  userId: string,
): Promise<void> {
  for (const row of await db.select().from(trails).where(inArray(trails.groupId, lockedGroupIds))) {
    const trail = await addTrailDays(db, row);
    const { groupId, startDate } = trail;
    const lastScoredDate = trail.days.at(-1)?.date ?? startDate;
    const lastDate =
      calculateTrailPosition(trail).finishedDate ??
      getLaterDate(lastScoredDate, trail.erasedUpToDate);
    const memberSteps = db
      .select({ steps: trailStepsSql })
      .from(dayScores)
      .where(
        and(
          eq(dayScores.groupId, groupId),
          eq(dayScores.userId, userId),
          between(dayScores.date, startDate, lastDate),
        ),
      );
    await db
      .update(trails)
      .set({ erasedSteps: sql`${trails.erasedSteps} + ${memberSteps}`, erasedUpToDate: lastDate })
      .where(and(eq(trails.groupId, groupId), eq(trails.startDate, startDate)));
  }
}
