import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/appContext';
import { deleteGroup, leaveGroup } from '@/queries/groupWrites';
import { showToast } from '@/store/toastStore';
import type { GroupSheetProps } from './groupSheetProps';

function returnHome(toastMessage: string): void {
  router.dismissTo('/');
  showToast(toastMessage);
}

export function LeaveSheet({ group, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const { id, name, role, memberCount } = group;
  return (
    <ConfirmSheet
      title={t('settings.leaveTitle', { name })}
      message={t(`settings.leaveMessage.${memberCount === 1 ? 'lastMember' : role}`)}
      confirmLabel={t('settings.leave')}
      isDestructive
      onConfirm={() => leaveGroup(account, id).then(() => returnHome(t('settings.left', { name })))}
      onClose={onClose}
    />
  );
}

export function DeleteSheet({ group: { id, name }, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  return (
    <ConfirmSheet
      title={t('settings.deleteTitle', { name })}
      message={t('settings.deleteMessage')}
      confirmLabel={t('settings.delete')}
      isDestructive
      onConfirm={() =>
        deleteGroup(account, id).then(() => returnHome(t('settings.deleted', { name })))
      }
      onClose={onClose}
    />
  );
}
