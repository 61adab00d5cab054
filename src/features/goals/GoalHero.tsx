import type { GoalDay, GoalStatus } from '@wayfellow/core/contracts/goals';
import { findAbsence } from '@wayfellow/core/goals/absence';
import { isGoalMet } from '@wayfellow/core/goals/goalDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { formatCount, formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';
import { GoalRing } from './GoalRing';
import { describeAbsence, describeStreak } from './goalText';

function DayProgress({ day }: { day: GoalDay }): ReactElement | null {
  const { t } = useTranslation('goals');
  if (day.goalSteps === null) return null;
  return (
    <Row gap={space.x4}>
      <GoalRing day={day} size={88} tone="onAccent" />
      <Column fills>
        <AppText variant="figure" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
          {formatCount(day.steps)}
        </AppText>
        <AppText variant="smallStrong" tone="onAccent">
          {t('today.ofGoal', { goal: formatOwnSteps(day.goalSteps) })}
        </AppText>
        <AppText variant="note" tone="onAccent">
          {isGoalMet(day)
            ? t('today.met')
            : t('today.remaining', { steps: formatOwnSteps(day.goalSteps - day.steps) })}
        </AppText>
      </Column>
    </Row>
  );
}

/** Today against the member's own goal, with its streak. */
export function GoalHero({ status }: { status: GoalStatus }): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const { today, streak, bestStreak } = status;
  const absence = findAbsence(status.absences, today.date);
  return (
    <HeroCard tone={isGoalMet(today) ? 'done' : 'accent'}>
      <Row justify="space-between" gap={space.x1} wraps>
        <AppText variant="eyebrow" tone="onAccent">
          {t('common:today')}
        </AppText>
        {bestStreak > streak && (
          <Tag label={t('streak.best', { count: bestStreak })} tone="onAccent" />
        )}
      </Row>
      {absence ? (
        <AppText variant="title" tone="onAccent">
          {describeAbsence(absence, today.date)}
        </AppText>
      ) : (
        <DayProgress day={today} />
      )}
      <Row gap={space.x2}>
        <Icon name={today.isAway ? 'pause' : 'flame'} tone="onAccent" size={20} />
        <AppText variant="bodyStrong" tone="onAccent" style={{ flexShrink: 1 }}>
          {describeStreak(status)}
        </AppText>
      </Row>
    </HeroCard>
  );
}
