import { expect, test } from 'vitest';
import { createBirthDateSchema } from '../birthDate';

const schema = createBirthDateSchema('2026-03-04');

test.each([
  ['7', '5', '1990', '1990-05-07'],
  [' 07', '05 ', '1990', '1990-05-07'],
  ['29', '2', '2000', '2000-02-29'],
  ['4', '3', '2026', '2026-03-04'],
])('day %j, month %j and year %j give %s', (day, month, year, birthDate) => {
  expect(schema.parse({ day, month, year })).toEqual({ birthDate });
});

test.each([
  ['31', '2', '1990', 'birthDate', 'date_nonexistent'],
  ['29', '2', '1999', 'birthDate', 'date_nonexistent'],
  ['5', '3', '2026', 'birthDate', 'date_in_future'],
  ['', '5', '1990', 'day', 'day_format'],
  ['5', '17', '1990', 'month', 'month_format'],
  ['17', '5', '90', 'year', 'year_format'],
])('day %j, month %j and year %j fail on %s: %s', (day, month, year, field, reason) => {
  expect(schema.safeParse({ day, month, year }).error?.issues).toMatchObject([
    { path: [field], params: { reason } },
  ]);
});
