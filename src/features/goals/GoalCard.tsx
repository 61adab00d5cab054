import type { GoalStatus } from '@wayfellow/core/contracts/goals';
import { findAbsence } from '@wayfellow/core/goals/absence';
import { isGoalMet } from '@wayfellow/core/goals/goalDays';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon, IconTile } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { formatCount, formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';
import { GoalRing } from './GoalRing';
import { describeAbsence, describeStreak } from './goalText';

const PICTURE_SIZE = 52;

function CardLayout({
  picture,
  children,
}: {
  picture: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Tappable onPress={() => router.navigate('/my-goal')}>
      <Panel style={{ paddingVertical: space.x3 }}>
        <Row gap={space.x3}>
          {picture}
          <Column fills>{children}</Column>
          <Icon name="chevron-forward" tone="textFaint" size={18} />
        </Row>
      </Panel>
    </Tappable>
  );
}

/** Today's goal or absence in one row, which opens My goal. Nothing for a member with neither. */
export function GoalCard({ status }: { status: GoalStatus | undefined }): ReactElement | null {
  const { t } = useTranslation('goals');
  if (!status) return null;
  const { today } = status;
  const absence = findAbsence(status.absences, today.date);
  const streakText = (
    <AppText variant="note" tone="textMuted">
      {describeStreak(status)}
    </AppText>
  );

  if (absence) {
    return (
      <CardLayout picture={<IconTile name="pause" tone="distance" size={PICTURE_SIZE} />}>
        <AppText variant="smallStrong">{describeAbsence(absence, today.date)}</AppText>
        {streakText}
      </CardLayout>
    );
  }
  if (today.goalSteps === null) return null;

  const tone = isGoalMet(today) ? 'done' : 'accent';
  return (
    <CardLayout picture={<GoalRing day={today} size={PICTURE_SIZE} tone={tone} />}>
      <AppText variant="eyebrow" tone={tone}>
        {t(isGoalMet(today) ? 'today.met' : 'title')}
      </AppText>
      <AppText variant="smallStrong">
        {t('today.progress', {
          value: formatCount(today.steps),
          goal: formatOwnSteps(today.goalSteps),
        })}
      </AppText>
      {streakText}
    </CardLayout>
  );
}
