import type { PersonalRecords } from '@wayfellow/core/contracts/motivation';
import type { IsoDate } from '@wayfellow/core/dates';
import { getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import {
  EMPTY_ACTIVITY_SUMMARY,
  extendActivitySummary,
  type ActivitySummary,
} from '@wayfellow/core/motivation/activitySummary';
import { calculateBadges, type Badge } from '@wayfellow/core/motivation/badges';
import { and, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activitySummaries, earnedBadges, memberships, users } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { getAchievementFacts } from './achievementFacts';

interface Achievements {
  badges: Badge[];
  summary: ActivitySummary;
  /** Of the weeks before `nextDate`, which can no longer change. */
  closedSummary: ActivitySummary;
  nextDate: IsoDate;
  /** The stored summary that `closedSummary` extends. */
  storedSummary: ActivitySummary | null;
  /** Whether a badge or a closed week is not stored yet. */
  hasChanges: boolean;
}

async function calculateAchievements(
  db: Executor,
  userId: string,
  now: number,
): Promise<Achievements> {
  const facts = await getAchievementFacts(db, userId);
  const { storedSummary, days, joinedDate, earnedKeys } = facts;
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
  return { badges, summary, closedSummary, nextDate, storedSummary, hasChanges };
}

const getAchievementsUpsert = definePreparedQuery((db) => {
  const selectUnlessDeleted = (columns: SQL): SQL =>
    sql`select ${users.id}, ${columns} from ${users}
      where ${and(eq(users.id, sql.placeholder('userId')), ne(users.status, 'deleted'))}`;
  const badgesInsert = db
    .insert(earnedBadges)
    .select(selectUnlessDeleted(sql`unnest(${sql.placeholder('earnedKeys')}::text[])`))
    .onConflictDoNothing();
  return db
    .with(db.$with('new_badges').as(badgesInsert))
    .insert(activitySummaries)
    .select(selectUnlessDeleted(sql`${sql.placeholder('nextDate')}, ${sql.placeholder('summary')}`))
    .onConflictDoUpdate({
      target: activitySummaries.userId,
      set: { nextDate: sql`excluded.next_date`, summary: sql`excluded.summary` },
      setWhere: and(
        // A process whose clock is behind must not make a week count twice.
        lte(activitySummaries.nextDate, sql`excluded.next_date`),
        // A summary stored since the calculation can hold the records of a deleted group.
        sql`${activitySummaries.summary} = ${sql.placeholder('storedSummary')}`,
      ),
    })
    .prepare('upsert_achievements');
});

/** The caller holds the user's lock. `records` are stored as if they were final. */
async function storeAchievements(
  db: Executor,
  userId: string,
  { badges, closedSummary, nextDate, storedSummary }: Achievements,
  records: ActivitySummary['records'],
): Promise<void> {
  await getAchievementsUpsert(db).execute({
    userId,
    earnedKeys: badges.filter(({ isEarned }) => isEarned).map(({ key }) => key),
    nextDate,
    summary: { ...closedSummary, records },
    storedSummary,
  });
}

export async function getAchievements(
  context: ServerContext,
  userId: string,
): Promise<{ badges: Badge[]; records: PersonalRecords }> {
  const achievements = await calculateAchievements(context.db, userId, context.clock.now());
  const { badges, summary, closedSummary, hasChanges } = achievements;
  if (hasChanges) {
    await runTransaction(context, { userIds: [userId] }, ({ db }) =>
      storeAchievements(db, userId, achievements, closedSummary.records),
    );
  }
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
  for (const { userId } of rows) {
    await runTransaction(context, { userIds: [userId] }, async ({ db, now }) => {
      const achievements = await calculateAchievements(db, userId, now);
      await storeAchievements(db, userId, achievements, achievements.summary.records);
    });
  }
}
