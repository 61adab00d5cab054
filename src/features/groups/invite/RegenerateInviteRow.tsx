import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuLink } from '@/components/Menu';
import { useAccount } from '@/hooks/appContext';
import { regenerateInvite } from '@/queries/groupWrites';
import { showToast } from '@/store/toastStore';

/** A row for a MenuGroup that replaces the invite after a confirmation. */
export function RegenerateInviteRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuLink
        icon="refresh"
        label={t('invite.regenerate')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('invite.regenerateTitle')}
          message={t('invite.regenerateMessage')}
          confirmLabel={t('invite.regenerateConfirm')}
          onConfirm={async () => {
            await regenerateInvite(account, groupId);
            showToast(t('invite.regenerated'));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
