import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { addDays } from '@wayfellow/core/dates';
import type { DemoContext, DemoEvent } from './demoContext';
import { WALKERS } from './people';

// Days are counted from the timeline's first date. The demo is built on one of days 42 to 48.
const GOALS = [
  { walker: WALKERS.femi, dayIndex: 7, steps: 3000 },
  { walker: WALKERS.chloe, dayIndex: 8, steps: 14_000 },
  { walker: WALKERS.ana, dayIndex: 10, steps: 7000 },
  { walker: WALKERS.devi, dayIndex: 14, steps: 5000 },
  { walker: WALKERS.ana, dayIndex: 30, steps: 7500 },
];

const ABSENCES = [
  { walker: WALKERS.ana, dayIndex: 22, dayCount: 4 },
  { walker: WALKERS.devi, dayIndex: 41, dayCount: 10 },
];

export function listGoalEvents({ firstDate, getInstant, getApi }: DemoContext): DemoEvent[] {
  const getDate = (dayIndex: number): string => addDays(firstDate, dayIndex);
  return [
    ...GOALS.map(({ walker, dayIndex, steps }) => ({
      instant: getInstant(getDate(dayIndex), 6),
      run: () => getApi(walker).call(goalRoutes.setStepGoal, { body: { steps } }),
    })),
    ...ABSENCES.map(({ walker, dayIndex, dayCount }) => ({
      instant: getInstant(getDate(dayIndex), 6),
      run: () =>
        getApi(walker).call(goalRoutes.setAbsence, {
          body: { firstDate: getDate(dayIndex), lastDate: getDate(dayIndex + dayCount - 1) },
        }),
    })),
  ];
}
