import { useMutation } from '@tanstack/react-query';
import { INVITE_LIFETIME_DAYS } from '@wayfellow/core/inviteCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/appContext';
import { extendInvite } from '@/queries/groupWrites';
import { showErrorToast, showToast } from '@/store/toastStore';

export function ExtendInviteButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const extension = useMutation({
    mutationFn: () => extendInvite(account, groupId),
    onSuccess: () => showToast(t('invite.extended', { count: INVITE_LIFETIME_DAYS })),
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('invite.extend')}
      variant="tinted"
      isCompact
      isBusy={extension.isPending}
      onPress={() => extension.mutate()}
    />
  );
}
