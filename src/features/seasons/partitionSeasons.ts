import type { Season } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { getSeasonStatus, type SeasonStatus } from '@wayfellow/core/seasons';

interface SeasonPartition {
  /** The championship first. */
  active: Season[];
  /** Soonest first. */
  scheduled: Season[];
  /** Ended seasons that no later season of their type follows, which a rematch would repeat. */
  latestResults: Season[];
  past: Season[];
}

export function hasSuccessor(season: Season, groupSeasons: readonly Season[]): boolean {
  return groupSeasons.some(
    ({ type, startDate }) => type === season.type && startDate > season.endDate,
  );
}

/** `seasons` are ordered latest start first. */
export function partitionSeasons(seasons: readonly Season[], today: IsoDate): SeasonPartition {
  const filterByStatus = (status: SeasonStatus): Season[] =>
    seasons.filter((season) => getSeasonStatus(season, today) === status);
  const endedSeasons = filterByStatus('ended');
  return {
    active: filterByStatus('active').sort((first, second) => first.type.localeCompare(second.type)),
    scheduled: filterByStatus('scheduled').reverse(),
    latestResults: endedSeasons.filter((season) => !hasSuccessor(season, seasons)),
    past: endedSeasons.filter((season) => hasSuccessor(season, seasons)),
  };
}
