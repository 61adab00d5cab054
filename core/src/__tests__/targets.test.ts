import { expect, test } from 'vitest';
import { createTypedTargetSchema } from '../targets';

test.each(['10000', '10,000', '10.000', '10 000', '10\u202f000', "10'000", ' 10,000 Steps '])(
  '%j is 10000 steps',
  (target) => {
    const parsed = createTypedTargetSchema('daily', 'kg').parse({ metric: 'steps', target });
    expect(parsed).toEqual({ metric: 'steps', target: 10_000 });
  },
);

test.each([
  ['4,5', 'kg', 4500],
  ['4.5', 'kg', 4500],
  ['.5', 'kg', 500],
  ['2,5', 'lb', 4023],
  ['5 KM', 'lb', 5000],
  ['3 miles', 'kg', 4828],
] as const)('%j with units %s is %i metres', (target, units, expectedMetres) => {
  const parsed = createTypedTargetSchema('daily', units).parse({ metric: 'distance_m', target });
  expect(parsed.target).toBe(expectedMetres);
});

test.each([
  ['', 'steps', 'kg', 'target_steps_format'],
  ['10,5', 'steps', 'kg', 'target_steps_format'],
  ['-500', 'steps', 'kg', 'target_steps_format'],
  ['99', 'steps', 'kg', 'target_range'],
  ['100,001', 'steps', 'kg', 'target_range'],
  ['far', 'distance_m', 'kg', 'target_distance_format'],
  ['4500', 'distance_m', 'kg', 'target_range'],
  ['63', 'distance_m', 'lb', 'target_range'],
] as const)('%j as %s with units %s is rejected: %s', (target, metric, units, reason) => {
  const result = createTypedTargetSchema('daily', units).safeParse({ metric, target });
  expect(result.error?.issues).toMatchObject([{ path: ['target'], params: { reason } }]);
});
