import type { Highlight } from '../contracts/highlights';
import { addDays, countDaysBetween, getWeekStart, toUtcDate, type IsoDate } from '../dates';
import { getFinalizationTime, type SeasonDates } from '../seasons';
import type { TrailKey } from './trailCatalog';
import { listPassedWaypoints, type DaySteps } from './trailProgress';

/** Covers a day's 48 hours for a late sync. An older cause is no longer news. */
export const HIGHLIGHT_WINDOW_DAYS = 3;

const STREAK_MILESTONES = [3, 7, 14, 30, 50, 100, 200, 365, 500, 1000];
/** A new member would set a record on most days. */
const MIN_DAYS_FOR_BEST_DAY = 8;

export interface MemberFacts {
  userId: string;
  joinedDate: IsoDate;
  isFounder: boolean;
  streak: number;
  lastCompletedDate: IsoDate | null;
  /** Within the window. */
  completedDates: IsoDate[];
  /** Most steps first, and among equals the earlier. */
  bestTwoDays: DaySteps[];
}

export interface ChampionshipFacts extends SeasonDates {
  id: string;
  name: string | null;
  isFinal: boolean;
  /** Those who share first place with points: at the end of yesterday, or in the final result. */
  leaders: { userId: string; previousRank?: number | null }[];
  /** Empty until the result is final, and without teams. */
  winningTeamNames: string[];
  /** The member whom this championship's latest `new_leader` named. */
  announcedLeaderId: string | null;
}

export interface GroupFacts {
  /** The owner's date. */
  today: IsoDate;
  members: MemberFacts[];
  championships: ChampionshipFacts[];
  trail: { trailKey: TrailKey; startDate: IsoDate; walkedM: number } | null;
  lastWeekSteps: number;
}

export interface DerivedHighlight {
  /** The same for each derivation of one cause. */
  key: string;
  /** The day of the cause. */
  date: IsoDate;
  userId?: string;
  highlight: Highlight;
}

function* deriveMemberHighlights(member: MemberFacts): Generator<DerivedHighlight> {
  const { userId, joinedDate, streak, lastCompletedDate } = member;
  if (!member.isFounder)
    yield {
      key: `joined ${userId} ${joinedDate}`,
      date: joinedDate,
      userId,
      highlight: { type: 'joined' },
    };

  const count = STREAK_MILESTONES.filter((milestone) => milestone <= streak).at(-1);
  if (count && lastCompletedDate) {
    const date = addDays(lastCompletedDate, count - streak);
    yield {
      key: `streak ${userId} ${count} ${date}`,
      date,
      userId,
      highlight: { type: 'streak', count },
    };
  }

  const [best, secondBest] = member.bestTwoDays;
  if (
    best &&
    secondBest &&
    best.steps > secondBest.steps &&
    countDaysBetween(joinedDate, best.date) >= MIN_DAYS_FOR_BEST_DAY
  ) {
    const { date } = best;
    yield {
      key: `best_day ${userId} ${date}`,
      date,
      userId,
      highlight: { type: 'best_day', date, count: secondBest.steps },
    };
  }
}

function* deriveChampionshipHighlights(
  championship: ChampionshipFacts,
  today: IsoDate,
): Generator<DerivedHighlight> {
  const { id, startDate, endDate, leaders, winningTeamNames } = championship;
  const details = { seasonId: id, name: championship.name ?? undefined };
  const leader = leaders.length === 1 ? leaders[0] : undefined;
  yield {
    key: `season_start ${id}`,
    date: startDate,
    highlight: { type: 'season_start', ...details },
  };

  if (championship.isFinal) {
    const date = toUtcDate(getFinalizationTime(endDate));
    const teamNames = winningTeamNames.length > 0 ? winningTeamNames : undefined;
    yield {
      key: `season_result ${id}`,
      date,
      userId: leader?.userId,
      highlight: { type: 'season_result', ...details, teamNames },
    };
  } else if (
    leader &&
    today <= endDate &&
    (leader.previousRank ?? 1) > 1 &&
    leader.userId !== championship.announcedLeaderId
  ) {
    yield {
      key: `new_leader ${id} ${today}`,
      date: today,
      userId: leader.userId,
      highlight: { type: 'new_leader', ...details },
    };
  }
}

function* deriveGroupHighlights({
  today,
  members,
  trail,
  lastWeekSteps,
}: GroupFacts): Generator<DerivedHighlight> {
  for (const date of new Set(members.flatMap(({ completedDates }) => completedDates))) {
    const participants = members.filter(({ joinedDate }) => joinedDate <= date);
    if (
      participants.length > 1 &&
      participants.every(({ completedDates }) => completedDates.includes(date))
    )
      yield { key: `all_completed ${date}`, date, highlight: { type: 'all_completed', date } };
  }

  const name = trail && listPassedWaypoints(trail.trailKey, 0, trail.walkedM).at(-1)?.name;
  if (name)
    yield {
      key: `waypoint ${trail.startDate} ${name}`,
      date: today,
      highlight: { type: 'waypoint', name },
    };

  const weekStart = getWeekStart(today);
  if (lastWeekSteps > 0)
    yield {
      key: `recap ${weekStart}`,
      date: weekStart,
      highlight: { type: 'recap', count: lastWeekSteps },
    };
}

/** The highlights whose cause lies in the window, oldest first. */
export function deriveHighlights(facts: GroupFacts): DerivedHighlight[] {
  const { today } = facts;
  return [
    ...facts.members.flatMap((member) => [...deriveMemberHighlights(member)]),
    ...facts.championships.flatMap((championship) => [
      ...deriveChampionshipHighlights(championship, today),
    ]),
    ...deriveGroupHighlights(facts),
  ]
    .filter(({ date }) => date >= addDays(today, -HIGHLIGHT_WINDOW_DAYS) && date <= today)
    .sort((first, second) => first.date.localeCompare(second.date));
}
