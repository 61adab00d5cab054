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
  ['31', '2', '1990', 'birthDate', 'There is no 31 February in 1990.'],
  ['29', '2', '1999', 'birthDate', 'There is no 29 February in 1999.'],
  ['5', '3', '2026', 'birthDate', 'That date is in the future.'],
  ['', '5', '1990', 'day', 'Enter a day from 1 to 31.'],
  ['5', '17', '1990', 'month', 'Enter a month from 1 to 12.'],
  ['17', '5', '90', 'year', 'Enter the full year, like 1990.'],
])('day %j, month %j and year %j fail on %s: %s', (day, month, year, field, message) => {
  expect(schema.safeParse({ day, month, year }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});
