import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { DEMO_GROUP_ID, type DemoContext, type DemoEvent } from './demoContext';
import { WALKERS } from './people';

// At the group's pace, this leaves the trail about half walked when the demo is built.
const TRAIL_START_DAY_INDEX = 33;

const DAILY_CHEERS = [
  { hour: 10, sender: WALKERS.chloe, recipient: WALKERS.ana },
  { hour: 14, sender: WALKERS.elif, recipient: WALKERS.ben },
  { hour: 20, sender: WALKERS.femi, recipient: WALKERS.ana },
];

export function createTrailEvent(demo: DemoContext): DemoEvent {
  return {
    instant: demo.getInstant(addDays(demo.firstDate, TRAIL_START_DAY_INDEX), 6),
    run: () =>
      demo.getApi(WALKERS.ana).call(motivationRoutes.startTrail, {
        params: { id: DEMO_GROUP_ID },
        body: { trailKey: 'camino_frances' },
      }),
  };
}

export function listCheerEvents(demo: DemoContext, date: IsoDate): DemoEvent[] {
  return DAILY_CHEERS.map(({ hour, sender, recipient }) => ({
    instant: demo.getInstant(date, hour),
    async run() {
      const params = { id: DEMO_GROUP_ID, userId: await demo.getUserId(recipient) };
      await demo.getApi(sender).call(cheerRoutes.sendCheer, { params });
    },
  }));
}
