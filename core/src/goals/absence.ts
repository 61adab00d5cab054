import type { Absence } from '../contracts/goals';
import { addDays, listDates, type IsoDate } from '../dates';

/** One absence per run of consecutive dates. `awayDates` are oldest first. */
function toAbsences(awayDates: readonly IsoDate[]): Absence[] {
  const absences: Absence[] = [];
  for (const date of awayDates) {
    const lastAbsence = absences.at(-1);
    if (lastAbsence?.lastDate === addDays(date, -1)) lastAbsence.lastDate = date;
    else absences.push({ firstDate: date, lastDate: date });
  }
  return absences;
}

/** From `today` on. */
export function listAbsences(awayDates: readonly IsoDate[], today: IsoDate): Absence[] {
  return toAbsences(awayDates.filter((date) => date >= today));
}

export function listAwayDates(absence: Absence | undefined): IsoDate[] {
  return absence ? listDates(absence.firstDate, absence.lastDate) : [];
}

export function findAbsence(absences: readonly Absence[], date: IsoDate): Absence | undefined {
  return absences.find(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
}

/** The parts of `absence` that are outside `excludedAbsence`. */
export function subtractAbsence(
  absence: Absence | undefined,
  excludedAbsence: Absence | undefined,
): Absence[] {
  const excludedDates = listAwayDates(excludedAbsence);
  return toAbsences(listAwayDates(absence).filter((date) => !excludedDates.includes(date)));
}
