import { expect, test } from 'vitest';
import { listAbsences, subtractAbsence } from '../absence';

test('each run of dates from today on is one absence', () => {
  const awayDates = ['2026-02-27', '2026-02-28', '2026-03-01', '2026-03-03'];

  expect(listAbsences(awayDates, '2026-02-28')).toEqual([
    { firstDate: '2026-02-28', lastDate: '2026-03-01' },
    { firstDate: '2026-03-03', lastDate: '2026-03-03' },
  ]);
});

test('subtracting the middle of an absence leaves both ends', () => {
  const absence = { firstDate: '2026-03-01', lastDate: '2026-03-09' };

  expect(subtractAbsence(absence, { firstDate: '2026-03-03', lastDate: '2026-03-08' })).toEqual([
    { firstDate: '2026-03-01', lastDate: '2026-03-02' },
    { firstDate: '2026-03-09', lastDate: '2026-03-09' },
  ]);
});
