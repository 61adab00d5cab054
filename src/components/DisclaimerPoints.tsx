import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';

/** What a member accepts at sign-up. */
export function DisclaimerPoints(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <Callout
        icon="medkit"
        title={t('disclaimer.medicalTitle')}
        message={t('disclaimer.medical')}
      />
      <Callout
        icon="heart"
        tone="distance"
        title={t('disclaimer.conductTitle')}
        message={t('disclaimer.conduct')}
      />
    </>
  );
}
