import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/client/account';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuSwitch } from '@/components/Menu';
import { useClient, useClientState } from '@/lib/appContext';
import { showToast } from '@/store/toastStore';

/** Confirms and deletes the account. Also works outside AccountProvider, for a blocked account. */
export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation('profile');
  const client = useClient();
  const clientState = useClientState();
  const [eraseMessages, setEraseMessages] = useState(false);

  async function deleteAccount(account: Account): Promise<void> {
    await account.api.call(dataRightsRoutes.deleteMe, {
      query: { eraseMessages: String(eraseMessages) },
    });
    await client.signOut();
    // If the closing socket has ended the session first, signOut found no account to erase.
    await account.erase();
    showToast(t('deletion.done'));
  }

  if (clientState.status !== 'signedIn') return null;
  const hasPassedGates = clientState.user.disclaimerAcceptedAt !== null;
  return (
    <ConfirmSheet
      title={t('deletion.title')}
      message={t(hasPassedGates ? 'deletion.message' : 'deletion.signInOnlyMessage')}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      onConfirm={() => deleteAccount(clientState.account)}
      onClose={onClose}
    >
      {clientState.user.status !== 'active' && (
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
