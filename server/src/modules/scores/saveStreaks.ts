import type { Streak } from '@wayfellow/core/contracts/scores';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { calculateStreak } from '@wayfellow/core/streaks';
import { and, isNotNull, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, selectJsonRows } from '../../db/preparedQuery';
import { dayScores, memberships, streaks } from '../../db/schema';
import { getDayEnd, type MemberCalendar } from '../../lib/memberCalendar';

export interface ScoredMember {
  userId: string;
  calendar: MemberCalendar;
}

const getCompletedDatesQuery = definePreparedQuery((db) =>
  db
    .select({
      groupId: dayScores.groupId,
      dates: sql<IsoDate[]>`array_agg(${dayScores.date}::text)`,
    })
    .from(memberships)
    .innerJoin(dayScores, isCountedScore)
    .where(
      and(
        isActiveMembership({ userId: sql.placeholder('userId') }),
        isNotNull(dayScores.dailyCompletedAt),
      ),
    )
    .groupBy(dayScores.groupId)
    .prepare('list_completed_dates'),
);

const getStreaksUpsert = definePreparedQuery((db) =>
  db
    .insert(streaks)
    .select(selectJsonRows(streaks))
    .onConflictDoUpdate({
      target: [streaks.groupId, streaks.userId],
      set: {
        current: sql`excluded.current`,
        best: sql`excluded.best`,
        lastCompletedDate: sql`excluded.last_completed_date`,
        expiresAt: sql`excluded.expires_at`,
      },
      setWhere: sql`${streaks} is distinct from excluded`,
    })
    .prepare('upsert_streaks'),
);

/** Reads the member's whole history, unless each of `groups` has a `knownStreak`. */
export async function saveStreaks(
  db: Executor,
  { userId, calendar }: ScoredMember,
  groups: readonly { groupId: string; knownStreak: Streak | null }[],
): Promise<void> {
  const completedDays = groups.every(({ knownStreak }) => knownStreak)
    ? []
    : await getCompletedDatesQuery(db).execute({ userId });
  const rows = groups.map(({ groupId, knownStreak }): typeof streaks.$inferSelect => {
    const streak =
      knownStreak ??
      calculateStreak(completedDays.find((days) => days.groupId === groupId)?.dates ?? []);
    const { lastCompletedDate } = streak;
    const expiresAt = lastCompletedDate
      ? new Date(getDayEnd(calendar, addDays(lastCompletedDate, 1)))
      : null;
    return { groupId, userId, ...streak, expiresAt };
  });
  await getStreaksUpsert(db).execute({ rows: JSON.stringify(rows) });
}
