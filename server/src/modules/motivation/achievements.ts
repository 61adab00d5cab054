import type { PersonalRecords } from '@wayfellow/core/contracts/motivation';
import type { IsoDate } from '@wayfellow/core/dates';
import { getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import {
  EMPTY_ACTIVITY_SUMMARY,
  extendActivitySummary,
  type ActivitySummary,
} from '@wayfellow/core/motivation/activitySummary';
import { calculateBadges, type Badge, type BadgeKey } from '@wayfellow/core/motivation/badges';
import { and, count, countDistinct, eq, gt, gte, lte, min, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  activityEvidence,
  activitySummaries,
  dayScores,
  earnedBadges,
  memberships,
  seasonResults,
  seasons,
  users,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';

interface Achievements {
  badges: Badge[];
  summary: ActivitySummary;
  /** Of the weeks before `nextDate`, which can no longer change. */
  closedSummary: ActivitySummary;
  nextDate: IsoDate;
  /** Whether a badge or a closed week is not stored yet. */
  hasChanges: boolean;
  isDeleted: boolean;
}

const userIdPlaceholder = sql.placeholder('userId');

// One walk has a row in each of the member's groups, so rows are merged per date.
const getDaysQuery = definePreparedQuery((db) =>
  db
    .select({
      date: dayScores.date,
      steps: sql<number>`max(${dayScores.steps})`,
      distanceM: sql<number>`max(${dayScores.distanceM})`,
      completedDaily: sql<boolean>`bool_or(${dayScores.dailyCompletedAt} is not null)`,
    })
    .from(memberships)
    .innerJoin(
      dayScores,
      and(eq(dayScores.groupId, memberships.groupId), eq(dayScores.userId, memberships.userId)),
    )
    .where(
      and(
        eq(memberships.userId, userIdPlaceholder),
        gte(dayScores.date, sql.placeholder('firstDate')),
      ),
    )
    .groupBy(dayScores.date)
    .orderBy(dayScores.date)
    .prepare('list_activity_days'),
);

const getFactsQuery = definePreparedQuery((db) => {
  const joinedDate = db
    .select({ date: min(memberships.joinedDate) })
    .from(memberships)
    .where(eq(memberships.userId, userIdPlaceholder));
  const earnedKeys = db
    .select({ key: earnedBadges.key })
    .from(earnedBadges)
    .where(eq(earnedBadges.userId, userIdPlaceholder));
  const championshipCount = db
    .select({ count: count() })
    .from(seasonResults)
    .innerJoin(seasons, eq(seasons.id, seasonResults.seasonId))
    .where(
      and(
        eq(seasonResults.userId, userIdPlaceholder),
        eq(seasons.type, 'championship'),
        gt(seasonResults.points, 0),
      ),
    );
  const liveDayCount = db
    .select({ count: countDistinct(activityEvidence.date) })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, userIdPlaceholder),
        // Literals, so that a generic plan can use the partial index.
        sql`${activityEvidence.source} = 'live_session' and ${activityEvidence.verdict} = 'verified'`,
      ),
    );
  return db
    .select({
      status: users.status,
      storedDate: activitySummaries.nextDate,
      storedSummary: activitySummaries.summary,
      liveDayCount: sql<number>`${liveDayCount}::int`,
      championshipCount: sql<number>`${championshipCount}::int`,
      joinedDate: sql<IsoDate | null>`${joinedDate}::text`,
      earnedKeys: sql<BadgeKey[]>`array${earnedKeys}`,
    })
    .from(users)
    .leftJoin(activitySummaries, eq(activitySummaries.userId, users.id))
    .where(eq(users.id, userIdPlaceholder))
    .prepare('get_achievement_facts');
});

async function calculateAchievements(
  db: Executor,
  userId: string,
  now: number,
): Promise<Achievements> {
  const [facts] = await getFactsQuery(db).execute({ userId });
  if (!facts) throw new Error(`User ${userId} does not exist`);
  const { storedDate, storedSummary, joinedDate, earnedKeys } = facts;
  const days = await getDaysQuery(db).execute({ userId, firstDate: storedDate ?? '-infinity' });
  const nextDate = getEarliestOpenDate(now);
  const closedDays = days.filter(({ date }) => date < nextDate);
  const closedSummary = extendActivitySummary(
    storedSummary ?? EMPTY_ACTIVITY_SUMMARY,
    closedDays,
    joinedDate,
  );
  const summary = extendActivitySummary(closedSummary, days.slice(closedDays.length), joinedDate);
  const badges = calculateBadges({ ...facts, summary });
  const hasChanges =
    closedDays.length > 0 ||
    badges.some(({ key, isEarned }) => isEarned && !earnedKeys.includes(key));
  return {
    badges,
    summary,
    closedSummary,
    nextDate,
    hasChanges,
    isDeleted: facts.status === 'deleted',
  };
}

/** With `includesOpenRecords`, a record from an open week is stored as if it were final. */
function storeAchievements(
  context: ServerContext,
  userId: string,
  { includesOpenRecords }: { includesOpenRecords: boolean },
): Promise<void> {
  return runTransaction(context, { userIds: [userId] }, async ({ db, now }) => {
    const { badges, summary, closedSummary, nextDate, isDeleted } = await calculateAchievements(
      db,
      userId,
      now,
    );
    if (isDeleted) return;
    const badgeRows = badges.filter(({ isEarned }) => isEarned).map(({ key }) => ({ userId, key }));
    if (badgeRows.length > 0) await db.insert(earnedBadges).values(badgeRows).onConflictDoNothing();
    const { records } = includesOpenRecords ? summary : closedSummary;
    const row = { userId, nextDate, summary: { ...closedSummary, records } };
    await db
      .insert(activitySummaries)
      .values(row)
      .onConflictDoUpdate({
        target: activitySummaries.userId,
        set: row,
        // A process whose clock is behind must not make a week count twice.
        setWhere: lte(activitySummaries.nextDate, nextDate),
      });
  });
}

export async function getAchievements(
  context: ServerContext,
  userId: string,
): Promise<{ badges: Badge[]; records: PersonalRecords }> {
  const { badges, summary, hasChanges } = await calculateAchievements(
    context.db,
    userId,
    context.clock.now(),
  );
  if (hasChanges) await storeAchievements(context, userId, { includesOpenRecords: false });
  const { records, totalSteps, totalDistanceM } = summary;
  return { badges, records: { ...records, totalSteps, totalDistanceM } };
}

/** For before a group's deletion. It covers former members too. */
export async function storeGroupAchievements(
  context: ServerContext,
  groupId: string,
): Promise<void> {
  const rows = await context.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  for (const { userId } of rows)
    await storeAchievements(context, userId, { includesOpenRecords: true });
}
