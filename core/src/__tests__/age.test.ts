import { expect, test } from 'vitest';
import { calculateAge } from '../age';

test.each([
  ['2008-03-04', '2026-03-03', 17],
  ['2008-03-04', '2026-03-04', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('someone born on %s is on %s aged %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});
