import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { STEPS_PER_POINT } from '@wayfellow/core/points';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Podium, PODIUM_SIZE } from '@/components/Podium';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { ChampionshipCaption } from './ChampionshipCaption';
import { sortRows, type SortKey } from './sortRows';

interface LeaderboardHeaderProps {
  groupId: string;
  period: LeaderboardPeriod;
  rows: readonly LeaderboardRow[];
  sortKey: SortKey;
  /** Controls for the list, shown once there is something to rank. */
  children: ReactNode;
}

/** The podium of those who have points, or a note while nobody has any. A group of one has no podium. */
export function LeaderboardHeader({
  groupId,
  period,
  rows,
  sortKey,
  children,
}: LeaderboardHeaderProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const scoringRows = rows.filter((row) => row.points > 0);
  const isRanked = scoringRows.length > 0 && rows.length > 1;
  const podiumRows =
    sortKey === 'goal'
      ? sortRows(rows, sortKey)
          .filter((row) => row.goalPercent)
          .map((row) => ({ ...row, score: t('row.ofGoal', { percent: row.goalPercent ?? 0 }) }))
      : scoringRows;
  // The list already shows a larger tie for first.
  const hasPodium = isRanked && podiumRows[PODIUM_SIZE]?.rank !== 1;
  return (
    <View style={{ paddingTop: space.x2, paddingBottom: isRanked ? 0 : space.x4, gap: space.x3 }}>
      {period === 'season' && <ChampionshipCaption groupId={groupId} />}
      {hasPodium && <Podium rows={podiumRows} />}
      {isRanked && children}
      {scoringRows.length === 0 && (
        <Callout
          icon="sunny"
          tone="distance"
          title={t(`noPoints.${period}`)}
          message={t('noPoints.message', { steps: formatSteps(STEPS_PER_POINT) })}
        />
      )}
    </View>
  );
}
