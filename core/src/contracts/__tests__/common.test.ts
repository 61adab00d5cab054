import { expect, test } from 'vitest';
import { createNameSchema, createTextSchema, dateSchema } from '../common';

const nameSchema = createTextSchema('displayName', 2, 4);

test('text is trimmed and counted in code points', () => {
  expect(nameSchema.parse('  🚶🚶🚶🚶\n')).toBe('🚶🚶🚶🚶');
});

test.each([
  ['🚶', { reason: 'text_too_short', minLength: 2 }],
  ['abcde', { reason: 'text_too_long', maxLength: 4 }],
  ['a\0b', { reason: 'text_unstorable' }],
  ['a\ud83d', { reason: 'text_unstorable' }],
])('%j is rejected with its cause', (text, params) => {
  expect(nameSchema.safeParse(text).error?.issues).toMatchObject([{ params }]);
});

test.each(['2026-02-31', '2026-02-29', '0000-01-01', '9999-12-31', '3/4/2026'])(
  'the date %s is rejected',
  (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  },
);

test('a name is one line without invisible characters', () => {
  expect(createNameSchema('displayName', 2, 30).parse('\u200B Ana\n\n Lee\u202E')).toBe('Ana Lee');
});
