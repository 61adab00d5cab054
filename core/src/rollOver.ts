import type { ChallengePeriod } from './challenges';
import type { GroupTargets } from './contracts/groups';
import type { GroupOverview } from './contracts/home';
import type { Challenge, Challenges, LeaderboardRow, Progress, Streak } from './contracts/scores';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getWeekEnd,
  getWeekStart,
  listDates,
  toIsoInstant,
  type DayWindow,
  type IsoDate,
} from './dates';
import { calculateDayPoints, getChallengeStatus } from './points';
import { getNextPeriodStart, getPeriodStart } from './targetSchedule';

// Each function gives an earlier day's response as it stands on `date` if nothing has happened since.

function rollOverStreak(streak: Streak, date: IsoDate): Streak {
  const isRunning =
    streak.lastCompletedDate !== null && streak.lastCompletedDate >= addDays(date, -1);
  return isRunning ? streak : { ...streak, current: 0 };
}

export function rollOverTargets(targets: GroupTargets, date: IsoDate): GroupTargets {
  function rollOverSchedule(period: ChallengePeriod): GroupTargets[ChallengePeriod] {
    const { upcoming, upcomingFrom } = targets[period];
    if (date < upcomingFrom) return targets[period];
    return {
      current: upcoming,
      upcoming,
      upcomingFrom: getNextPeriodStart(period, getPeriodStart(period, date)),
    };
  }
  return { daily: rollOverSchedule('daily'), weekly: rollOverSchedule('weekly') };
}

/** `targets`, if known, are those of `day`. */
export function rollOverChallenges(
  challenges: Challenges,
  day: DayWindow,
  targets: GroupTargets | undefined,
): Challenges {
  const { date } = day;

  function rollOverChallenge(period: ChallengePeriod): Challenge {
    const startDate = getPeriodStart(period, date);
    if (startDate === getPeriodStart(period, challenges.date)) return challenges[period];
    const daysAfter = countDaysBetween(date, getNextPeriodStart(period, startDate)) - 1;
    return {
      ...challenges[period],
      ...targets?.[period].current,
      startsAt: toIsoInstant(day.start - countDaysBetween(startDate, date) * DAY_MS),
      endsAt: toIsoInstant(day.end + daysAfter * DAY_MS),
      verifiedValue: 0,
      status: 'open',
      completedAt: null,
      isWarmUp: false,
    };
  }

  return {
    date,
    steps: 0,
    distanceM: 0,
    points: calculateDayPoints({ steps: 0, completesDaily: false, completesWeekly: false }),
    daily: rollOverChallenge('daily'),
    weekly: rollOverChallenge('weekly'),
    streak: rollOverStreak(challenges.streak, date),
  };
}

/** The standing of a championship that ended earlier in the same week stays, with its past `endDate`. */
export function rollOverGroupOverview(
  overview: GroupOverview,
  day: DayWindow,
  targets: GroupTargets | undefined,
): GroupOverview {
  const { challenges, standing, friends } = overview;
  const startsEmptyWeek = standing.endDate < day.date && challenges.date < getWeekStart(day.date);
  return {
    ...overview,
    challenges: rollOverChallenges(challenges, day, targets),
    standing: startsEmptyWeek
      ? {
          ...standing,
          season: null,
          endDate: getWeekEnd(day.date),
          rank: 1,
          points: 0,
          rival: standing.rival && { ...standing.rival, points: 0 },
        }
      : standing,
    friends: friends.map((friend) => ({ ...friend, value: 0 })),
  };
}

export function rollOverProgress(
  progress: Progress,
  date: IsoDate,
  targets: GroupTargets | undefined,
): Progress {
  const newDays = progress.days.slice(-1).flatMap((lastDay) =>
    listDates(addDays(lastDay.date, 1), date).map((newDate) => ({
      ...lastDay,
      ...targets?.daily.current,
      date: newDate,
      verifiedValue: 0,
      lateValue: 0,
      expiredSteps: 0,
      status: 'open',
    })),
  );
  return {
    today: date,
    streak: rollOverStreak(progress.streak, date),
    days: [...progress.days, ...newDays].map((day) => ({
      ...day,
      status: getChallengeStatus(day.status === 'completed', day.date < date),
    })),
    friends: progress.friends.map((friend) => ({ ...friend, steps: 0, distanceM: 0 })),
  };
}

export function rollOverLeaderboard(rows: LeaderboardRow[]): LeaderboardRow[] {
  return rows.map((row) => ({
    ...row,
    rank: 1,
    points: 0,
    steps: 0,
    distanceM: 0,
    hasWeeklyPoints: false,
    previousRank: null,
    goalPercent: row.goalPercent === null ? null : 0,
  }));
}
