import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../dates';
import { prepareDay } from '../prepareDay';
import {
  buildDistance,
  buildSample,
  buildSteps,
  countDay,
  DAY,
  verifyDraft,
  parseTime,
} from './fixtures';

describe('one source', () => {
  test('a record across midnight is split in proportion to time', () => {
    const record = { ...buildSteps('phone', '23:45-24:00', 1600), end: DAY.end + 5 * MINUTE_MS };

    expect(countDay([record], record.end).steps).toBe(1200);
  });

  test('an exact duplicate counts once', () => {
    const record = buildSteps('phone', '07:00-07:12', 1300);

    expect(countDay([record, record]).steps).toBe(1300);
  });

  test('overlapping time counts at the higher rate', () => {
    const records = [
      buildSteps('phone', '07:00-07:20', 1600),
      buildSteps('phone', '07:10-07:30', 2400),
    ];

    expect(countDay(records).steps).toBe(800 + 2400);
  });

  test('a tiny record with a high raw cadence is absorbed by its slot', () => {
    expect(countDay([buildSteps('phone', '11:00:30-11:00:33', 25)])).toMatchObject({
      steps: 25,
      rejected: [],
    });
  });

  test('steps without a duration count', () => {
    expect(countDay([buildSteps('phone', '11:00-11:00', 40)]).steps).toBe(40);
  });

  test('rounding over slots keeps the total', () => {
    expect(countDay([buildSteps('phone', '11:01-12:38', 1001)]).steps).toBe(1001);
  });

  test('a walk at exactly the cadence limit passes', () => {
    expect(countDay([buildSteps('phone', '06:01-06:38', 37 * 250)])).toMatchObject({
      steps: 9250,
      rejected: [],
    });
  });

  test('a walk at exactly the cadence limit passes across midnight', () => {
    const record = { ...buildSteps('phone', '23:53-24:00', 6250), end: DAY.end + 18 * MINUTE_MS };

    expect(countDay([record], record.end)).toMatchObject({ steps: 1750, rejected: [] });
  });

  test('records typed in by hand are left out and reported', () => {
    const typedRecord = { ...buildSteps('health app', '13:00-14:00', 5000), manual: true };

    expect(prepareDay([typedRecord], DAY, DAY.end)).toMatchObject({
      drafts: [],
      exclusions: { manualSteps: 5000 },
    });
  });

  test('a day that ends off the slot grid has no tiny last slot', () => {
    const shortDay = { ...DAY, end: parseTime('18:00:01') };

    const [draft] = prepareDay([buildSteps('phone', '18:00-18:00', 30)], shortDay, DAY.end).drafts;

    expect(verifyDraft(draft, DAY.end, shortDay)).toBeNull();
  });
});

describe('bursts', () => {
  const honestWalk = buildSteps('phone', '07:00-07:40', 4100);

  test.each(['phone', 'shaker'])(
    'a burst from the source "%s" is rejected and costs no other steps',
    (source) => {
      const burst = buildSteps(source, '15:03-15:08', 3500);

      expect(countDay([honestWalk, burst])).toEqual({
        steps: 4100,
        distanceM: 3075,
        estimatedDistanceM: 3075,
        rejected: ['cadence'],
      });
    },
  );

  test('a burst is sent untrimmed', () => {
    const { drafts } = prepareDay([buildSteps('phone', '15:03-15:08', 3500)], DAY, DAY.end);

    expect(drafts).toMatchObject([
      { deviceSource: 'phone#burst', samples: [buildSample('15:03-15:08', 3500)] },
    ]);
  });

  test('an impossible aggregate costs no other aggregate', () => {
    const records = [
      buildSteps('phone', '06:00-09:00', 12_000),
      buildSteps('phone', '12:00-15:00', 5e9),
    ];

    expect(countDay(records)).toMatchObject({ steps: 12_000, rejected: ['cadence'] });
  });
});

