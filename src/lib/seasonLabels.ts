import type { Standing } from '@wayfellow/core/contracts/seasons';
import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import {
  countSeasonWeeks,
  getFinalizationTime,
  getSeasonStatus,
  getWeekNumber,
  type SeasonDates,
} from '@wayfellow/core/seasons';
import { t } from 'i18next';
import { formatDate, formatTime, toLocalDate } from './format';

/** Includes the year when the season does not end in the current one. */
export function formatSeasonDates({ startDate, endDate }: SeasonDates, today: IsoDate): string {
  const endStyle = endDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear';
  return t('dates', {
    ns: 'seasons',
    start: formatDate(startDate, 'short'),
    end: formatDate(endDate, endStyle),
  });
}

/** "Starts in 3 days", "Week 3 of 8" or "Finished". */
export function formatSeasonPhase(season: SeasonDates, today: IsoDate): string {
  switch (getSeasonStatus(season, today)) {
    case 'scheduled':
      return t('startsIn', { ns: 'seasons', count: countDaysBetween(today, season.startDate) });
    case 'active':
      return t('weekOf', {
        ns: 'seasons',
        week: getWeekNumber(season.startDate, today),
        count: countSeasonWeeks(season),
      });
    case 'ended':
      return t('ended', { ns: 'seasons' });
  }
}

/** Says when an ended season's provisional results become final. */
export function describeFinalization({ endDate }: SeasonDates): string {
  const finalizationTime = getFinalizationTime(endDate);
  return t('provisionalNote', {
    ns: 'seasons',
    date: formatDate(toLocalDate(finalizationTime), 'medium'),
    time: formatTime(finalizationTime),
  });
}

/** A final result has no name once its member has erased their data. */
export function getStandingName({ displayName }: Pick<Standing, 'displayName'>): string {
  return displayName || t('formerMember');
}
