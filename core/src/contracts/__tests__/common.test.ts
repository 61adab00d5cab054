import { expect, test } from 'vitest';
import { createNameSchema, createTextSchema, dateSchema } from '../common';

const nameSchema = createTextSchema('The name', 2, 4);

test('text is trimmed and counted in code points', () => {
  expect(nameSchema.parse('  🚶🚶🚶🚶\n')).toBe('🚶🚶🚶🚶');
});

test.each([
  ['🚶', 'The name needs at least 2 characters.'],
  ['abcde', 'The name can have at most 4 characters.'],
  ['a\0b', "The name contains a character that can't be saved."],
  ['a\ud83d', "The name contains a character that can't be saved."],
])('%j is refused with its cause', (text, expectedMessage) => {
  expect(nameSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});

test.each(['2026-02-31', '2026-02-29', '0000-01-01', '9999-12-31', '3/4/2026'])(
  'the date %s is refused',
  (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  },
);

test('a name is one line without invisible characters', () => {
  expect(createNameSchema('The name', 2, 30).parse('\u200B Ana\n\n Lee\u202E')).toBe('Ana Lee');
});
