import { expect, test } from 'vitest';
import { findMentions, hasVisibleText } from '../messageText';

test.each([' \n', '\u200B\u200D', '\u3164', '\u2800', '\uFE0F'])(
  '%j has no visible text',
  (text) => {
    expect(hasVisibleText(text)).toBe(false);
  },
);

test.each(['.', '❤️', 'e\u0301'])('%j has visible text', (text) => {
  expect(hasVisibleText(text)).toBe(true);
});

test.each([
  ['@ann, coming?', ['Ann']],
  ['Thanks @Ann Lee and (@Zoë)!', ['Ann Lee', 'Zoë']],
  ['@Annabel', []],
  ['me@ann.example', []],
])('%j mentions %j', (text, names) => {
  expect(findMentions(text, ['Ann', 'Ann Lee', 'Zoë']).map(({ name }) => name)).toEqual(names);
});
