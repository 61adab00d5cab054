import { HOUR_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createUser } from '../../../../../test/support/testUsers';
import { users } from '../../../db/schema';
import { changeTimeZone, createCalendar, getMemberDate } from '../../../lib/memberCalendar';
import { currentCalendarSql } from '../currentCalendar';

const TIME_ZONES = ['Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Tokyo', 'America/Lima', 'UTC'];

test('the current calendar gives the same date as the whole one across daily zone changes', async ({
  server,
}) => {
  await createUser(server, 'Ana');
  let calendar = createCalendar('Etc/GMT+12');

  for (let index = 0; index < 60; index += 1) {
    const now = server.clock.now() + index * 7 * HOUR_MS;
    calendar = changeTimeZone(calendar, TIME_ZONES[index % TIME_ZONES.length], now);
    const [{ current }] = await server.db
      .update(users)
      .set({ calendar })
      .returning({ current: currentCalendarSql });

    expect(current.changes).toEqual(calendar.changes.slice(-3));
    expect(getMemberDate(current, now)).toBe(getMemberDate(calendar, now));
  }
});
