import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createSeason, getJourney, setGoal } from '../../../../test/support/testSeasons';
import { openTestAccount } from '../../__tests__/openTestAccount';

test('a weigh-in made offline after flying east is stored for the new date', async ({ server }) => {
  const { phone, account, group } = await openTestAccount(server);
  const season = await createSeason(phone, group.id, { type: 'weight_journey' });
  await setGoal(phone, season.id);
  await account.healthSync.sync();
  phone.setOnline(false);
  // 07:00 on 5 March in Tokyo.
  await server.setTime('2026-03-04T22:00:00Z');
  phone.services.getTimeZone = () => 'Asia/Tokyo';
  await account.queue.enqueue('weighIn', { date: '2026-03-05', kg: 81.4 });

  phone.setOnline(true);
  await account.queue.flush();

  const { weighIns } = await getJourney({ ...phone, call: account.api.call }, season.id);
  expect(weighIns).toEqual([{ date: '2026-03-05', kg: 81.4, isScored: true }]);
});
