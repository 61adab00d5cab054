import { fromGrams, toGrams } from '@wayfellow/core/weight/grams';
import { expect, test } from 'vitest';
import '@/locales/setUpTranslations';
import { toInputText } from '../weightLabels';
import { createGoalSchema, createWeightSchema } from '../weightSchemas';

const schemas = { kg: createWeightSchema('kg'), lb: createWeightSchema('lb') };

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
  ['81.45', 'kg'],
  ['151.25', 'lb'],
] as const)('%s %s keeps its second decimal', (text, units) => {
  expect(roundTripText(text, units)).toBe(text);
});

test.each(['66.1', '661.4', '814'])('%s lb names the range in pounds', (text) => {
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
