import { sumBy } from '../collections';
import type { Improvement } from '../contracts/motivation';
import { rankByPoints } from '../ranking';

export const BASELINE_DAY_COUNT = 28;
export const MIN_BASELINE_DAYS = 7;
export const MIN_BASELINE_STEPS = 2000;

/** One member's score rows of a week, and of the four weeks before it. */
export interface MemberWeek {
  userId: string;
  displayName: string;
  points: number;
  /** One entry per date of the week that has a score row. */
  dailySteps: readonly number[];
  earlierSteps: number;
  /** The earlier dates that have steps. */
  earlierDayCount: number;
}

/** Rounded to a whole percent; null when `previous` is 0. */
export function calculateChangePercent(current: number, previous: number): number | null {
  return previous === 0 ? null : Math.round(((current - previous) / previous) * 100);
}

/** Steps a day. Days without steps are left out, so that idling cannot lower the baseline. */
export function calculateBaseline({
  earlierSteps,
  earlierDayCount,
}: Pick<MemberWeek, 'earlierSteps' | 'earlierDayCount'>): number | null {
  if (earlierDayCount < MIN_BASELINE_DAYS) return null;
  return Math.max(MIN_BASELINE_STEPS, Math.round(earlierSteps / earlierDayCount));
}

export function sumWeekSteps(member: MemberWeek): number {
  return sumBy(member.dailySteps, (steps) => steps);
}

/** Steps a day, with finished days that have no steps counted as 0. Null before a day has finished. */
export function calculateWeekAverage(member: MemberWeek, finishedDayCount: number): number | null {
  return finishedDayCount === 0 ? null : Math.round(sumWeekSteps(member) / finishedDayCount);
}

/** Null unless the member gained on their own baseline. */
export function calculateGain(
  member: MemberWeek,
  finishedDayCount: number,
): Pick<Improvement, 'baselineSteps' | 'averageSteps' | 'gainPercent'> | null {
  const baselineSteps = calculateBaseline(member);
  const averageSteps = calculateWeekAverage(member, finishedDayCount);
  if (baselineSteps === null || averageSteps === null) return null;
  const gainPercent = calculateChangePercent(averageSteps, baselineSteps) ?? 0;
  return gainPercent > 0 ? { baselineSteps, averageSteps, gainPercent } : null;
}

/** The members who gained on their own baseline, largest gain first. Equal gains share a rank. */
export function rankImprovements(
  members: readonly MemberWeek[],
  finishedDayCount: number,
): Improvement[] {
  const rows = members.flatMap((member) => {
    const gain = calculateGain(member, finishedDayCount);
    return gain ? [{ member, gain, points: gain.gainPercent }] : [];
  });
  return rankByPoints(rows).map(({ rank, member: { userId, displayName }, gain }) => ({
    rank,
    userId,
    displayName,
    ...gain,
  }));
}
