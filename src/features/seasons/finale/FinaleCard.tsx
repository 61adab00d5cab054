import type { RecentResult } from '@wayfellow/core/contracts/finale';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/appContext';
import { formatCount, formatOrdinal } from '@/lib/format';
import { describeOutcome } from './describeOutcome';
import { ResultCard } from './ResultCard';

interface FinaleCardProps {
  group: Group;
  result: RecentResult;
}

/** A championship's final result on Home. */
export function FinaleCard({ group, result }: FinaleCardProps): ReactElement {
  const { t } = useTranslation('finale');
  const { userId } = useAccount();
  const { viewerRank, memberCount } = result;

  return (
    <ResultCard
      group={group}
      seasonId={result.seasonId}
      seasonName={result.name}
      icon="trophy"
      tone={viewerRank === 1 || result.teamResult?.hasOwnTeamWon ? 'done' : 'accent'}
      title={describeOutcome(result, userId)}
      detail={
        viewerRank !== null && viewerRank > 1
          ? t('card.rank', { rank: formatOrdinal(viewerRank), total: formatCount(memberCount) })
          : t('card.open')
      }
      expiresAt={Date.parse(result.expiresAt)}
    />
  );
}
