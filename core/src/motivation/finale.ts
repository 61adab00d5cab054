import { sumBy } from '../collections';
import type { Award } from '../contracts/motivation';
import {
  SEASON_AWARD_KEYS,
  type Finale,
  type SeasonAwardKey,
  type SeasonTotals,
} from '../contracts/finale';
import { addDays, countDaysBetween, DAY_MS, getWeekEnd, type IsoDate } from '../dates';
import type { SeasonDates } from '../seasons';
import { calculateStreak } from '../streaks';
import { getDayDistanceM } from './activitySummary';
import {
  calculateConsistency,
  createAward,
  createConsistencyAward,
  type Candidate,
} from './awards';
import { calculateBaseline, calculateChangePercent } from './improvement';

/** How long Home shows a championship's result, from when it became final. */
export const FINALE_LIFETIME_MS = 5 * DAY_MS;

const MIN_STREAK_DAYS = 2;
/** Without it, a single Saturday walk would be 100% on weekends. */
const MIN_WEEKEND_AWARD_ACTIVE_DAYS = 7;
/** Just above the two days in seven that even walking gives. */
const MIN_WEEKEND_PERCENT = 30;
/** The awards that mean something without a rival. */
const SOLO_AWARD_KEYS: readonly SeasonAwardKey[] = ['bestDay', 'longestStreak'];

export interface SeasonDay {
  date: IsoDate;
  steps: number;
  distanceM: number;
  completedDaily: boolean;
}

interface MemberSeason extends Candidate {
  /** One entry per date of the season that has a counted score row. */
  days: readonly SeasonDay[];
}

/** One member's part of a finale, stored with their final result. Deleting the account erases its figures. */
export interface SeasonSummary extends Partial<SeasonTotals> {
  /** The value of each award that the member holds. */
  awards: Partial<Record<SeasonAwardKey, number | null>>;
}

type SummaryRow = Candidate & { summary?: SeasonSummary };

function sumSteps(days: readonly SeasonDay[]): number {
  return sumBy(days, (day) => day.steps);
}

function listCompletedDates(days: readonly SeasonDay[]): IsoDate[] {
  return days.filter((day) => day.completedDaily).map((day) => day.date);
}

function calculateLongestStreak(days: readonly SeasonDay[]): number {
  const { best } = calculateStreak(listCompletedDates(days));
  return best >= MIN_STREAK_DAYS ? best : 0;
}

/** The second half's daily average against the member's usual day of the first half. */
function calculateGainPercent(days: readonly SeasonDay[], season: SeasonDates): number {
  const laterDayCount = Math.floor((countDaysBetween(season.startDate, season.endDate) + 1) / 2);
  const middleDate = addDays(season.endDate, -laterDayCount);
  const earlierDays = days.filter(({ date, steps }) => date <= middleDate && steps > 0);
  const baselineSteps = calculateBaseline({
    earlierSteps: sumSteps(earlierDays),
    earlierDayCount: earlierDays.length,
  });
  const averageSteps = sumSteps(days.filter(({ date }) => date > middleDate)) / laterDayCount;
  return calculateChangePercent(averageSteps, baselineSteps ?? 0) ?? 0;
}

function calculateWeekendPercent(days: readonly SeasonDay[], activeDayCount: number): number {
  if (activeDayCount < MIN_WEEKEND_AWARD_ACTIVE_DAYS) return 0;
  const weekendDays = days.filter(({ date }) => countDaysBetween(date, getWeekEnd(date)) <= 1);
  const percent = Math.round((100 * sumSteps(weekendDays)) / sumSteps(days));
  return percent >= MIN_WEEKEND_PERCENT ? percent : 0;
}

/** The last three compare each member with themselves, so a slower walker can win them. */
function findSeasonAwards(
  members: readonly MemberSeason[],
  season: SeasonDates,
): Record<SeasonAwardKey, Award | null> {
  const candidates = members.map((member) => ({
    ...member,
    ...calculateConsistency(member.days.map((day) => day.steps)),
  }));
  return {
    mostSteps: createAward(candidates, ({ days }) => sumSteps(days)),
    bestDay: createAward(candidates, ({ days }) => Math.max(0, ...days.map((day) => day.steps))),
    longestStreak: createAward(candidates, ({ days }) => calculateLongestStreak(days)),
    mostConsistent: createConsistencyAward(candidates),
    mostImproved: createAward(candidates, ({ days }) => calculateGainPercent(days, season)),
    weekendShare: createAward(candidates, ({ days, activeDayCount }) =>
      calculateWeekendPercent(days, activeDayCount),
    ),
  };
}

/** Each member's totals and awards, by `userId`. */
export function summarizeSeason(
  members: readonly MemberSeason[],
  season: SeasonDates,
): Map<string, SeasonSummary> {
  const awards = findSeasonAwards(members, season);
  const awardKeys = members.length > 1 ? SEASON_AWARD_KEYS : SOLO_AWARD_KEYS;

  function summarizeMember({ userId, days }: MemberSeason): SeasonSummary {
    const heldKeys = awardKeys.filter((key) =>
      awards[key]?.members.some((member) => member.userId === userId),
    );
    return {
      steps: sumSteps(days),
      distanceM: Math.round(sumBy(days, getDayDistanceM)),
      completedDayCount: listCompletedDates(days).length,
      awards: Object.fromEntries(heldKeys.map((key) => [key, awards[key]?.value])),
    };
  }

  return new Map(members.map((member) => [member.userId, summarizeMember(member)]));
}

/** Undefined when no row has a summary, as for results that release 1.0.0 stored. */
export function sumSeasonTotals(rows: readonly SummaryRow[]): SeasonTotals | undefined {
  const summaries = rows.flatMap(({ summary }) => summary ?? []);
  if (summaries.length === 0) return undefined;
  return {
    steps: sumBy(summaries, (summary) => summary.steps ?? 0),
    distanceM: sumBy(summaries, (summary) => summary.distanceM ?? 0),
    completedDayCount: sumBy(summaries, (summary) => summary.completedDayCount ?? 0),
  };
}

export function buildFinale(
  rows: readonly SummaryRow[],
  storedTotals?: SeasonTotals | null,
): Finale | undefined {
  const totals = storedTotals ?? sumSeasonTotals(rows);
  if (!totals) return undefined;
  const awards = SEASON_AWARD_KEYS.flatMap((key) => {
    const holders = rows.filter(({ summary }) => summary?.awards[key] !== undefined);
    const [value = null] = holders.flatMap(({ summary }) => summary?.awards[key] ?? []);
    const members = holders.map(({ userId, displayName }) => ({ userId, displayName }));
    return members.length > 0 ? [{ key, members, value }] : [];
  });
  return { ...totals, awards };
}

/** Everyone who shares first place. Nobody wins with no points. */
export function listChampions<Row extends { rank: number; points: number }>(
  rows: readonly Row[],
): Row[] {
  return rows.filter(({ rank, points }) => rank === 1 && points > 0);
}
