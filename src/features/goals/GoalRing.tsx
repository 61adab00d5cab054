import type { GoalDay } from '@wayfellow/core/contracts/goals';
import { calculateGoalPercent, isGoalMet } from '@wayfellow/core/goals/goalDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { useCelebration } from '@/hooks/useCelebration';

interface GoalRingProps {
  day: GoalDay;
  size: number;
  tone: 'accent' | 'done' | 'onAccent';
}

export function GoalRing({ day, size, tone }: GoalRingProps): ReactElement {
  const { t } = useTranslation('goals');
  const isMet = isGoalMet(day);
  const percent = calculateGoalPercent(day);
  useCelebration(isMet ? 'stepGoal' : null, day.date);
  return (
    <Ring
      fraction={percent / 100}
      size={size}
      tone={tone}
      label={t('today.ring', { percent: Math.floor(percent) })}
    >
      <Icon name={isMet ? 'checkmark' : 'flag'} tone={tone} size={size * 0.4} />
    </Ring>
  );
}
