import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink, MenuRow } from '@/components/Menu';
import { HEALTH_PLATFORM } from '@/hooks/useHealthSync';
import { useHealthAccess, useManageHealthAccess } from './healthAccess';

/** Profile's row for health access, inside a MenuGroup. */
export function HealthAccessRow(): ReactElement {
  const { t } = useTranslation('health');
  const access = useHealthAccess();
  const { manageAccess } = useManageHealthAccess();
  const rowProps = {
    icon: 'heart',
    tone: access === 'granted' ? 'done' : 'accent',
    label: t(`rowLabel.${HEALTH_PLATFORM}`),
    detail: access ? t(`status.${access}`) : undefined,
  } as const;

  return access === 'unavailable' ? (
    <MenuRow {...rowProps} />
  ) : (
    <MenuLink {...rowProps} onPress={manageAccess} />
  );
}
