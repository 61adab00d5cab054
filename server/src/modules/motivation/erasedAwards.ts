import { getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import {
  calculateWeekScores,
  findWinningScores,
  getLatestRecapWeek,
  type WeekCandidate,
} from '@wayfellow/core/motivation/recap';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, erasedAwards, groups } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { listMemberWeeks } from './memberWeeks';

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

/** The week's award holders who have deleted their account, each with an id that belongs to nobody. */
export async function listErasedCandidates(
  db: Executor,
  week: { groupId: string; weekStart: IsoDate },
): Promise<WeekCandidate[]> {
  const rows = await getErasedAwardsQuery(db).execute(week);
  return rows.map(({ id, scores }) => ({ userId: id, displayName: '', ...scores }));
}

/** The user's awards in each recap that exists on `today`. It makes two queries a week, so hold no lock. */
export async function listWeekAwards(
  db: Executor,
  userId: string,
  today: IsoDate,
): Promise<WeekAwards[]> {
  const weeks = await db
    .selectDistinct({
      groupId: dayScores.groupId,
      weekStart: sql<IsoDate>`date_trunc('week', ${dayScores.date}::timestamp)::date::text`,
    })
    .from(dayScores)
    .where(
      and(eq(dayScores.userId, userId), lte(dayScores.date, getWeekEnd(getLatestRecapWeek(today)))),
    );
  const weekAwards: WeekAwards[] = [];
  for (const week of weeks) {
    const lastDate = getWeekEnd(week.weekStart);
    const [members, erasedCandidates] = await Promise.all([
      listMemberWeeks(db, { ...week, lastDate, includesFormerMembers: true }),
      listErasedCandidates(db, week),
    ]);
    const candidates = [...members.map(calculateWeekScores), ...erasedCandidates];
    const scores = findWinningScores(candidates, userId);
    if (scores) weekAwards.push({ ...week, scores });
  }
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
