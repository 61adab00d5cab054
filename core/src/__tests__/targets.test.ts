import { expect, test } from 'vitest';
import { createTypedTargetSchema } from '../targets';

test.each(['10000', '10,000', '10.000', '10 000', '10\u202f000', "10'000", ' 10,000 Steps '])(
  '%j is 10000 steps',
  (target) => {
    const parsed = createTypedTargetSchema('daily', 'km').parse({ metric: 'steps', target });
    expect(parsed).toEqual({ metric: 'steps', target: 10_000 });
  },
);

test.each([
  ['4,5', 'km', 4500],
  ['4.5', 'km', 4500],
  ['.5', 'km', 500],
  ['2,5', 'mi', 4023],
  ['5 KM', 'mi', 5000],
  ['3 miles', 'km', 4828],
] as const)('%j with distanceUnits %s is %i metres', (target, distanceUnits, expectedMetres) => {
  const parsed = createTypedTargetSchema('daily', distanceUnits).parse({
    metric: 'distance_m',
    target,
  });
  expect(parsed.target).toBe(expectedMetres);
});

test.each([
  ['', 'steps', 'km', 'target_steps_format'],
  ['10,5', 'steps', 'km', 'target_steps_format'],
  ['-500', 'steps', 'km', 'target_steps_format'],
  ['99', 'steps', 'km', 'target_range'],
  ['100,001', 'steps', 'km', 'target_range'],
  ['far', 'distance_m', 'km', 'target_distance_format'],
  ['4500', 'distance_m', 'km', 'target_range'],
  ['63', 'distance_m', 'mi', 'target_range'],
] as const)(
  '%j as %s with distanceUnits %s is rejected: %s',
  (target, metric, distanceUnits, reason) => {
    const result = createTypedTargetSchema('daily', distanceUnits).safeParse({ metric, target });
    expect(result.error?.issues).toMatchObject([{ path: ['target'], params: { reason } }]);
  },
);
