import { getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import {
  calculateWeekScores,
  findWinningScores,
  getLatestRecapWeek,
  type WeekCandidate,
} from '@wayfellow/core/motivation/recap';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import PQueue from 'p-queue';
import type { Executor } from '../../db/connection';
import { dayScores, erasedAwards, groups } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { getMembersByWeekStart } from './memberWeeks';

type WeekAwards = typeof erasedAwards.$inferInsert;

/** PostgreSQL sums one group's weeks while this process scores another's. */
const GROUP_CONCURRENCY = 2;

/** An award holder who has deleted their account has an id that belongs to nobody. */
const candidateSql = sql<WeekCandidate>`${erasedAwards.scores}
  || jsonb_build_object('userId', ${erasedAwards.id}, 'displayName', '')`;

export function selectErasedCandidates(
  db: Executor,
  groupId: SQLWrapper,
  weekStart: SQLWrapper,
): SQL<WeekCandidate[]> {
  const candidates = db
    .select({ candidate: candidateSql })
    .from(erasedAwards)
    .where(and(eq(erasedAwards.groupId, groupId), eq(erasedAwards.weekStart, weekStart)));
  return sql`array${candidates}`;
}

async function listGroupAwards(
  db: Executor,
  { groupId, userId }: { groupId: string; userId: string },
  lastDate: IsoDate,
): Promise<WeekAwards[]> {
  const [membersByWeekStart, erasedRows] = await Promise.all([
    getMembersByWeekStart(db, groupId, lastDate),
    db
      .select({ weekStart: erasedAwards.weekStart, candidate: candidateSql })
      .from(erasedAwards)
      .where(eq(erasedAwards.groupId, groupId)),
  ]);
  return [...membersByWeekStart].flatMap(([weekStart, members]) => {
    const candidates = [
      ...members.map(calculateWeekScores),
      ...erasedRows.filter((row) => row.weekStart === weekStart).map((row) => row.candidate),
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
  const queue = new PQueue({ concurrency: GROUP_CONCURRENCY });
  const tasks = scoredGroups.map(
    ({ groupId }) =>
      () =>
        listGroupAwards(db, { groupId, userId }, lastDate),
  );
  // After a failure, the remaining groups are not read.
  const groupAwards = await queue
    .addAll(tasks, { throwOnTimeout: true })
    .finally(() => queue.clear());
  return groupAwards.flat();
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