describe('aggregates', () => {
  const dailyTotal = buildSteps('vendor', '00:00-23:59', 8000);

  test.each(['vendor', 'phone'])(
    'a whole-day total absorbs the timed records of the source "%s"',
    (source) => {
      const parts = [
        buildSteps(source, '07:00-07:30', 3200),
        buildSteps(source, '18:00-18:30', 2900),
      ];

      expect(countDay([dailyTotal, ...parts]).steps).toBe(8000);
    },
  );

  test('a long hike and a later stroll add up', () => {
    expect(
      countDay([
        buildSteps('phone', '08:00-12:00', 22_000),
        buildSteps('phone', '20:00-20:30', 2500),
      ]).steps,
    ).toBe(24_500);
  });

  test('an aggregate that ends in the future is cut at the current slot and keeps its steps', () => {
    const { drafts } = prepareDay([dailyTotal], DAY, parseTime('14:02'));

    expect(drafts).toMatchObject([
      { deviceSource: 'vendor#lump', samples: [buildSample('00:00-14:05', 8000)] },
    ]);
  });

  test('an hourly bucket that is still open does not cost the day', () => {
    const records = [
      buildSteps('band', '08:00-09:00', 4000),
      buildSteps('band', '14:00-15:00', 900),
    ];

    expect(countDay(records, parseTime('14:12'))).toMatchObject({ steps: 4900, rejected: [] });
  });
});

describe('distance', () => {
  const busRide = [
    buildSteps('phone', '09:00-09:15', 60),
    buildDistance('phone', '09:00-09:15', 7000),
  ];

  test('a bus ride keeps its steps and loses its distance', () => {
    expect(countDay(busRide)).toEqual({
      steps: 60,
      distanceM: 45,
      estimatedDistanceM: 45,
      rejected: [],
    });
  });

  test('the distance left out is reported', () => {
    expect(prepareDay(busRide, DAY, DAY.end).exclusions.distanceM).toBe(7000);
  });

  test('treadmill steps have a null distance', () => {
    const [draft] = prepareDay([buildSteps('phone', '09:00-09:05', 550)], DAY, DAY.end).drafts;

    expect(draft.samples).toEqual([buildSample('09:00-09:05', 550, null)]);
  });

  test("a day's distance is spread in proportion to steps, also before its timestamp", () => {
    const records = [
      buildSteps('band', '06:00-06:05', 600),
      buildSteps('band', '12:00-12:05', 200),
      buildDistance('band', '23:59:59-23:59:59', 640),
    ];

    const [draft] = prepareDay(records, DAY, parseTime('13:00')).drafts;

    expect(draft.samples.map(({ distanceM }) => distanceM)).toEqual([480, 160]);
  });

  test.each([
    ['beside', '15:00-17:00'],
    ['inside', '08:00-10:00'],
  ])("a day's distance counts once with timed steps %s an aggregate", (_position, timedRange) => {
    const records = [
      buildSteps('band', '08:00-11:00', 15_000),
      buildSteps('band', timedRange, 12_000),
      buildDistance('band', '00:00-23:59', 18_000),
    ];

    expect(countDay(records).distanceM).toBe(18_000);
  });

  test('an aggregate does not take the distance of a ride', () => {
    const records = [
      buildSteps('vendor', '00:00-23:59', 8000),
      buildDistance('vendor', '10:00-10:25', 10_000),
    ];

    expect(countDay(records)).toMatchObject({ distanceM: 6000, estimatedDistanceM: 6000 });
  });

  test.each([
    ['running totals', [1000, 2000, 3000]],
    ['increments', [1000, 1000, 1000]],
  ])('distances without a duration can be %s', (_kind, values) => {
    const readings = values.map((value, index) =>
      buildDistance('band', `1${index}:00-1${index}:00`, value),
    );

    expect(countDay([buildSteps('band', '09:00-10:00', 4000), ...readings]).distanceM).toBe(3000);
  });

  test('an aggregate takes the timed distance inside it', () => {
    const records = [
      buildSteps('vendor', '00:00-23:59', 5000),
      buildDistance('vendor', '07:00-07:45', 3600),
    ];

    expect(countDay(records).distanceM).toBe(3600);
  });
});

describe('two devices', () => {
  test('one walk on two clocks counts once, at the higher figure', () => {
    expect(
      countDay([buildSteps('phone', '16:40-17:20', 4000), buildSteps('watch', '16:42-17:22', 4150)])
        .steps,
    ).toBe(4150);
  });

  test('separate walks in one hour add up', () => {
    expect(
      countDay([buildSteps('phone', '16:00-16:15', 1500), buildSteps('watch', '16:35-16:55', 1900)])
        .steps,
    ).toBe(3400);
  });

  test('steps and distance each come from the device with the most', () => {
    const records = [
      buildSteps('phone', '16:00-16:20', 2100),
      buildDistance('phone', '16:00-16:20', 1400),
      buildSteps('watch', '16:00-16:20', 2000),
      buildDistance('watch', '16:00-16:20', 1600),
    ];

    expect(countDay(records)).toMatchObject({
      steps: 2100,
      distanceM: 1675,
      estimatedDistanceM: 75,
    });
  });
});
