import type { GoalDay, GoalStatus, StepGoal } from '../contracts/goals';
import { addDays, getWeekStart, type IsoDate } from '../dates';
import { BASELINE_DAY_COUNT } from '../motivation/improvement';
import { listAbsences, listAwayDates } from './absence';
import {
  advanceGoalStreak,
  createGoalDay,
  findGoalSteps,
  isGoalMet,
  listGoalDays,
  type GoalCheckpoint,
  type GoalHistory,
  type GoalSchedule,
} from './goalDays';
import { suggestGoal } from './suggestion';

const CALENDAR_WEEK_COUNT = 12;

export function getGoalCalendarStart(date: IsoDate): IsoDate {
  return addDays(getWeekStart(date), -7 * (CALENDAR_WEEK_COUNT - 1));
}

/** `history` needs the steps from its checkpoint on, or without one from the first goal's date. */
export function calculateGoalCheckpoint(history: GoalHistory, nextDate: IsoDate): GoalCheckpoint {
  const { checkpoint, goals } = history;
  const firstDate = checkpoint?.nextDate ?? goals[0]?.firstDate ?? nextDate;
  let streak = checkpoint?.streak ?? 0;
  let bestStreak = checkpoint?.bestStreak ?? 0;
  for (const day of listGoalDays(history, firstDate, addDays(nextDate, -1))) {
    streak = advanceGoalStreak(streak, day);
    bestStreak = Math.max(bestStreak, streak);
  }
  return { nextDate, streak, bestStreak };
}

/** `history` needs the same steps as for `calculateGoalCheckpoint`. */
export function calculateGoalStatus(history: GoalHistory, date: IsoDate): GoalStatus {
  const today = createGoalDay(history, date, history.stepsByDate[date] ?? 0);
  // Today can extend the streak, but cannot end it yet.
  const { streak, bestStreak } = calculateGoalCheckpoint(
    history,
    isGoalMet(today) ? addDays(date, 1) : date,
  );
  return {
    steps: findGoalSteps(history.goals, addDays(date, 1)),
    streak,
    bestStreak,
    today,
    absences: listAbsences(history.awayDates, date),
  };
}

/** `history` also needs the steps from `getGoalCalendarStart(date)` on. */
export function calculateStepGoal(history: GoalHistory, date: IsoDate): StepGoal {
  const status = calculateGoalStatus(history, date);
  const days = listGoalDays(history, getGoalCalendarStart(date), date);
  return {
    ...status,
    suggestedSteps: suggestGoal(days.slice(-1 - BASELINE_DAY_COUNT, -1), status.steps),
    days: days.filter((day) => day.goalSteps !== null || day.steps > 0),
  };
}

/** What a status says about the dates after its own. */
function getUpcomingSchedule({ steps, today, absences }: GoalStatus): GoalSchedule {
  return {
    goals: steps === null ? [] : [{ firstDate: addDays(today.date, 1), lastDate: null, steps }],
    awayDates: absences.flatMap(listAwayDates),
  };
}

function listUpcomingDays(status: GoalStatus, lastDate: IsoDate): GoalDay[] {
  const history = { ...getUpcomingSchedule(status), stepsByDate: {} };
  return listGoalDays(history, addDays(status.today.date, 1), lastDate);
}

/** An earlier day's status as it stands on `date` if nothing has happened since. */
export function rollOverGoalStatus(status: GoalStatus, date: IsoDate): GoalStatus {
  const endedDays = [status.today, ...listUpcomingDays(status, date)];
  const today = endedDays.pop() ?? status.today;
  return {
    ...status,
    today,
    streak: endedDays.every((day) => day.isAway || isGoalMet(day)) ? status.streak : 0,
    absences: listAbsences(getUpcomingSchedule(status).awayDates, today.date),
  };
}

export function rollOverStepGoal(goal: StepGoal, date: IsoDate): StepGoal {
  const newDays = goal.steps === null ? [] : listUpcomingDays(goal, date);
  return { ...goal, ...rollOverGoalStatus(goal, date), days: [...goal.days, ...newDays] };
}
