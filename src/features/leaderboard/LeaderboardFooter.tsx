import { MAX_GOAL_PERCENT } from '@wayfellow/core/goals/goalDays';
import {
  DAILY_CHALLENGE_POINTS,
  MAX_STEP_POINTS_PER_DAY,
  STEPS_PER_POINT,
  WEEKLY_CHALLENGE_POINTS,
} from '@wayfellow/core/points';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SortKey } from '@/client/localStores';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';

export function LeaderboardFooter({
  sortKey,
  children,
}: {
  sortKey: SortKey;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('leaderboard');
  return (
    <Column gap={space.x4} style={{ paddingTop: space.x4 }}>
      {children}
      <AppText variant="note" tone="textMuted" isCentered>
        {sortKey === 'goal'
          ? t('goalScoring', { percent: MAX_GOAL_PERCENT })
          : t('scoring', {
              daily: DAILY_CHALLENGE_POINTS,
              weekly: WEEKLY_CHALLENGE_POINTS,
              steps: formatSteps(STEPS_PER_POINT),
              cap: MAX_STEP_POINTS_PER_DAY,
            })}
      </AppText>
    </Column>
  );
}
