import type { Award } from '../contracts/motivation';

/** The steps that make a day count as walked, for consistency and for a comeback. */
export const ACTIVE_DAY_STEPS = 2000;

interface Consistency {
  activeDayCount: number;
  /** The lowest active day as a fraction of the highest, which does not favour high step counts. */
  evenness: number;
}

/** What a week's awards are decided by. */
export interface WeekScores extends Consistency {
  points: number;
  gainPercent: number;
}

export type Candidate = Award['members'][number];

/** Every item that has the highest score; none when no score is above 0. */
function listLeaders<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const highestScore = Math.max(0, ...items.map(getScore));
  return highestScore === 0 ? [] : items.filter((item) => getScore(item) === highestScore);
}

/** Candidates who tie share the award. Null when no value is above 0. */
export function createAward<Leader extends Candidate>(
  candidates: readonly Leader[],
  getValue: (leader: Leader) => number,
): Award | null {
  const leaders = listLeaders(candidates, getValue);
  if (!leaders[0]) return null;
  const members = leaders.map(({ userId, displayName }) => ({ userId, displayName }));
  return { members, value: getValue(leaders[0]) };
}

export function calculateConsistency(dailySteps: readonly number[]): Consistency {
  const activeDaySteps = dailySteps.filter((steps) => steps >= ACTIVE_DAY_STEPS);
  const activeDayCount = activeDaySteps.length;
  return {
    activeDayCount,
    evenness: activeDayCount > 0 ? Math.min(...activeDaySteps) / Math.max(...activeDaySteps) : 0,
  };
}

/** For the most active days; evenness breaks a tie. */
export function createConsistencyAward(
  candidates: readonly (Candidate & Consistency)[],
): Award | null {
  const mostActive = listLeaders(candidates, (candidate) => candidate.activeDayCount);
  const mostEven = listLeaders(mostActive, (candidate) => candidate.evenness);
  return createAward(mostEven, (candidate) => candidate.activeDayCount);
}
