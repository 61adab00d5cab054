import { expect, test } from 'vitest';
import '@/locales/setUpTranslations';
import { formatNames } from '../memberNames';

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben'], 'Ana and Ben'],
  [['Ana', 'Ben', 'Cleo'], 'Ana, Ben and 1 other'],
  [['{{second}}', '$t(you)'], '{{second}} and $t(you)'],
])('the names %j read "%s"', (names, expected) => {
  expect(formatNames(names)).toBe(expected);
});
