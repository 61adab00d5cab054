import type { Award, Recap } from '../contracts/motivation';
import { addDays, countDaysBetween, getWeekEnd, getWeekStart, type IsoDate } from '../dates';
import { getFinalizationTime } from '../seasons';
import {
  calculateConsistency,
  createAward,
  createConsistencyAward,
  type Candidate,
  type WeekScores,
} from './awards';
import { calculateGain, type MemberWeek } from './improvement';
import { calculateTrailPosition, type TrailActivity } from './trailProgress';

/** The Monday of the last week that has ended. */
export function getLatestRecapWeek(today: IsoDate): IsoDate {
  return addDays(getWeekStart(today), -7);
}

export function isRecapProvisional(weekStart: IsoDate, now: number): boolean {
  return now < getFinalizationTime(getWeekEnd(weekStart));
}

export type WeekCandidate = Candidate & WeekScores;

export function calculateWeekScores(member: MemberWeek): WeekCandidate {
  const { userId, displayName, points, dailySteps } = member;
  const gainPercent = calculateGain(member, 7)?.gainPercent ?? 0;
  const { activeDayCount, evenness } = calculateConsistency(dailySteps);
  return { userId, displayName, points, gainPercent, activeDayCount, evenness };
}

/** Members who tie share an award. */
export function findWeekAwards(candidates: readonly WeekCandidate[]): Recap['awards'] {
  return {
    winner: createAward(candidates, (candidate) => candidate.points),
    mostConsistent: createConsistencyAward(candidates),
    mostImproved: createAward(candidates, (candidate) => candidate.gainPercent),
  };
}

/** The scores with which `userId` holds awards, and 0 for the rest. Undefined if they hold none. */
export function findWinningScores(
  candidates: readonly WeekCandidate[],
  userId: string,
): WeekScores | undefined {
  const isUser = (member: Candidate): boolean => member.userId === userId;
  const isHeld = (award: Award | null): boolean => award?.members.some(isUser) ?? false;
  const awards = findWeekAwards(candidates);
  const scores = candidates.find(isUser);
  if (!scores || !Object.values(awards).some(isHeld)) return undefined;
  return {
    points: isHeld(awards.winner) ? scores.points : 0,
    activeDayCount: isHeld(awards.mostConsistent) ? scores.activeDayCount : 0,
    evenness: isHeld(awards.mostConsistent) ? scores.evenness : 0,
    gainPercent: isHeld(awards.mostImproved) ? scores.gainPercent : 0,
  };
}

/** Erased steps have no dates, so they are spread evenly over the dates that they cover. */
function calculateDistanceOn(trail: TrailActivity, lastDate: IsoDate): number {
  if (lastDate < trail.startDate) return 0;
  const countDaysUpTo = (date: IsoDate): number => countDaysBetween(trail.startDate, date) + 1;
  const erasedFraction = Math.min(1, countDaysUpTo(lastDate) / countDaysUpTo(trail.erasedUpToDate));
  return calculateTrailPosition({
    ...trail,
    erasedSteps: trail.erasedSteps * erasedFraction,
    days: trail.days.filter((day) => day.date <= lastDate),
  }).walkedM;
}

/** Where each trail stood before and after the week. Trails that did not move are left out. */
export function listTrailMovements(
  trails: readonly TrailActivity[],
  weekStart: IsoDate,
): Recap['trails'] {
  return trails
    .map((trail) => ({
      trailKey: trail.trailKey,
      fromM: calculateDistanceOn(trail, addDays(weekStart, -1)),
      toM: calculateDistanceOn(trail, getWeekEnd(weekStart)),
    }))
    .filter(({ fromM, toM }) => toM > fromM);
}
