import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { DisclaimerPoints } from '@/components/DisclaimerPoints';
import { MenuGroup } from '@/components/Menu';
import { WebPageLink } from '@/components/WebPageLink';
import { useAccount } from '@/hooks/appContext';
import { StepPage } from './StepPage';

export function DisclaimerStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const consent = useMutation({ mutationFn: useAccount().profile.acceptDisclaimer });
  const footer = (
    <>
      <ErrorCallout error={consent.error} />
      <AppText variant="note" tone="textMuted" isCentered>
        {t('disclaimer.consent')}
      </AppText>
      <Button
        label={t('disclaimer.accept')}
        isBusy={consent.isPending}
        onPress={() => consent.mutate()}
      />
    </>
  );

  return (
    <StepPage
      step="disclaimer"
      eyebrow={t('disclaimer.eyebrow')}
      title={t('disclaimer.title')}
      footer={footer}
    >
      <DisclaimerPoints />
      <MenuGroup>
        <WebPageLink page="rules" />
        <WebPageLink page="privacy" />
      </MenuGroup>
    </StepPage>
  );
}
