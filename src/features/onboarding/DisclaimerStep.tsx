import { useMutation } from '@tanstack/react-query';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { MenuGroup } from '@/components/Menu';
import { WebPageLink } from '@/features/profile/WebPageLink';
import { useAccount } from '@/lib/appContext';
import { DisclaimerPoints } from './DisclaimerPoints';
import { StepPage } from './StepPage';

export function DisclaimerStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { api, profile } = useAccount();
  const consent = useMutation({
    mutationFn: () => api.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } }),
    onSuccess: (user) => profile.store.setState(user),
  });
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
