import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSwitch } from '@/components/Menu';
import { useAccount } from '@/hooks/appContext';
import { useFeedSummary } from '@/hooks/queries';
import { saveFeedPreferences } from '@/queries/feedSummaries';
import { showErrorToast } from '@/store/toastStore';

const SWITCHES = {
  muted: { icon: 'notifications-off', isOnByDefault: false },
  sharesHighlights: { icon: 'sparkles', isOnByDefault: true },
} as const;

/** One of the member's switches in a group's settings, inside a MenuGroup. */
export function FeedSwitch({
  groupId,
  name,
}: {
  groupId: string;
  name: keyof typeof SWITCHES;
}): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const isOn = useFeedSummary(groupId)?.[name] ?? SWITCHES[name].isOnByDefault;
  const mutation = useMutation({
    mutationFn: (value: boolean) => saveFeedPreferences(account, groupId, { [name]: value }),
    onError: showErrorToast,
    // Sends quick toggles in order.
    scope: { id: `${name}.${groupId}` },
  });

  return (
    <MenuSwitch
      icon={SWITCHES[name].icon}
      label={t(`switches.${name}.label`)}
      detail={t(`switches.${name}.detail`)}
      isOn={mutation.isPending ? mutation.variables : isOn}
      onChange={mutation.mutate}
    />
  );
}
