import type { GoalDay, GoalStatus, StepGoal } from '../contracts/goals';
import { addDays, getWeekStart, listDates, type IsoDate } from '../dates';
import { BASELINE_DAY_COUNT } from '../motivation/improvement';
import { findAbsence } from './absence';
import {
  advanceGoalStreak,
  createGoalDay,
  findGoalSteps,
  isGoalMet,
  listGoalDays,
  type GoalHistory,
  type GoalSchedule,
} from './goalDays';
import { suggestGoal } from './suggestion';

const CALENDAR_WEEK_COUNT = 12;

/** `history` needs the steps from the first goal's date on. */
export function calculateGoalStatus(history: GoalHistory, date: IsoDate): GoalStatus {
  const today = createGoalDay(history, date, history.stepsByDate[date] ?? 0);
  // Today can extend the streak, but cannot end it yet.
  const lastDecidedDate = isGoalMet(today) ? date : addDays(date, -1);
  let streak = 0;
  let bestStreak = 0;
  for (const day of listGoalDays(history, history.goals[0]?.firstDate ?? date, lastDecidedDate)) {
    streak = advanceGoalStreak(streak, day);
    bestStreak = Math.max(bestStreak, streak);
  }
  return {
    steps: findGoalSteps(history.goals, addDays(date, 1)),
    streak,
    bestStreak,
    today,
    away: findAbsence(history.awayDates, date),
  };
}

/** `history` also needs the steps of the last `BASELINE_DAY_COUNT` days. */
export function calculateStepGoal(history: GoalHistory, date: IsoDate): StepGoal {
  const status = calculateGoalStatus(history, date);
  const calendarStart = addDays(getWeekStart(date), -7 * (CALENDAR_WEEK_COUNT - 1));
  const days = listGoalDays(history, calendarStart, date);
  return {
    ...status,
    suggestedSteps: suggestGoal(days.slice(-1 - BASELINE_DAY_COUNT, -1), status.steps),
    days: days.filter((day) => day.goalSteps !== null),
  };
}

/** What a status says about the dates after its own. */
function getUpcomingSchedule({ steps, today, away }: GoalStatus): GoalSchedule {
  return {
    goals: steps === null ? [] : [{ firstDate: addDays(today.date, 1), lastDate: null, steps }],
    awayDates: away ? listDates(away.firstDate, away.lastDate) : [],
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
    away: findAbsence(getUpcomingSchedule(status).awayDates, today.date),
  };
}

export function rollOverStepGoal(goal: StepGoal, date: IsoDate): StepGoal {
  const newDays = goal.steps === null ? [] : listUpcomingDays(goal, date);
  return { ...goal, ...rollOverGoalStatus(goal, date), days: [...goal.days, ...newDays] };
}
