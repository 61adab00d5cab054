import type { Absence } from '../contracts/goals';
import type { IsoDate } from '../dates';

/** The days away from `today` on. They are consecutive, because each absence replaces the last. */
export function findAbsence(awayDates: readonly IsoDate[], today: IsoDate): Absence | null {
  const firstDate = awayDates.find((date) => date >= today);
  const lastDate = awayDates.at(-1);
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}

export function isInAbsence(absence: Absence | null, date: IsoDate): boolean {
  return absence !== null && absence.firstDate <= date && date <= absence.lastDate;
}
