import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';

export function MedicalDisclaimer(): ReactElement {
  const { t } = useTranslation('weight');
  return (
    <AppText variant="note" tone="textMuted" isCentered>
      {t('disclaimer')}
    </AppText>
  );
}
