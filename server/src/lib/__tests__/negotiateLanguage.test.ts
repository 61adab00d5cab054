import { expect, test } from 'vitest';
import { negotiateLanguage } from '../negotiateLanguage';

test.each([
  ['de-CH,de;q=0.9,en;q=0.8', 'de'],
  ['fr, en; q=0.5, es; q=0.7', 'es'],
  ['de;q=0', 'en'],
  ['*', 'en'],
  [';;,de;q=x', 'en'],
  [undefined, 'en'],
])('%s selects %s', (header, language) => {
  expect(negotiateLanguage(header)).toBe(language);
});
