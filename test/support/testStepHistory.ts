import { groupBy } from '@wayfellow/core/collections';
import { addDays, getWeekStart } from '@wayfellow/core/dates';
import { scoreWeek } from '@wayfellow/core/points';
import { dayScores } from '@wayfellow/server/db/schema/scores';
import type { TestServer } from './testServer';

export function repeatSteps(steps: number, dayCount: number) {
  return Array.from({ length: dayCount }, () => steps);
}

/**
 * Writes the score rows that `dailySteps` earn from `firstDate` on, under the default targets. It
 * bypasses evidence, which is too slow for weeks of history. A 0 leaves that date without a row.
 */
export async function insertStepHistory(
  server: TestServer,
  { groupId, userId }: { groupId: string; userId: string },
  firstDate: string,
  dailySteps: number[],
) {
  const days = dailySteps
    .map((steps, index) => {
      const totals = { steps, distanceM: 0 };
      return { date: addDays(firstDate, index), totals, onTimeTotals: totals };
    })
    .filter((day) => day.totals.steps > 0);
  const weeks = [...groupBy(days, (day) => getWeekStart(day.date)).values()];
  const rows = weeks
    .flatMap((week) => scoreWeek(week, []))
    .map(({ completesDaily, completesWeekly, ...score }) => ({
      ...score,
      groupId,
      userId,
      dailyCompletedAt: completesDaily ? new Date(score.date) : null,
      weeklyCompletedAt: completesWeekly ? new Date(score.date) : null,
    }));
  await server.db.insert(dayScores).values(rows);
}
