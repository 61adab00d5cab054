import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageBody } from '@/components/Page';
import { PageFrame } from '@/components/PageFrame';
import { DeleteAccountSheet } from '@/features/profile/DeleteAccountSheet';
import { useClient, useUser } from '@/hooks/appContext';
import { showToast } from '@/store/toastStore';

export function UnderAgeScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const client = useClient();
  const { supportEmail } = useUser();
  const [isDeleting, setIsDeleting] = useState(false);

  function openMailApp(): void {
    openURL(`mailto:${supportEmail}`).catch(() => showToast(t('underAge.noMailApp'), true));
  }

  return (
    <PageFrame>
      <PageBody>
        <EmptyState
          icon="hand-left"
          title={t('underAge.title')}
          message={t('underAge.message', { email: supportEmail })}
        >
          <Button label={t('signOut')} onPress={() => client.signOut()} />
          <Button label={t('underAge.contact')} variant="tinted" onPress={openMailApp} />
          <Button
            label={t('underAge.deleteAccount')}
            variant="plain"
            tone="danger"
            onPress={() => setIsDeleting(true)}
          />
        </EmptyState>
      </PageBody>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </PageFrame>
  );
}
