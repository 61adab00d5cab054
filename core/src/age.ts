import type { IsoDate } from './dates';

export const MINIMUM_AGE = 18;

/** Comparing `MM-DD` strings moves a 29 February birthday to 1 March in common years. */
export function calculateAge(birthDate: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}
