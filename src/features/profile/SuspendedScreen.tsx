import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { PageBody } from '@/components/Page';
import { PageFrame } from '@/components/PageFrame';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { AccountContext, useAccount, useClientState, useUser } from '@/lib/appContext';
import { showErrorToast, showToast } from '@/store/toastStore';
import { AccountMenu } from './AccountMenu';
import { ExportView } from './ExportView';
import { useProfileEffects } from './useProfileEffects';
import { WebPageLink } from './WebPageLink';

function CheckAgainButton(): ReactElement {
  const { t } = useTranslation('profile');
  const { profile } = useAccount();
  const reload = useMutation({
    mutationFn: () => profile.reload(),
    onSuccess() {
      if (profile.store.getState().status === 'suspended') showToast(t('suspended.unchanged'));
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('suspended.checkAgain')}
      isBusy={reload.isPending}
      onPress={() => reload.mutate()}
    />
  );
}

function SuspensionNotice(): ReactElement {
  const { t } = useTranslation('profile');
  const { suspensionReason, supportEmail: email, disclaimerAcceptedAt } = useUser();
  const [isExportOpen, setIsExportOpen] = useState(false);
  useProfileEffects();

  function openMailApp(): void {
    openURL(`mailto:${email}`).catch(() => showToast(t('suspended.noMailApp', { email })));
  }

  return (
    <PageFrame>
      <PageBody footer={<CheckAgainButton />}>
        <EmptyState
          icon="pause-circle"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
        <Section>
          <Callout
            icon="information-circle"
            title={t('suspended.reasonTitle')}
            message={suspensionReason ?? t('suspended.defaultReason')}
          />
          <MenuGroup>
            <MenuLink
              icon="mail"
              label={t('suspended.appeal')}
              detail={t('suspended.appealDetail', { email })}
              onPress={openMailApp}
            />
            <WebPageLink page="rules" />
            {disclaimerAcceptedAt !== null && (
              <MenuLink
                icon="download"
                tone="distance"
                label={t('data.export')}
                onPress={() => setIsExportOpen(true)}
              />
            )}
          </MenuGroup>
          <AccountMenu />
        </Section>
      </PageBody>
      {isExportOpen && (
        <Sheet title={t('export.title')} onClose={() => setIsExportOpen(false)}>
          <ExportView />
        </Sheet>
      )}
    </PageFrame>
  );
}

/** Shown instead of Home, outside AccountProvider, to a suspended member. */
export function SuspendedScreen(): ReactElement | null {
  const { account } = useClientState();
  return (
    account && (
      <AccountContext value={account}>
        <SuspensionNotice />
      </AccountContext>
    )
  );
}
