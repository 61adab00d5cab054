import { randomUUID } from 'node:crypto';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { countDaysBetween, MINUTE_MS, type IsoDate } from '@wayfellow/core/dates';
import { prepareDay } from '@wayfellow/core/evidence/prepareDay';
import type { HealthRecord, Interval } from '@wayfellow/core/evidence/sample';
import { toSubmission } from '@wayfellow/core/evidence/submission';
import { createWalkRecords } from '../walkRecords';
import type { DemoContext, DemoEvent } from './demoContext';
import { WALKERS, type DemoWalker } from './people';
import { getSeededFraction } from './seededValues';

interface DemoWalk extends Interval {
  steps: number;
}

const DAILY_ROUTINE = [
  { earliestHour: 6.5, share: 0.25 },
  { earliestHour: 12, share: 0.35 },
  { earliestHour: 18, share: 0.4 },
];
const START_SPREAD_HOURS = 2;
const STEPS_PER_MINUTE = 108;
const WATCH_TO_PHONE_RATIO = 1.03;
const IMPROVEMENT_DAY_INDEX = 35;
const IMPROVEMENT_RATIO = 1.6;

function getAverageSteps(demo: DemoContext, walker: DemoWalker, date: IsoDate): number {
  const hasImproved =
    walker.isImproving && countDaysBetween(demo.firstDate, date) >= IMPROVEMENT_DAY_INDEX;
  return walker.averageSteps * (hasImproved ? IMPROVEMENT_RATIO : 1);
}

function listWalks(demo: DemoContext, walker: DemoWalker, date: IsoDate): DemoWalk[] {
  const seed = `${walker.email} ${date}`;
  const daySteps = getAverageSteps(demo, walker, date) * (0.55 + 0.9 * getSeededFraction(seed));
  return DAILY_ROUTINE.map(({ earliestHour, share }) => {
    const delayHours = START_SPREAD_HOURS * getSeededFraction(`${seed} ${earliestHour}`);
    const start = demo.getInstant(date, earliestHour + delayHours);
    const steps = Math.round(daySteps * share);
    return { start, end: start + Math.ceil(steps / STEPS_PER_MINUTE) * MINUTE_MS, steps };
  });
}

function listRecords(walker: DemoWalker, walk: DemoWalk): HealthRecord[] {
  const phoneRecords = createWalkRecords('Health · Demo phone', walk, walk.steps);
  if (!walker.hasWatch) return phoneRecords;
  const watchSteps = Math.round(walk.steps * WATCH_TO_PHONE_RATIO);
  return [...phoneRecords, ...createWalkRecords('Health · Demo watch', walk, watchSteps)];
}

/** Each walker syncs `date` once, after the last of its walks that has ended by `until`. */
export function listWalkEvents(demo: DemoContext, date: IsoDate, until: number): DemoEvent[] {
  return Object.values(WALKERS).flatMap((walker) => {
    const walks = listWalks(demo, walker, date).filter((walk) => walk.end <= until);
    const instant = walks.at(-1)?.end;
    if (instant === undefined) return [];
    const records = walks.flatMap((walk) => listRecords(walker, walk));
    return {
      instant,
      async run() {
        for (const draft of prepareDay(records, demo.getDay(date), instant).drafts) {
          const body = toSubmission(randomUUID(), draft);
          await demo.getApi(walker).call(evidenceRoutes.submitEvidence, { body });
        }
      },
    };
  });
}
