import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoticePreferences, useNotifier } from '@/hooks/useNotifier';
import type { NoticeKind } from '@/services/pushService';
import { showErrorToast } from '@/store/toastStore';
import type { Tone } from '@/theme';
import type { IconName } from './Icon';
import { MenuSwitch } from './Menu';

const KIND_ICONS: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  verdict: { icon: 'checkmark-circle', tone: 'done' },
  challengeReminder: { icon: 'alarm', tone: 'accent' },
  syncReminder: { icon: 'sync', tone: 'accent' },
  chat: { icon: 'chatbubbles', tone: 'distance' },
  newSeason: { icon: 'trophy', tone: 'accent' },
  weighInReminder: { icon: 'lock-closed', tone: 'private' },
};

/** The switch for one kind of notice, inside a MenuGroup. */
export function NoticeSwitch({ kind }: { kind: NoticeKind }): ReactElement {
  const { t } = useTranslation('notices');
  const notifier = useNotifier();
  const preferences = useNoticePreferences();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await notifier.setKindEnabled(kind, isEnabled);
    if (isEnabled) await notifier.requestPermission();
  }

  return (
    <MenuSwitch
      {...KIND_ICONS[kind]}
      label={t(`kinds.${kind}.label`)}
      detail={t(`kinds.${kind}.detail`)}
      isOn={preferences[kind]}
      onChange={(isEnabled) => setEnabled(isEnabled).catch(showErrorToast)}
    />
  );
}
