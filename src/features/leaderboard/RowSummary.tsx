import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { formatOrdinal, formatOwnSteps, formatPoints, formatSteps } from '@/lib/format';
import { space } from '@/theme';

interface RowSummaryProps {
  row: LeaderboardRow;
  period: LeaderboardPeriod;
  isViewer: boolean;
}

/** The figures of a leaderboard row, for a member sheet whose activity cannot be fetched. */
export function RowSummary({ row, period, isViewer }: RowSummaryProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { rank, points, steps, streak, goalPercent } = row;
  const details = [
    points > 0 && formatOrdinal(rank),
    formatPoints(points),
    streak > 0 && t('row.streak', { count: streak }),
    goalPercent !== null && t('row.ofGoal', { percent: goalPercent }),
  ];
  return (
    <HeroCard>
      <Column accessible gap={space.x1}>
        <AppText variant="eyebrow" tone="onAccent">
          {t(`periods.${period}`)}
        </AppText>
        <AppText variant="heading" tone="onAccent">
          {isViewer ? formatOwnSteps(steps) : formatSteps(steps)}
        </AppText>
        <AppText variant="small" tone="onAccent">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </HeroCard>
  );
}
