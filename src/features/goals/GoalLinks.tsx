import type { Absence, GoalStatus } from '@wayfellow/core/contracts/goals';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink, type MenuLabelProps } from '@/components/Menu';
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

/** A menu of `children`, then a row for each absence and one that adds another. */
export function GoalMenu({
  status,
  children,
}: {
  status: GoalStatus | undefined;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('goals');
  const [sheet, setSheet] = useState<{ absence?: Absence }>();
  const addLabels: MenuLabelProps = status?.absences.length
    ? { icon: 'add', label: t('away.add') }
    : { icon: 'pause', label: t('away.title'), detail: t('away.linkDetail') };
  return (
    <>
      <MenuGroup>
        {children}
        {status?.absences.map((absence) => (
          <MenuLink
            key={absence.lastDate}
            icon="pause"
            tone="distance"
            label={t('away.title')}
            detail={describeAbsence(absence, status.today.date)}
            onPress={() => setSheet({ absence })}
          />
        ))}
        {status && <MenuLink {...addLabels} tone="distance" onPress={() => setSheet({})} />}
      </MenuGroup>
      {status && sheet && (
        <AwaySheet status={status} {...sheet} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}
