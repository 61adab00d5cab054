import { getLatestFinalEndDate } from '@wayfellow/core/seasons';
import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { activityEvidence } from '../evidence/tables';
import { isActiveMembershipIn, isActiveMembershipOf } from '../groups/queries';
import { memberships } from '../groups/tables';
import { lockSeason } from './records';
import { calculateStandings } from './standings';
import { seasonResults, seasons, type SeasonRow } from './tables';

function isDueAt(now: number): SQL | undefined {
  return and(isNull(seasons.finalizedAt), lte(seasons.endDate, getLatestFinalEndDate(now)));
}

async function hasPendingEvidence(tx: Executor, season: SeasonRow): Promise<boolean> {
  const records = await tx
    .select({ id: activityEvidence.id })
    .from(activityEvidence)
    .innerJoin(memberships, eq(memberships.userId, activityEvidence.userId))
    .where(
      and(
        isActiveMembershipIn(season.groupId),
        eq(activityEvidence.verdict, 'pending'),
        lte(activityEvidence.date, season.endDate),
      ),
    )
    .limit(1);
  return records.length > 0;
}

/** Returns false if another process has stored the results, or if they must wait for a verdict. */
async function storeResults(tx: Executor, seasonId: string, now: number): Promise<boolean> {
  const season = await lockSeason(tx, seasonId, 'update');
  if (!season || season.finalizedAt) return false;
  if (season.type === 'championship' && (await hasPendingEvidence(tx, season))) return false;

  const standings = await calculateStandings(tx, season, now);
  const results = standings.map(({ userId, rank, points }) => ({ seasonId, userId, rank, points }));
  if (results.length > 0) await tx.insert(seasonResults).values(results);
  await tx
    .update(seasons)
    .set({ finalizedAt: new Date(now) })
    .where(eq(seasons.id, seasonId));
  return true;
}

/**
 * The sweep finalises all due seasons. A write that could change a score passes its `userId` to
 * finalise that member's first, so that nothing after the deadline reaches the results.
 */
export async function finalizeDueSeasons(
  { db, clock, events, log }: ServerContext,
  userId?: string,
): Promise<void> {
  const now = clock.now();
  const isInScope = userId
    ? inArray(
        seasons.groupId,
        db
          .select({ id: memberships.groupId })
          .from(memberships)
          .where(isActiveMembershipOf(userId)),
      )
    : undefined;
  const dueSeasons = await db
    .select()
    .from(seasons)
    .where(and(isDueAt(now), isInScope));
  for (const { id, groupId } of dueSeasons) {
    try {
      const isStored = await runTransaction(db, (tx) => storeResults(tx, id, now));
      if (isStored) events.publish('group.changed', { groupId });
    } catch (error) {
      log.error({ err: error, seasonId: id }, 'Could not finalize season');
    }
  }
}

/** Keeps a concurrent finalisation from storing the id of a member whom `tx` is erasing. */
export async function lockDueSeasons(tx: Executor, userId: string, now: number): Promise<void> {
  await tx
    .select({ id: seasons.id })
    .from(seasons)
    .innerJoin(memberships, eq(memberships.groupId, seasons.groupId))
    .where(and(eq(memberships.userId, userId), isDueAt(now)))
    .for('share', { of: seasons });
}
