import { expect, test } from 'vitest';
import { getLocalInstant } from '@/lib/format';
import { buildSyncReminders } from '../syncReminders';

function listReminderTimes(syncDate: string) {
  const syncedAt = getLocalInstant(syncDate, 17);
  return buildSyncReminders(syncedAt, syncedAt).map(({ showAt }) => showAt);
}

test("reminders come twelve hours before the day's and the week's deadlines", () => {
  expect(listReminderTimes('2026-03-04')).toEqual([
    getLocalInstant('2026-03-06', 12),
    getLocalInstant('2026-03-10', 12),
  ]);
});

test('a sync on Sunday has one reminder for both deadlines', () => {
  expect(listReminderTimes('2026-03-08')).toEqual([getLocalInstant('2026-03-10', 12)]);
});
