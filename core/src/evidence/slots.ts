import { MINUTE_MS } from '../dates';
import { clipMeasurements, removeOverlaps, sumValues, type Measurement } from './measurements';
import type { Interval } from './sample';

export const SLOT_MS = 5 * MINUTE_MS;

/** The end of the five-minute slot, counted from the day's start, that contains `epochMs`. */
export function getSlotEnd(day: Interval, epochMs: number): number {
  return day.start + (Math.floor((epochMs - day.start) / SLOT_MS) + 1) * SLOT_MS;
}

/** A day that a zone change cut off the grid has a longer last slot, never a very short one. */
function getSlot(day: Interval, epochMs: number): Interval {
  const lastSlotStart = Math.max(day.start, getSlotEnd(day, day.end) - 2 * SLOT_MS);
  if (epochMs >= lastSlotStart) return { start: lastSlotStart, end: day.end };
  const end = getSlotEnd(day, epochMs);
  return { start: end - SLOT_MS, end };
}

/** Spreads measurements that lie inside `day` over its slots. Returns the non-empty slots, in order. */
export function spreadOverSlots(
  measurements: readonly Measurement[],
  day: Interval,
): Measurement[] {
  const slotsByStart = new Map<number, Measurement>();
  for (const segment of removeOverlaps(measurements)) {
    let cursor = segment.start;
    while (cursor < segment.end) {
      const slot = getSlot(day, cursor);
      const earlierValue = slotsByStart.get(slot.start)?.value ?? 0;
      const value = earlierValue + sumValues(clipMeasurements([segment], slot));
      slotsByStart.set(slot.start, { ...slot, value });
      cursor = slot.end;
    }
  }
  return [...slotsByStart.values()];
}
