import { SECOND_MS } from '@wayfellow/core/dates';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import fc from 'fast-check';
import { expect } from 'vitest';
import { replayRecords } from '../../../../dev/replay/replayRecords';
import { createWalkRecords } from '../../../../dev/walkRecords';
import { createSnapshot } from '../../../../test/support/databaseSnapshot';
import { test } from '../../../../test/support/serverTest';
import { dropResponse, failRequest } from '../../../../test/support/testPhone';
import { buildWalk, setUpSync } from './syncFixtures';

const DATES = ['2026-03-04', '2026-03-05'];
/** Never deleted: a store without any steps retracts nothing. */
const PERMANENT_WALK = buildWalk('04T03:07', 900, 'Ring');

const walkArbitrary = fc
  .record({
    source: fc.constantFrom('Phone', 'Watch'),
    startSecond: fc.integer({ min: 18 * 3600, max: 27 * 3600 }),
    seconds: fc.integer({ min: 20, max: 3 * 3600 }),
    cadence: fc.integer({ min: 10, max: 290 }),
    hasDistance: fc.boolean(),
  })
  .map(({ source, startSecond, seconds, cadence, hasDistance }) => {
    const start = Date.parse(DATES[0]) + startSecond * SECOND_MS;
    const records = createWalkRecords(
      source,
      { start, end: start + seconds * SECOND_MS },
      Math.ceil((cadence * seconds) / 60),
    );
    return hasDistance ? records : records.slice(0, 1);
  });

const operationArbitrary = fc.record({
  index: fc.nat(5),
  walk: fc.option(walkArbitrary, { freq: 3, nil: [] }),
  fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse', 'restore'),
});

test.for([1, 2, 3, 4])(
  'after any changes and faults, the totals are those of one fresh sync (seed %i)',
  async (seed, { server }) => {
    const { phone, syncRecords, getReceipt } = await setUpSync(server);
    await server.setTime('2026-03-05T09:41Z');
    const walks: HealthRecord[][] = fc.sample(walkArbitrary, { seed, numRuns: 3 });
    await syncRecords(PERMANENT_WALK, ...walks);
    const restoreSnapshot = await createSnapshot(server.db.$client);

    for (const { index, walk, fault } of fc.sample(operationArbitrary, {
      seed,
      numRuns: 25,
      unbiased: true,
    })) {
      walks[index] = walk;
      if (fault === 'restore') await restoreSnapshot();
      if (fault.startsWith('lost'))
        phone.interceptOnce('/evidence/sync', fault === 'lostRequest' ? failRequest : dropResponse);
      const records = [...PERMANENT_WALK, ...walks.flat()];

      await syncRecords(records);

      if (fault.startsWith('lost')) continue;
      const expectedDays = replayRecords('UTC', records);
      for (const date of DATES) {
        const { steps = 0, distanceM = 0 } = expectedDays.find((day) => day.date === date) ?? {};
        expect(await getReceipt(date)).toMatchObject({ steps, distanceM });
      }
    }
  },
);
