import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { getWeekStart, listDates } from '@wayfellow/core/dates';
import { listAwayDates } from '@wayfellow/core/goals/absence';
import { scheduleGoal } from '@wayfellow/core/goals/goalChanges';
import type { GoalSchedule } from '@wayfellow/core/goals/goalDays';
import { calculateStepGoal } from '@wayfellow/core/goals/goalStatus';
import type { AddFakeRoute, FakeState } from './fakeState';

/** The member's own view only: the fake's leaderboard rows show no goal or absence. */
export function addGoalRoutes(
  addRoute: AddFakeRoute,
  { getToday }: FakeState,
  getVerifiedSteps: (userId: string, date: string) => number,
) {
  const schedules = new Map<string, GoalSchedule>();

  function getSchedule(userId: string) {
    if (!schedules.has(userId)) schedules.set(userId, { goals: [], awayDates: [] });
    return schedules.get(userId)!;
  }

  function getStepGoal(userId: string) {
    const dates = listDates(getWeekStart(getToday()), getToday());
    const stepsByDate = Object.fromEntries(
      dates.map((date) => [date, getVerifiedSteps(userId, date)]),
    );
    return calculateStepGoal({ ...getSchedule(userId), stepsByDate }, getToday());
  }

  function saveStepGoal(userId: string, steps: number | null) {
    const schedule = getSchedule(userId);
    schedule.goals = scheduleGoal(schedule.goals, steps, getToday());
    return getStepGoal(userId);
  }

  addRoute(goalRoutes.getStepGoal, ({ viewer }) => getStepGoal(viewer.id));
  addRoute(goalRoutes.setStepGoal, ({ viewer, body }) => saveStepGoal(viewer.id, body.steps));
  addRoute(goalRoutes.removeStepGoal, ({ viewer }) => saveStepGoal(viewer.id, null));
  addRoute(goalRoutes.setAbsence, ({ viewer, body }) => {
    const schedule = getSchedule(viewer.id);
    schedule.awayDates = [...new Set([...schedule.awayDates, ...listAwayDates(body)])].sort();
    return body;
  });
  addRoute(goalRoutes.endAbsence, ({ viewer, query: { firstDate, lastDate } }): undefined => {
    const schedule = getSchedule(viewer.id);
    schedule.awayDates = schedule.awayDates.filter(
      (date) => date < getToday() || date < (firstDate ?? date) || date > (lastDate ?? date),
    );
  });
}
