import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { ExportView } from '@/features/profile/ExportView';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Page title={t('export.title')}>
      <ExportView />
    </Page>
  );
}
