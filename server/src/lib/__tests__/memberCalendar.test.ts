import { addDays, DAY_MS, HOUR_MS, listDates, toIsoInstant } from '@wayfellow/core/dates';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
  changeTimeZone,
  createCalendar,
  getDayEnd,
  getDayWindow,
  getMemberDate,
} from '../memberCalendar';

fc.configureGlobal({ seed: 20_260_329, numRuns: 300 });

const zoneArbitrary = fc.constantFrom(
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

// Within two days of a clock change in one of the zones above.
const instantArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2026-03-08',
      '2026-03-29',
      '2026-04-05',
      '2026-09-06',
      '2026-10-25',
      '2026-11-01',
    ),
    fc.integer({ min: -192, max: 192 }),
  )
  .map(([date, quarterHours]) => Date.parse(date) + (quarterHours * HOUR_MS) / 4);

const flightsArbitrary = fc.array(fc.record({ zone: zoneArbitrary, delayMs: fc.nat(2 * DAY_MS) }), {
  maxLength: 6,
});

test.each([
  ['Europe/London', '2026-03-29', 23],
  ['Europe/London', '2026-10-25', 25],
  ['America/Havana', '2026-03-08', 23],
  ['America/Havana', '2026-11-01', 25],
  ['America/Santiago', '2026-04-04', 25],
])('in %s, %s lasts %i hours', (zone, date, expectedHours) => {
  const { start, end } = getDayWindow(createCalendar(zone), date);

  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

test('without a flight, the member date is the wall-clock date', () => {
  fc.assert(
    fc.property(zoneArbitrary, instantArbitrary, (zone, instant) => {
      expect(getMemberDate(createCalendar(zone), instant)).toBe(
        DateTime.fromMillis(instant, { zone }).toISODate(),
      );
    }),
  );
});

test.each([
  ['America/New_York', '2026-06-11T04:00:00.000Z'],
  ['Europe/Helsinki', '2026-06-10T21:00:00.000Z'],
  ['Australia/Sydney', '2026-06-10T18:00:00.000Z'],
])('landing in %s at 18:00 UTC ends the day at %s', (zone, expectedEnd) => {
  const calendar = changeTimeZone(
    createCalendar('Europe/London'),
    zone,
    Date.parse('2026-06-10T18:00Z'),
  );

  expect(toIsoInstant(getDayEnd(calendar, '2026-06-10'))).toBe(expectedEnd);
});

test('days tile time through clock changes and flights both ways', () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      instantArbitrary,
      flightsArbitrary,
      (firstZone, startTime, flights) => {
        let calendar = createCalendar(firstZone);
        let now = startTime;
        const probes = [startTime];
        for (const { zone, delayMs } of flights) {
          now += delayMs;
          calendar = changeTimeZone(calendar, zone, now);
          probes.push(now - 1, now, now + HOUR_MS, now + DAY_MS);
        }

        const firstDate = addDays(getMemberDate(calendar, startTime), -3);
        const days = listDates(firstDate, addDays(firstDate, 22)).map((date) =>
          getDayWindow(calendar, date),
        );
        for (const instant of probes) {
          const containingDates = days
            .filter(({ start, end }) => start <= instant && instant < end)
            .map(({ date }) => date);
          expect(containingDates).toEqual([getMemberDate(calendar, instant)]);
        }
      },
    ),
  );
});

test('a flight never moves a past instant to another date', () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      instantArbitrary,
      flightsArbitrary,
      fc.integer({ min: 1, max: 2 * DAY_MS }),
      (firstZone, startTime, flights, ageMs) => {
        let calendar = createCalendar(firstZone);
        let now = startTime;
        for (const { zone, delayMs } of flights) {
          now += delayMs;
          const expectedDate = getMemberDate(calendar, now - ageMs);
          calendar = changeTimeZone(calendar, zone, now);
          expect(getMemberDate(calendar, now - ageMs)).toBe(expectedDate);
        }
      },
    ),
  );
});
