import type { TeamScore } from '@wayfellow/core/contracts/teams';
import { t } from 'i18next';
import { formatPoints } from './format';

/** A team's row as one sentence, for screen readers. */
export function describeTeam({ rank, name, points }: TeamScore, isOwn: boolean): string {
  const standing = t('standingLabel', { rank, name, points: formatPoints(points) });
  return isOwn ? [standing, t('teams:own')].join(', ') : standing;
}

/** `rival` is the best of the other teams. */
export function describeTeamRace(ownTeam: TeamScore, rival: TeamScore): string {
  const lead = ownTeam.points - rival.points;
  if (lead === 0) return t(rival.points === 0 ? 'teams:race.noPoints' : 'teams:race.tie');
  const points = formatPoints(Math.abs(lead));
  return t(lead > 0 ? 'teams:race.lead' : 'teams:race.gap', { points });
}
