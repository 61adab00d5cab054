import type { SyncState } from '@wayfellow/core/contracts/evidence';
import { listDates, type DayWindow } from '@wayfellow/core/dates';
import { getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import { getSpan, type Interval } from '@wayfellow/core/evidence/sample';
import { ACTIVITY_HISTORY_MS } from '@wayfellow/core/evidence/sourceActivity';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import { getLocalDay, getLocalInstant, toLocalDate } from '@/lib/format';

/** The part of the health store that a sync needs. */
export function getReadInterval(syncState: SyncState): Interval {
  const now = Date.parse(syncState.now);
  const days = [...syncState.closedDays, ...syncState.days].map(toDayWindow);
  const today = days.at(-1) ?? getLocalDay(now);
  return getSpan([...days, { start: now - ACTIVITY_HISTORY_MS, end: today.end }]);
}

/** The days that can be open, with the server's boundaries where `previousDays` has them. */
export function predictOpenDays(previousDays: readonly DayWindow[], now: number): DayWindow[] {
  return listDates(getEarliestOpenDate(now), toLocalDate(now)).map(
    (date) =>
      previousDays.find((day) => day.date === date) ?? getLocalDay(getLocalInstant(date, 12)),
  );
}

/** Covers `getReadInterval` for a phone that has synced within `ACTIVITY_HISTORY_MS`. */
export function predictReadInterval(openDays: readonly DayWindow[], now: number): Interval {
  return getSpan([getLocalDay(now - ACTIVITY_HISTORY_MS), ...openDays]);
}
