import { sumBy } from '../collections';
import type { TeamResult, TeamStanding } from '../contracts/teams';
import { getWeekStart, listDates, type IsoDate } from '../dates';
import { listChampions } from '../motivation/finale';
import { WEEKLY_CHALLENGE_POINTS } from '../points';
import { rankByPoints } from '../ranking';
import type { SeasonDates } from '../seasons';
import { findMemberTeam, type TeamColor } from './lineup';

/** Both dates are the member's own, and inclusive. `lastDate` is null until they leave. */
export interface MembershipPeriod {
  firstDate: IsoDate;
  lastDate: IsoDate | null;
}

export interface TeamMemberActivity {
  periods: readonly MembershipPeriod[];
  pointsByDate: Record<IsoDate, number>;
  /** The dates that earned a weekly challenge. Needed only with several `periods`. */
  weeklyCompletionDates?: readonly IsoDate[];
  awayDates: readonly IsoDate[];
}

/** For each date, the sum of some members' points and the number of those members. */
export type DayTotals = Record<IsoDate, { points: number; memberCount: number }>;

type DayTotal = DayTotals[IsoDate] & { date: IsoDate };

type CountedPoints = readonly (number | null)[];

/** `score` and each `contribution` to it are unrounded. `members` omits former members. */
export interface ScoredTeam {
  name: string;
  color: TeamColor;
  score: number;
  members: { userId: string; displayName: string; contribution: number }[];
}

export function isCurrentMember({ periods }: Pick<TeamMemberActivity, 'periods'>): boolean {
  return periods.some(({ lastDate }) => lastDate === null);
}

function isCountedOn({ periods, awayDates }: TeamMemberActivity, date: IsoDate): boolean {
  return (
    periods.some(({ firstDate, lastDate }) => firstDate <= date && date <= (lastDate ?? date)) &&
    !awayDates.includes(date)
  );
}

/** Rejoining a group restarts the weekly challenge, but a team earns it from a member once a week. */
function getCountedPoints(
  { pointsByDate, weeklyCompletionDates = [] }: TeamMemberActivity,
  date: IsoDate,
): number {
  const repeatsWeekly =
    weeklyCompletionDates.includes(date) &&
    weeklyCompletionDates.some((other) => getWeekStart(date) <= other && other < date);
  return (pointsByDate[date] ?? 0) - (repeatsWeekly ? WEEKLY_CHALLENGE_POINTS : 0);
}

/** Ends the open period. The day of leaving still counts, so leaving changes no score. */
export function closePeriods(
  periods: readonly MembershipPeriod[],
  today: IsoDate,
): MembershipPeriod[] {
  return periods.map(({ firstDate, lastDate }) => ({ firstDate, lastDate: lastDate ?? today }));
}

/** The member's points for each of `dates`; null where they were not in the team, or away. */
function listCountedPoints(member: TeamMemberActivity, dates: readonly IsoDate[]): CountedPoints {
  return dates.map((date) => (isCountedOn(member, date) ? getCountedPoints(member, date) : null));
}

/** One total for each of `dates`. */
function listDayTotals(
  totals: DayTotals,
  memberPoints: readonly CountedPoints[],
  dates: readonly IsoDate[],
): DayTotal[] {
  return dates.map((date, dateIndex) => {
    let { points = 0, memberCount = 0 } = totals[date] ?? {};
    for (const countedPoints of memberPoints) {
      const dayPoints = countedPoints[dateIndex] ?? null;
      if (dayPoints === null) continue;
      points += dayPoints;
      memberCount += 1;
    }
    return { date, points, memberCount };
  });
}

/** Adds each member to `totals` on the season's dates on which they were in the team and not away. */
export function addToDayTotals(
  totals: DayTotals,
  members: readonly TeamMemberActivity[],
  { startDate, endDate }: SeasonDates,
): DayTotals {
  const dates = listDates(startDate, endDate);
  const memberPoints = members.map((member) => listCountedPoints(member, dates));
  return Object.fromEntries(
    listDayTotals(totals, memberPoints, dates)
      .filter(({ memberCount }) => memberCount > 0)
      .map(({ date, ...total }) => [date, total]),
  );
}

/**
 * Sums each day's average points. `members` includes those who left, and `erasedTotals` stands for
 * deleted accounts. Returns the current members, each with their part of the score.
 */
export function scoreTeam<Member extends TeamMemberActivity>(
  { members, erasedTotals }: { members: readonly Member[]; erasedTotals: DayTotals },
  { startDate, endDate }: SeasonDates,
): { score: number; members: (Member & { contribution: number })[] } {
  const dates = listDates(startDate, endDate);
  const memberPoints = members.map((member) => listCountedPoints(member, dates));
  const days = listDayTotals(erasedTotals, memberPoints, dates);
  const sumShares = (points: CountedPoints = []): number =>
    days.reduce((sum, day, index) => sum + (points[index] ?? 0) / Math.max(1, day.memberCount), 0);
  return {
    score: sumShares(days.map(({ points }) => points)),
    members: members
      .map((member, index) => ({ ...member, contribution: sumShares(memberPoints[index]) }))
      .filter(isCurrentMember),
  };
}

/** A sum of fractions that is exactly n.5 can fall just short of it in floating point. */
function roundHalfUp(value: number): number {
  return Math.round(value + 1e-9);
}

/** Ranks by the rounded score, and lists each team's members by their share of it. */
export function rankTeams(teams: readonly ScoredTeam[]): TeamStanding[] {
  return rankByPoints(
    teams.map(({ name, color, score, members }) => {
      const toPercent = (part: number): number =>
        score === 0 ? 0 : roundHalfUp((100 * part) / score);
      return {
        name,
        color,
        points: roundHalfUp(score),
        members: [...members]
          .sort((first, second) => second.contribution - first.contribution)
          .map(({ userId, displayName, contribution }) => ({
            userId,
            displayName,
            sharePercent: toPercent(contribution),
          })),
        formerSharePercent: toPercent(score - sumBy(members, (member) => member.contribution)),
      };
    }),
  );
}

/** The member's team and the best of the others. `teams` are in rank order. */
export function findTeamRace(
  teams: readonly TeamStanding[],
  userId: string,
): { ownTeam: TeamStanding; rival: TeamStanding } | undefined {
  const ownTeam = findMemberTeam(teams, userId);
  const rival = teams.find((team) => team !== ownTeam);
  return ownTeam && rival && { ownTeam, rival };
}

/** Undefined unless a team has points. */
export function findTeamResult(
  teams: readonly TeamStanding[],
  userId: string,
): TeamResult | undefined {
  const winners = listChampions(teams);
  if (winners.length === 0) return undefined;
  return {
    winnerNames: winners.map(({ name }) => name),
    hasOwnTeamWon: findMemberTeam(winners, userId) !== undefined,
  };
}
