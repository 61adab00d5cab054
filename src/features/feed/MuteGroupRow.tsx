import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSwitch } from '@/components/Menu';
import { useAccount } from '@/hooks/appContext';
import { useFeedSummary } from '@/hooks/queries';
import { saveFeedPreferences } from '@/queries/feedSummaries';
import { showErrorToast } from '@/store/toastStore';

/** The mute switch in a group's settings, inside a MenuGroup. */
export function MuteGroupRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const isMuted = useFeedSummary(groupId)?.muted ?? false;
  const mutation = useMutation({
    mutationFn: (muted: boolean) => saveFeedPreferences(account, groupId, { muted }),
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
