import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { STEPS_PER_POINT } from '@wayfellow/core/points';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { ChampionshipCaption } from './ChampionshipCaption';

interface LeaderboardHeaderProps {
  groupId: string;
  period: LeaderboardPeriod;
  rows: readonly LeaderboardRow[];
  /** Controls for the list, shown once there is something to rank. */
  children: ReactNode;
}

/** One line above the rows, or a note while nobody has points. */
export function LeaderboardHeader({
  groupId,
  period,
  rows,
  children,
}: LeaderboardHeaderProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const hasPoints = rows.some((row) => row.points > 0);
  const isRanked = hasPoints && rows.length > 1;
  return (
    <Column gap={space.x3} style={!isRanked && styles.unranked}>
      {(isRanked || period === 'season') && (
        <Row justify="flex-end" wraps>
          {period === 'season' && <ChampionshipCaption groupId={groupId} />}
          {isRanked && children}
        </Row>
      )}
      {!hasPoints && (
        <Callout
          icon="sunny"
          tone="distance"
          title={t(`noPoints.${period}`)}
          message={t('noPoints.message', { steps: formatSteps(STEPS_PER_POINT) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  unranked: { paddingTop: space.x2, paddingBottom: space.x4 },
});
