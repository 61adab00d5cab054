import type { Award, Recap } from '../contracts/motivation';
import { addDays, countDaysBetween, getWeekEnd, getWeekStart, type IsoDate } from '../dates';
import { getFinalizationTime } from '../seasons';
import { rankImprovements, type MemberWeek } from './improvement';
import { calculateTrailPosition, type TrailActivity } from './trailProgress';

/** The steps that make a day count as walked, for consistency and for a comeback. */
export const ACTIVE_DAY_STEPS = 2000;

/** The Monday of the last week that has ended. */
export function getLatestRecapWeek(today: IsoDate): IsoDate {
  return addDays(getWeekStart(today), -7);
}

export function isRecapProvisional(weekStart: IsoDate, now: number): boolean {
  return now < getFinalizationTime(getWeekEnd(weekStart));
}

/** Every item that has the highest score; none when no score is above 0. */
function listLeaders<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const highestScore = Math.max(0, ...items.map(getScore));
  return highestScore === 0 ? [] : items.filter((item) => getScore(item) === highestScore);
}

function createAward<Leader extends Award['members'][number]>(
  candidates: readonly Leader[],
  getValue: (leader: Leader) => number,
): Award | null {
  const leaders = listLeaders(candidates, getValue);
  if (!leaders[0]) return null;
  const members = leaders.map(({ userId, displayName }) => ({ userId, displayName }));
  return { members, value: getValue(leaders[0]) };
}

function listActiveDaySteps(member: MemberWeek): number[] {
  return member.dailySteps.filter((steps) => steps >= ACTIVE_DAY_STEPS);
}

export function countActiveDays(member: MemberWeek): number {
  return listActiveDaySteps(member).length;
}

/** The lowest active day as a fraction of the highest, which does not favour high step counts. */
function calculateEvenness(member: MemberWeek): number {
  const activeDaySteps = listActiveDaySteps(member);
  return Math.min(...activeDaySteps) / Math.max(...activeDaySteps);
}

/** Members who tie share an award. */
export function findWeekAwards(members: readonly MemberWeek[]): Recap['awards'] {
  const mostEvenMembers = listLeaders(listLeaders(members, countActiveDays), calculateEvenness);
  return {
    winner: createAward(members, (member) => member.points),
    mostConsistent: createAward(mostEvenMembers, countActiveDays),
    mostImproved: createAward(rankImprovements(members, 7), (gain) => gain.gainPercent),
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
