import type { GroupOverview, ViewerStanding } from '@wayfellow/core/contracts/home';
import { countDaysBetween } from '@wayfellow/core/dates';
import { findStepsToEarn } from '@wayfellow/core/overview';
import { t } from 'i18next';
import { formatCount, formatOrdinal, formatOwnSteps, formatPoints } from '@/lib/format';

/** False without a rival, and while the best member has no points. */
function hasMeaningfulRank({ rival, rank, points }: ViewerStanding): boolean {
  return rival !== null && (rank > 1 || points > 0);
}

function formatRankParts({ rank, memberCount }: ViewerStanding): { rank: string; total: string } {
  return {
    rank: formatOrdinal(rank),
    total: formatCount(memberCount),
  };
}

/** False for a championship that ended while the phone was offline. */
export function isStandingCurrent({ standing, challenges }: GroupOverview): boolean {
  return standing.endDate >= challenges.date;
}

/** "5th of 20". */
export function describeRank(overview: GroupOverview): string | undefined {
  return isStandingCurrent(overview) && hasMeaningfulRank(overview.standing)
    ? t('group.rank', { ns: 'home', ...formatRankParts(overview.standing) })
    : undefined;
}

/** "5th of 20, 11 days left", where the days include today. */
export function describePosition({ standing, challenges }: GroupOverview): string {
  const count = countDaysBetween(challenges.date, standing.endDate) + 1;
  return hasMeaningfulRank(standing)
    ? t('standing.position', { ns: 'home', count, ...formatRankParts(standing) })
    : t('standing.points', { ns: 'home', count, points: formatPoints(standing.points) });
}

/** What it takes to pass the rival, or the lead over them. */
export function describeGap({ standing, challenges }: GroupOverview): string | undefined {
  const { rival, points } = standing;
  if (!rival) return undefined;
  if (!hasMeaningfulRank(standing)) return t('standing.noPoints', { ns: 'home' });

  const name = rival.displayName ?? t('standing.unnamedRival', { ns: 'home' });
  if (points > rival.points)
    return t('standing.lead', { ns: 'home', name, points: formatPoints(points - rival.points) });
  const missingPoints = rival.points - points + 1;
  const steps = findStepsToEarn(challenges, missingPoints);
  return steps === undefined
    ? t('standing.pointsToPass', { ns: 'home', name, points: formatPoints(missingPoints) })
    : t('standing.stepsToPass', { ns: 'home', name, steps: formatOwnSteps(steps) });
}
