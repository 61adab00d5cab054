import type { GoalStatus } from '@wayfellow/core/contracts/goals';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '@/components/Menu';
import { AwaySheet } from './AwaySheet';
import { describeAbsence, describeChosenGoal } from './goalText';

export function GoalLink({ status }: { status: GoalStatus | undefined }): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <MenuLink
      icon="flag"
      label={t('title')}
      detail={status && describeChosenGoal(status)}
      onPress={() => router.navigate('/my-goal')}
    />
  );
}

export function AwayLink({ status }: { status: GoalStatus }): ReactElement {
  const { t } = useTranslation('goals');
  const [isOpen, setIsOpen] = useState(false);
  const { away, today } = status;
  return (
    <>
      <MenuLink
        icon="pause"
        tone="distance"
        label={t('away.title')}
        detail={away ? describeAbsence(away, today.date) : t('away.linkDetail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AwaySheet status={status} onClose={() => setIsOpen(false)} />}
    </>
  );
}
