import { seasonRoutes, type SeasonType } from '@wayfellow/core/contracts/seasons';
import { teamRoutes, type NewTeam } from '@wayfellow/core/contracts/teams';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { addDays, countDaysBetween, listDates, type IsoDate } from '@wayfellow/core/dates';
import { DEMO_GROUP_ID, DISTANCE_GROUP_ID, type DemoContext, type DemoEvent } from './demoContext';
import { WALKERS, type DemoPerson } from './people';
import { getSeededFraction, getSeededId } from './seededValues';

interface SeasonPlan {
  startDate: IsoDate;
  weeks: number;
  championship: { name: string; prize: string };
}

interface JourneyPlan {
  person: DemoPerson;
  initialKg: number;
  weeklyLossKg: number;
  /** The probability of a weigh-in on any day. */
  weighInRate: number;
}

const JOURNEY_PLANS: JourneyPlan[] = [
  { person: WALKERS.ana, initialKg: 78.4, weeklyLossKg: 0.45, weighInRate: 0.6 },
  { person: WALKERS.ben, initialKg: 96.2, weeklyLossKg: 0.6, weighInRate: 0.35 },
  { person: WALKERS.elif, initialKg: 69.5, weeklyLossKg: 0.25, weighInRate: 0.4 },
];
const DAILY_FLUCTUATION_KG = 0.4;

const TEAM_PLANS = [
  { name: 'Early Birds', color: 'blue', people: [WALKERS.ana, WALKERS.devi, WALKERS.elif] },
  { name: 'Hill Foxes', color: 'red', people: [WALKERS.ben, WALKERS.chloe, WALKERS.femi] },
] as const;

function getSeasonId(type: SeasonType, { startDate }: SeasonPlan): string {
  return getSeededId(`${type} ${startDate}`);
}

function getWeightKg(demo: DemoContext, plan: JourneyPlan, date: IsoDate): number {
  const lossKg = (plan.weeklyLossKg * countDaysBetween(demo.firstDate, date)) / 7;
  const fluctuationKg = DAILY_FLUCTUATION_KG * getSeededFraction(`kg ${plan.person.email} ${date}`);
  return Number((plan.initialKg - lossKg + fluctuationKg).toFixed(1));
}

async function buildTeams(demo: DemoContext): Promise<NewTeam[]> {
  const { members } = await demo
    .getApi(WALKERS.ana)
    .call(teamRoutes.listStepAverages, { params: { id: DEMO_GROUP_ID } });
  return TEAM_PLANS.map(({ people, ...team }) => ({
    ...team,
    userIds: members
      .filter((member) => people.some(({ displayName }) => displayName === member.displayName))
      .map(({ userId }) => userId),
  }));
}

async function createSeasons(demo: DemoContext, season: SeasonPlan): Promise<void> {
  const { championship, ...dates } = season;
  for (const type of ['championship', 'weight_journey'] as const) {
    const details = type === 'championship' && { ...championship, teams: await buildTeams(demo) };
    await demo.getApi(WALKERS.ana).call(seasonRoutes.createSeason, {
      params: { id: DEMO_GROUP_ID },
      body: { id: getSeasonId(type, season), type, ...dates, ...details },
    });
  }
}

function listJourneyEvents(demo: DemoContext, season: SeasonPlan, plan: JourneyPlan): DemoEvent[] {
  const api = demo.getApi(plan.person);
  const id = getSeasonId('weight_journey', season);
  const endDate = addDays(season.startDate, 7 * season.weeks - 1);
  const goal = {
    startKg: getWeightKg(demo, plan, season.startDate),
    goalKg: getWeightKg(demo, plan, endDate),
  };
  const goalEvent = {
    instant: demo.getInstant(season.startDate, 6.2),
    run: () => api.call(weightRoutes.setGoal, { params: { id }, body: goal }),
  } satisfies DemoEvent;
  const weighInEvents = listDates(season.startDate, endDate)
    .filter((date) => getSeededFraction(`weigh-in ${plan.person.email} ${date}`) < plan.weighInRate)
    .map((date): DemoEvent => {
      const input = { params: { id, date }, body: { kg: getWeightKg(demo, plan, date) } };
      return {
        instant: demo.getInstant(date, 6.3),
        run: () => api.call(weightRoutes.saveWeighIn, input),
      };
    });
  return [goalEvent, ...weighInEvents];
}

/** One finished and one active season of each type. */
export function listSeasonEvents(demo: DemoContext): DemoEvent[] {
  const seasons: SeasonPlan[] = [
    {
      startDate: demo.firstDate,
      weeks: 4,
      championship: { name: 'Canal Classic', prize: 'The good seat on the bench' },
    },
    {
      startDate: addDays(demo.firstDate, 28),
      weeks: 8,
      championship: { name: 'Reservoir Cup', prize: 'The other team buys lunch' },
    },
  ];
  return seasons.flatMap((season): DemoEvent[] => [
    { instant: demo.getInstant(season.startDate, 6.1), run: () => createSeasons(demo, season) },
    ...JOURNEY_PLANS.flatMap((plan) => listJourneyEvents(demo, season, plan)),
  ]);
}

/** A championship that ended five days before `now`, so that its finale is on Home. */
export function createFinaleEvent(demo: DemoContext, now: number): DemoEvent {
  const startDate = addDays(demo.getDate(now), -32);
  return {
    instant: demo.getInstant(startDate, 6.1),
    run: () =>
      demo.getApi(WALKERS.chloe).call(seasonRoutes.createSeason, {
        params: { id: DISTANCE_GROUP_ID },
        body: {
          type: 'championship',
          name: 'Ridge Cup',
          prize: 'The winner picks the next hill',
          startDate,
          weeks: 4,
        },
      }),
  };
}
