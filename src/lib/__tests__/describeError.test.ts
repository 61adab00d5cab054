import { createBirthDateSchema } from '@wayfellow/core/birthDate';
import { createTypedTargetSchema } from '@wayfellow/core/targets';
import { expect, test } from 'vitest';
import type { z } from 'zod';
import { describeError } from '../describeError';
import { formatCount, formatDecimal } from '../format';
import { createFormResolver } from '../formResolver';

import '@/locales/setUpTranslations';

async function listFormMessages(schema: z.ZodType, values: object) {
  const { errors } = await createFormResolver(schema)(values, undefined, { fields: {} });
  return Object.values(errors).map((error) => error.message);
}

test.each([
  ['group_full', { maxMembers: 50 }, 'This group is full. A group can have 50 members.'],
  ['rate_limited', { retryAfterSeconds: 20 }, 'That was too many tries. Try again in a minute.'],
  ['rate_limited', { retryAfterSeconds: 61 }, 'That was too many tries. Try again in 2 minutes.'],
  [
    'invalid',
    { reason: 'text_too_short', subject: 'displayName', minLength: 2 },
    'Your name needs at least 2 characters.',
  ],
  ['too_large', { reason: 'reason_from_a_later_version' }, 'That is too large to send.'],
  ['code_from_a_later_version', {}, 'Something went wrong. Please try again.'],
])('%s with %j is worded', (code, params, expectedText) => {
  expect(describeError({ code, params })).toBe(expectedText);
});

test('a failure that phone store 1 queued without params is worded', () => {
  expect(describeError({ code: 'results_final' })).toBe("This journey's results are final.");
});

test.each([
  ['10,5', 'steps', 'km', 'Enter a whole number of steps, like 10,000.'],
  ['99', 'steps', 'km', `Choose a daily target from 100 to ${formatCount(100_000)} steps.`],
  ['far', 'distance_m', 'km', 'Enter a distance, like 4.5.'],
  ['4500', 'distance_m', 'km', `Choose a daily target from ${formatDecimal(0.1, 1)} to 100 km.`],
  ['63', 'distance_m', 'mi', `Choose a daily target from ${formatDecimal(0.1, 1)} to 62 miles.`],
])(
  'a form words the target %j as %s in %s',
  async (target, metric, distanceUnits, expectedText) => {
    expect(
      await listFormMessages(createTypedTargetSchema('daily', distanceUnits), { metric, target }),
    ).toEqual([expectedText]);
  },
);

test('a form names the month of a date that does not exist', async () => {
  const values = { day: '31', month: '2', year: '1990' };

  expect(await listFormMessages(createBirthDateSchema('2026-03-04'), values)).toEqual([
    'There is no 31 February in 1990.',
  ]);
});
