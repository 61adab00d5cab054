import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createGroup } from '../../../../test/support/testGroups';
import {
  createSeason,
  getStandings,
  saveWeighIn,
  setGoal,
} from '../../../../test/support/testSeasons';
import { createUser } from '../../../../test/support/testUsers';

test.for(['journey', 'account'])(
  "a blocked friend gets no row after the blocker's %s is erased",
  async (target, { server }) => {
    const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
    const { id } = await createSeason(ben, (await createGroup(ben, [ana])).id, {
      type: 'weight_journey',
      weeks: 4,
    });
    for (const user of [ana, ben]) {
      await setGoal(user, id, { isRanked: true });
      await saveWeighIn(user, id, 81.5);
    }
    await ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } });
    await server.setTime('2026-04-05T09:00Z');

    expect(
      (await ana.request('DELETE', target === 'journey' ? `/seasons/${id}/goal` : '/me')).status,
    ).toBe(204);

    expect((await getStandings(ben, id)).rows).toMatchObject([{ userId: ben.id }]);
  },
);

test('keeping the weigh-ins of a final journey and then a running one keeps a correction', async ({
  server,
}) => {
  const ana = await createUser(server, 'Ana');
  const seasonIds = [];
  for (const weeks of [4, 8]) {
    const { id } = await createSeason(ana, (await createGroup(ana)).id, {
      type: 'weight_journey',
      weeks,
    });
    await setGoal(ana, id);
    seasonIds.push(id);
  }
  await ana.request('PUT', '/me/weigh-ins/2026-03-04', { kg: 82.77 });
  await server.setTime('2026-04-05T09:00Z');
  await ana.request('PUT', '/me/weigh-ins/2026-03-04', { kg: 82.11 });

  for (const id of seasonIds) await ana.request('DELETE', `/seasons/${id}/goal?keepWeighIns=true`);

  expect((await ana.request('GET', '/me/weigh-ins')).body.weighIns).toMatchObject([{ kg: 82.11 }]);
});
