import { expect, test } from 'vitest';
import { sumSamples } from '../dayTotals';
import { prepareDay } from '../prepareDay';
import { getSpan } from '../sample';
import { buildTimeline } from '../timeline';
import { buildDistance, buildSteps, countDay, DAY, parseTime, verifyDraft } from './fixtures';

const ONE_MINUTE_BURSTS = [3, 4, 5, 6, 7].map((minute) =>
  buildSteps('phone', `11:0${minute}-11:0${minute + 1}`, 600),
);

test.each([
  {
    name: 'running totals since midnight',
    expectedSteps: 6000,
    records: [
      buildSteps('band', '00:00-08:07', 4000),
      buildSteps('band', '00:00-13:21', 4500),
      buildSteps('band', '00:00-20:02', 6000),
    ],
  },
  {
    name: 'a workout and its parts',
    expectedSteps: 3000,
    records: [
      buildSteps('watch', '08:02-08:42', 3000),
      buildSteps('watch', '08:02-08:17', 1800),
      buildSteps('watch', '08:32-08:42', 1200),
    ],
  },
  {
    name: 'a workout with more than its parts',
    expectedSteps: 3400,
    records: [buildSteps('watch', '08:02-08:42', 3400), buildSteps('watch', '08:02-08:17', 1800)],
  },
  {
    name: 'one device after another',
    expectedSteps: 11_500,
    records: [buildSteps('phone', '06:00-07:00', 6000), buildSteps('watch', '06:55-07:55', 6000)],
  },
])('$name: $expectedSteps steps', ({ records, expectedSteps }) => {
  expect(countDay(records)).toMatchObject({ steps: expectedSteps, rejected: [] });
});

test('a burst in one-minute records is wholly rejected', () => {
  expect(countDay(ONE_MINUTE_BURSTS)).toMatchObject({ steps: 0, rejected: ['cadence'] });
});

test("a burst's distance is not reported as excluded", () => {
  const records = [...ONE_MINUTE_BURSTS, buildDistance('phone', '11:03-11:08', 2200)];

  expect(prepareDay(records, DAY, DAY.end).exclusions.distanceM).toBe(0);
});

test('steps without a distance get 0.75 m each, marked as estimated', () => {
  expect(countDay([buildSteps('phone', '07:12-08:31', 8000)])).toMatchObject({
    distanceM: 6000,
    estimatedDistanceM: 6000,
  });
});

test('only the steps beyond those of the measuring device are estimated', () => {
  const records = [
    buildSteps('phone', '07:12-07:42', 3000),
    buildDistance('phone', '07:12-07:42', 2100),
    buildSteps('watch', '07:13-07:43', 3200),
  ];

  expect(countDay(records)).toMatchObject({
    steps: 3200,
    distanceM: 2250,
    estimatedDistanceM: 150,
  });
});

test('with the clock ahead, a record that runs into the future is no burst', () => {
  const records = [
    buildSteps('phone', '08:01-08:51', 5000),
    buildSteps('phone', '12:03-12:15', 1320),
  ];

  expect(countDay(records, parseTime('12:01'))).toMatchObject({ steps: 5220, rejected: [] });
});

test('the timeline separates counted, duplicate and rejected steps by device', () => {
  const records = [
    buildSteps('phone', '07:02-07:27', 2500),
    buildSteps('watch', '07:03-07:28', 2600),
    ...ONE_MINUTE_BURSTS,
  ];
  const dayRecords = prepareDay(records, DAY, DAY.end).drafts.map((draft) => {
    const rejectReason = verifyDraft(draft);
    return {
      ...draft,
      ...sumSamples(draft.samples),
      span: getSpan(draft.samples),
      rejectReason,
      verdict: rejectReason ? 'rejected' : 'verified',
    };
  });

  expect(buildTimeline(dayRecords, DAY)).toMatchObject([
    {
      deviceSource: 'phone',
      bars: [
        { index: 14, counted: 0, duplicate: 2500 },
        { index: 22, rejected: 3000 },
      ],
    },
    { deviceSource: 'watch', bars: [{ index: 14, counted: 2600, duplicate: 0 }] },
  ]);
});
