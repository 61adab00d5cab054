import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageBody } from '@/components/Page';
import { PageFrame } from '@/components/PageFrame';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <PageBody>
        <EmptyState icon="trail-sign" title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </PageBody>
    </PageFrame>
  );
}
