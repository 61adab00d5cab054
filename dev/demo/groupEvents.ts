import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import { addDays } from '@wayfellow/core/dates';
import { DEMO_GROUP_ID, DISTANCE_GROUP_ID, type DemoContext, type DemoEvent } from './demoContext';
import { NEW_OWNER, NEWCOMERS, WALKERS, type DemoPerson } from './people';
import { getSeededId } from './seededValues';

interface GroupPlan {
  owner: DemoPerson;
  members: DemoPerson[];
  body: RouteInput<typeof groupRoutes.createGroup>['body'];
}

const { ana, ...otherWalkers } = WALKERS;

const MAIN_GROUP: GroupPlan = {
  owner: ana,
  members: Object.values(otherWalkers),
  body: { id: DEMO_GROUP_ID, name: 'Lunch Loop' },
};

const DISTANCE_GROUP: GroupPlan = {
  owner: WALKERS.chloe,
  members: [ana, WALKERS.elif],
  body: {
    id: DISTANCE_GROUP_ID,
    name: 'Hill Ramblers',
    daily: { metric: 'distance_m', target: 5000 },
    weekly: { metric: 'distance_m', target: 42_000 },
  },
};

const NEW_GROUP: GroupPlan = {
  owner: NEW_OWNER,
  members: [],
  body: { id: getSeededId('new group'), name: 'Sunday Strollers' },
};

async function createAccounts(demo: DemoContext): Promise<void> {
  const { timeZone } = demo;
  for (const person of [...Object.values({ ...WALKERS, ...NEWCOMERS }), NEW_OWNER]) {
    const { displayName } = person;
    const api = demo.getApi(person);
    await api.call(accountRoutes.submitBirthDate, { body: { birthDate: '1988-06-15', timeZone } });
    await api.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } });
    await api.call(accountRoutes.updateMe, { body: { displayName, healthAccess: 'granted' } });
  }
}

async function createGroup(demo: DemoContext, { owner, members, body }: GroupPlan): Promise<void> {
  const { inviteCode } = await demo.getApi(owner).call(groupRoutes.createGroup, { body });
  for (const member of members) {
    await demo.getApi(member).call(groupRoutes.joinGroup, { body: { code: inviteCode ?? '' } });
  }
}

function regenerateInvite(demo: DemoContext): Promise<unknown> {
  return demo
    .getApi(ana)
    .call(groupRoutes.regenerateInvite, { params: { id: DEMO_GROUP_ID }, query: {} });
}

export function listGroupEvents(demo: DemoContext): DemoEvent[] {
  const { firstDate, getInstant } = demo;
  return [
    { instant: getInstant(firstDate, 5), run: () => createAccounts(demo) },
    { instant: getInstant(firstDate, 6), run: () => createGroup(demo, MAIN_GROUP) },
    {
      instant: getInstant(addDays(firstDate, 9), 6),
      run: () => createGroup(demo, DISTANCE_GROUP),
    },
    { instant: getInstant(addDays(firstDate, 41), 6), run: () => regenerateInvite(demo) },
    { instant: getInstant(addDays(firstDate, 41), 18), run: () => createGroup(demo, NEW_GROUP) },
  ];
}
