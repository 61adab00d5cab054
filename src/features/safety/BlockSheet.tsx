import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/appContext';
import { setBlocked } from '@/queries/safety';
import { showToast } from '@/store/toastStore';

interface BlockSheetProps {
  userId: string;
  displayName: string;
  onClose(): void;
}

/** Confirms and makes a block. */
export function BlockSheet({ userId, displayName: name, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const account = useAccount();

  async function blockMember(): Promise<void> {
    await setBlocked(account, userId, true);
    showToast(t('block.done', { name }));
  }

  return (
    <ConfirmSheet
      title={t('block.title', { name })}
      message={t('block.message')}
      confirmLabel={t('block.confirm')}
      isDestructive
      onConfirm={blockMember}
      onClose={onClose}
    />
  );
}
