import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { createGroup } from './testGroups';
import type { TestServer } from './testServer';
import { insertStepHistory, repeatSteps } from './testStepHistory';
import { createUser, type TestUser } from './testUsers';

export const LONG_NAME = 'Maximiliana Featherstonehaughs';

export function sendCheer(sender: TestUser, group: { id: string }, recipient: TestUser) {
  return sender.call(cheerRoutes.sendCheer, { params: { id: group.id, userId: recipient.id } });
}

export function startTrail(owner: TestUser, group: { id: string }, trailKey: TrailKey) {
  return owner.call(motivationRoutes.startTrail, { params: { id: group.id }, body: { trailKey } });
}

/**
 * A group that has walked `trailKey` since 4 March, with the clock on Tuesday 24 March. Ana, the
 * owner, went from 3,000 steps a day to 4,500 on 16 March. Ben always walks 15,000.
 */
export async function createEstablishedGroup(
  server: TestServer,
  trailKey: TrailKey,
  memberCount = 2,
) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const others = await Promise.all(
    Array.from({ length: memberCount - 2 }, (_, index) =>
      createUser(server, index === 0 ? LONG_NAME : `Walker ${index}`),
    ),
  );
  const group = await createGroup(ana, [ben, ...others]);
  await startTrail(ana, group, trailKey);

  const addHistory = (user: TestUser, earlierSteps: number, laterSteps: number) =>
    insertStepHistory(server, { groupId: group.id, userId: user.id }, '2026-03-04', [
      ...repeatSteps(earlierSteps, 12),
      ...repeatSteps(laterSteps, 8),
    ]);
  await addHistory(ana, 3000, 4500);
  await addHistory(ben, 15_000, 15_000);
  await Promise.all(others.map((user, index) => addHistory(user, 4000, 6400 - index * 90)));
  await server.setTime('2026-03-24T09:00:00Z');
  return { ana, ben, others, group };
}
