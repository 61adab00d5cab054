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
import { WebPageLink } from '@/components/WebPageLink';
import { AccountMenu } from '@/features/profile/AccountMenu';
import { ExportView } from '@/features/profile/ExportView';
import { useAccount, useUser } from '@/hooks/appContext';
import { showErrorToast, showToast } from '@/store/toastStore';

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

/** Shown instead of Home to a suspended member. */
export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { suspensionReason, supportEmail: email, disclaimerAcceptedAt } = useUser();
  const [isExportOpen, setIsExportOpen] = useState(false);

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
