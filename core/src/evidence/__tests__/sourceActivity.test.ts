import { expect, test } from 'vitest';
import { DAY_MS } from '../../dates';
import { shiftInterval, type HealthRecord } from '../sample';
import { summarizeSourceActivity } from '../sourceActivity';
import { buildSteps, DAY, parseTime } from './fixtures';

function buildDailySteps(source: string, daysAgo: number[]) {
  return daysAgo.map((dayCount) =>
    shiftInterval(buildSteps(source, '08:04-08:39', 3412), -dayCount * DAY_MS),
  );
}

function summarizeAtNoon(records: HealthRecord[]) {
  return summarizeSourceActivity(records, DAY, parseTime('12:07'));
}

test("today's steps count a walk once, whatever the number of sources", () => {
  expect(
    summarizeAtNoon([...buildDailySteps('phone', [0]), ...buildDailySteps('watch', [0])]),
  ).toMatchObject({ todaySteps: 3412, isEmpty: false });
});

test.each([
  ['no record', []],
  ['only typed steps', [{ ...buildSteps('phone', '08:04-08:39', 3412), manual: true }]],
  ['only steps from four days ago', buildDailySteps('phone', [4])],
])('a store with %s is empty', (_name, records) => {
  expect(summarizeAtNoon(records).isEmpty).toBe(true);
});

test.each([
  [[4, 5, 6, 7], true],
  [[2, 3, 4, 5], false],
  [[5, 12], false],
])('a source with steps %j days ago has isInactive %s', (daysAgo, isInactive) => {
  expect(summarizeAtNoon(buildDailySteps('watch', daysAgo)).sources).toMatchObject([
    { isInactive },
  ]);
});
