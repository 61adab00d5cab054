import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '@/components/Menu';

export function ProgressLink({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <MenuLink
      icon="stats-chart"
      label={t('link.label')}
      detail={t('link.detail')}
      onPress={() => router.navigate(`/group/${groupId}/progress`)}
    />
  );
}
