import { groupBy } from '@wayfellow/core/collections';
import { getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import {
  calculateWeekScores,
  findWinningScores,
  getLatestRecapWeek,
  type WeekCandidate,
} from '@wayfellow/core/motivation/recap';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, erasedAwards, groups } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { listAllMemberWeeks } from './memberWeeks';

type WeekAwards = typeof erasedAwards.$inferInsert;

const getErasedAwardsQuery = definePreparedQuery((db) =>
  db
    .select({ id: erasedAwards.id, scores: erasedAwards.scores })
    .from(erasedAwards)
    .where(
      and(
        eq(erasedAwards.groupId, sql.placeholder('groupId')),
        eq(erasedAwards.weekStart, sql.placeholder('weekStart')),
      ),
    )
    .prepare('list_erased_awards'),
);

function toCandidate({ id, scores }: { id: string; scores: WeekAwards['scores'] }): WeekCandidate {
  return { userId: id, displayName: '', ...scores };
}

/** The week's award holders who have deleted their account, each with an id that belongs to nobody. */
export async function listErasedCandidates(
  db: Executor,
  week: { groupId: string; weekStart: IsoDate },
): Promise<WeekCandidate[]> {
  const rows = await getErasedAwardsQuery(db).execute(week);
  return rows.map(toCandidate);
}

async function listGroupAwards(
  db: Executor,
  { groupId, userId }: { groupId: string; userId: string },
  lastDate: IsoDate,
): Promise<WeekAwards[]> {
  const [memberWeeks, erasedRows] = await Promise.all([
    listAllMemberWeeks(db, groupId, lastDate),
    db.select().from(erasedAwards).where(eq(erasedAwards.groupId, groupId)),
  ]);
  return [...groupBy(memberWeeks, (week) => week.weekStart)].flatMap(([weekStart, members]) => {
    const candidates = [
      ...members.map(calculateWeekScores),
      ...erasedRows.filter((row) => row.weekStart === weekStart).map(toCandidate),
    ];
    const scores = findWinningScores(candidates, userId);
    return scores ? [{ groupId, weekStart, scores }] : [];
  });
}

/** The user's awards in each recap that exists on `today`. It reads their groups' whole history, so hold no lock. */
export async function listWeekAwards(
  db: Executor,
  userId: string,
  today: IsoDate,
): Promise<WeekAwards[]> {
  const lastDate = getWeekEnd(getLatestRecapWeek(today));
  const scoredGroups = await db
    .selectDistinct({ groupId: dayScores.groupId })
    .from(dayScores)
    .where(eq(dayScores.userId, userId));
  const weekAwards: WeekAwards[] = [];
  for (const { groupId } of scoredGroups)
    weekAwards.push(...(await listGroupAwards(db, { groupId, userId }, lastDate)));
  return weekAwards;
}

/** Stores `weekAwards` without their holder, so that they do not pass to the runners-up. */
export async function saveErasedAwards(
  { db, lockedGroupIds }: Transaction,
  weekAwards: readonly WeekAwards[],
): Promise<void> {
  if (weekAwards.length === 0) return;
  const existingGroups = await db
    .select({ id: groups.id })
    .from(groups)
    .where(inArray(groups.id, lockedGroupIds));
  const rows = weekAwards.filter(({ groupId }) => existingGroups.some(({ id }) => id === groupId));
  if (rows.length > 0) await db.insert(erasedAwards).values(rows);
}
