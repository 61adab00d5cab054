import { isGoalReached } from '@wayfellow/core/weight/goal';
import { fromGrams, toGrams } from '@wayfellow/core/weight/grams';
import { expect, test } from 'vitest';
import '@/locales/setUpTranslations';
import { formatGrams, toInputText } from '../weightLabels';
import { createGoalSchema, createWeightSchema } from '../weightSchemas';

const schemas = {
  kg: createWeightSchema('kg'),
  lb: createWeightSchema('lb'),
  st: createWeightSchema('st'),
};

/** Takes typed text through the form, the wire's kg and the server's grams, and back to text. */
function roundTripText(text: string, units: 'kg' | 'lb') {
  const kg = JSON.parse(JSON.stringify(fromGrams(schemas[units].parse(text), 'kg')));
  return toInputText(toGrams(kg, 'kg'), units);
}

test('every 0.1 lb in range comes back as typed', () => {
  const texts = Array.from({ length: 6613 - 662 + 1 }, (_, index) =>
    ((662 + index) / 10).toFixed(1),
  );

  expect(texts.filter((text) => roundTripText(text, 'lb') !== text)).toEqual([]);
});

test.each([
  [81_370, 'kg', '81.4 kg'],
  [68_610, 'lb', '151.3 lb'],
  [79_379, 'st', '12 st 7.0 lb'],
  [82_550, 'st', '13 st 0.0 lb'],
] as const)('%i g in %s is displayed as %s', (grams, units, expectedText) => {
  expect(formatGrams(grams, units).replace(/\s/g, ' ')).toBe(expectedText);
});

test.each(['kg', 'lb', 'st'] as const)(
  'every goal typed as displayed in %s reaches it',
  (units) => {
    const goals = Array.from({ length: 269_502 }, (_, index) => 30_000 + index);

    const unreachedGoals = goals.filter(
      (goalGrams) =>
        !isGoalReached(
          schemas[units].safeParse(toInputText(goalGrams, units)).data ?? Infinity,
          goalGrams,
        ),
    );

    expect(unreachedGoals).toEqual([]);
  },
);

test.each(['66.0', '661.4', '814'])('%s lb names the range in pounds', (text) => {
  const { error } = schemas.lb.safeParse(text);

  expect(error?.issues[0]?.message).toMatch(/from 66.2\slb to 661.3\slb/);
});

test.each([
  ['an empty start', { start: '', goal: '70' }, 'start'],
  ['a start out of range', { start: '814', goal: '70' }, 'start'],
  ['a start with no room for a goal', { start: '30.2', goal: '30' }, 'start'],
  ['a goal over 25% below', { start: '80', goal: '59.9' }, 'goal'],
])('%s marks one field', (_name, values, field) => {
  const { error } = createGoalSchema('kg').safeParse(values);

  expect(error?.issues.map((issue) => issue.path)).toEqual([[field]]);
});
