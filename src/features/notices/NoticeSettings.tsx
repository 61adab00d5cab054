import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QUIET_END_HOUR, QUIET_START_HOUR } from '@/client/notifications/noticeTimes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { MenuGroup } from '@/components/Menu';
import { NoticeSwitch } from '@/components/NoticeSwitch';
import { Section } from '@/components/Section';
import { useServices } from '@/hooks/appContext';
import { useAreNoticesAllowed, useNoticePreferences, useNotifier } from '@/hooks/useNotifier';
import { formatTime, getLocalInstant, toLocalDate } from '@/lib/format';
import { NOTICE_KINDS } from '@/services/pushService';
import { showErrorToast } from '@/store/toastStore';

function PermissionCallout(): ReactElement {
  const { t } = useTranslation('notices');
  const { push } = useServices();
  const notifier = useNotifier();
  const { hasRequestedPermission } = useNoticePreferences();
  // After a rejection the system no longer shows its prompt.
  const allowNotices = hasRequestedPermission ? push.openSettings : notifier.requestPermission;

  return (
    <Callout
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
    >
      <Button
        label={
          hasRequestedPermission ? t('permission.allow') : t('actions.continue', { ns: 'common' })
        }
        onPress={() => allowNotices().catch(showErrorToast)}
        isCompact
      />
    </Callout>
  );
}

/** Profile's Section of notification switches. */
export function NoticeSettings(): ReactElement {
  const { t } = useTranslation('notices');
  const { clock } = useServices();
  const isAllowed = useAreNoticesAllowed();

  function formatHour(hour: number): string {
    return formatTime(getLocalInstant(toLocalDate(clock.now()), hour));
  }

  return (
    <Section title={t('title')} index={3}>
      {isAllowed === false && <PermissionCallout />}
      <MenuGroup>
        {NOTICE_KINDS.map((kind) => (
          <NoticeSwitch key={kind} kind={kind} />
        ))}
      </MenuGroup>
      <AppText variant="note" tone="textMuted">
        {t('quietHours', { start: formatHour(QUIET_START_HOUR), end: formatHour(QUIET_END_HOUR) })}
      </AppText>
    </Section>
  );
}
