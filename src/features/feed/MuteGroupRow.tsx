import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSwitch } from '@/components/Menu';
import { useAccount } from '@/lib/appContext';
import { showErrorToast } from '@/store/toastStore';
import { saveFeedPreferences, useFeedSummary } from './queries';

/** The mute switch in a group's settings, inside a MenuGroup. */
export function MuteGroupRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const isMuted = useFeedSummary(groupId)?.muted ?? false;
  const mutation = useMutation({
    mutationFn: (muted: boolean) => saveFeedPreferences(api, queryClient, groupId, { muted }),
    onError: showErrorToast,
    // Sends quick toggles in order.
    scope: { id: `mute.${groupId}` },
  });
  return (
    <MenuSwitch
      icon="notifications-off"
      label={t('mute.label')}
      detail={t('mute.detail')}
      isOn={mutation.isPending ? mutation.variables : isMuted}
      onChange={mutation.mutate}
    />
  );
}
