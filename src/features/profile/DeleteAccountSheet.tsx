import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuSwitch } from '@/components/Menu';
import { useClient, useUser } from '@/hooks/appContext';
import { showToast } from '@/store/toastStore';

/** Confirms and deletes the account.  */
export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('profile');
  const client = useClient();
  const user = useUser();
  const [eraseMessages, setEraseMessages] = useState(false);

  async function deleteAccount(): Promise<void> {
    await client.deleteAccount({ eraseMessages });
    showToast(t('deletion.done'));
  }

  const hasPassedGates = user.disclaimerAcceptedAt !== null;
  return (
    <ConfirmSheet
      title={t('deletion.title')}
      message={t(hasPassedGates ? 'deletion.message' : 'deletion.signInOnlyMessage')}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      {user.status !== 'active' && (
        <Callout icon="information-circle" message={t('deletion.banStays')} />
      )}
      {hasPassedGates && (
        <MenuGroup>
          <MenuSwitch
            icon="chatbubbles"
            label={t('deletion.eraseMessages')}
            detail={t('deletion.eraseMessagesDetail')}
            isOn={eraseMessages}
            onChange={setEraseMessages}
          />
        </MenuGroup>
      )}
    </ConfirmSheet>
  );
}
