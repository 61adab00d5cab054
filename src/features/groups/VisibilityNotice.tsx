import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';

/** Shown before creating or joining a group. */
export function VisibilityNotice(): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Callout
      icon="eye"
      tone="distance"
      title={t('visibility.title')}
      message={t('visibility.message')}
    />
  );
}
