import type { Award } from '@wayfellow/core/contracts/motivation';
import type { TeamResult } from '@wayfellow/core/contracts/teams';
import { t } from 'i18next';
import { formatMemberNames, formatNames } from '@/lib/memberNames';

interface Outcome {
  champions: Award['members'];
  memberCount: number;
  teamResult?: TeamResult;
}

function describeTeamResult({ winnerNames, hasOwnTeamWon }: TeamResult): string {
  const isShared = winnerNames.length > 1;
  if (hasOwnTeamWon) return t(isShared ? 'teams:result.shared' : 'teams:result.won');
  const names = formatNames(winnerNames);
  return t(isShared ? 'teams:result.winners' : 'teams:result.winner', { names });
}

/** The line under a headline that names a team. */
export function describeTopScorers(champions: Outcome['champions'], viewerId: string): string {
  return champions.length === 1 && champions[0]?.userId === viewerId
    ? t('teams:result.ownMostPoints')
    : t('teams:result.mostPoints', { names: formatMemberNames(champions, viewerId) });
}

/** A final championship's headline for the viewer. */
export function describeOutcome(
  { champions, memberCount, teamResult }: Outcome,
  viewerId: string,
): string {
  if (teamResult) return describeTeamResult(teamResult);
  if (champions.length === 0) return t('finale:headline.none');
  const isShared = champions.length > 1;
  if (champions.some(({ userId }) => userId === viewerId)) {
    if (memberCount === 1) return t('finale:headline.solo');
    return t(isShared ? 'finale:headline.shared' : 'finale:headline.won');
  }
  const names = formatMemberNames(champions, viewerId);
  return t(isShared ? 'finale:headline.champions' : 'finale:headline.champion', { names });
}
