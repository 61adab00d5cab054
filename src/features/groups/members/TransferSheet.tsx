import type { Member } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/appContext';
import { transferOwnership } from '@/queries/groupWrites';
import { showToast } from '@/store/toastStore';

interface TransferSheetProps {
  groupId: string;
  member: Member;
  onClose(): void;
}

/** Confirms and makes `member` the group's owner. */
export function TransferSheet({ groupId, member, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const name = member.displayName;
  return (
    <ConfirmSheet
      title={t('members.transferTitle', { name })}
      message={t('members.transferMessage')}
      confirmLabel={t('members.transfer')}
      onConfirm={async () => {
        await transferOwnership(account, groupId, member.userId);
        showToast(t('members.transferred', { name }));
      }}
      onClose={onClose}
    />
  );
}
