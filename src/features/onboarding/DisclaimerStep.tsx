import { useMutation } from '@tanstack/react-query';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useAccount, useServices } from '@/lib/appContext';
import { DisclaimerPoints } from './DisclaimerPoints';
import { openLink } from './openLink';
import { StepPage } from './StepPage';

export function DisclaimerStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { api, profile } = useAccount();
  const { apiUrl } = useServices();
  const consent = useMutation({
    mutationFn: () => api.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } }),
    onSuccess: (user) => profile.store.setState(user),
  });
  const footer = (
    <>
      <ErrorCallout error={consent.error} />
      <AppText variant="note" tone="inkSoft" isCentered>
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
        <MenuLink
          icon="people"
          tone="distance"
          label={t('disclaimer.rules')}
          onPress={() => openLink(`${apiUrl}/rules`)}
        />
        <MenuLink
          icon="lock-closed"
          tone="private"
          label={t('disclaimer.privacy')}
          onPress={() => openLink(`${apiUrl}/privacy`)}
        />
      </MenuGroup>
    </StepPage>
  );
}
