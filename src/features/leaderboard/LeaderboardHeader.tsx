import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { STEPS_PER_POINT } from '@wayfellow/core/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Podium } from '@/components/Podium';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { ChampionshipCaption } from './ChampionshipCaption';

interface LeaderboardHeaderProps {
  groupId: string;
  period: LeaderboardPeriod;
  rows: readonly LeaderboardRow[];
}

/** The podium of those who have points, or a note while nobody has any. A group of one has no podium. */
export function LeaderboardHeader({ groupId, period, rows }: LeaderboardHeaderProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const scoringRows = rows.filter((row) => row.points > 0);
  return (
    <View style={{ paddingTop: space.x2, paddingBottom: space.x4, gap: space.x3 }}>
      {period === 'season' && <ChampionshipCaption groupId={groupId} />}
      {scoringRows.length > 0 && rows.length > 1 && <Podium rows={scoringRows} />}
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
