import { expect, test } from 'vitest';
import { convertSectionToCsv } from '../csv';

test.for(['=1+1', '+1', '-1', '@SUM(A1)'])('%s stays text in a spreadsheet', (name) => {
  expect(convertSectionToCsv([{ name }], [])).toBe(`name\n'${name}\n`);
});

test('an empty section still has its header', () => {
  expect(convertSectionToCsv([], ['date', 'kg'])).toBe('date,kg\n');
});
