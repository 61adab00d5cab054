import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { getErrorMessage } from '@/api/errorMessage';
import { RequestError } from '@/api/requestError';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { useAccount } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format';
import { space, usePalette } from '@/theme';

const INDICATOR_SIZE = 20;

function StatusLine({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Row gap={space.x2} style={{ marginVertical: -space.x2 }}>
      <Column
        align="center"
        justify="center"
        style={{ width: INDICATOR_SIZE, height: INDICATOR_SIZE }}
      >
        {children}
      </Column>
      <AppText variant="note" tone="textMuted" style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </Row>
  );
}

/** One line on the health sync's state, or a retry prompt after a failure. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation(['challenges', 'common']);
  const palette = usePalette();
  const { healthSync } = useAccount();
  const { status, error, access, lastSyncedAt, activity } = useStore(healthSync.store);
  const isOnline = useIsOnline();
  const now = useNow();

  if (!isOnline)
    return <Callout icon="pause-circle" tone="textMuted" message={t('sync.offline')} />;
  if (status === 'failed') {
    return (
      <Callout
        icon="alert-circle"
        tone="danger"
        title={t('sync.failedTitle')}
        message={error instanceof RequestError ? getErrorMessage(error) : t('sync.readFailed')}
      >
        <Button label={t('common:actions.tryAgain')} isCompact onPress={healthSync.sync} />
      </Callout>
    );
  }
  if (status !== 'idle') {
    return (
      <StatusLine label={t(`sync.${status}`)}>
        <ActivityIndicator aria-hidden color={palette.accent} />
      </StatusLine>
    );
  }
  if (lastSyncedAt === null || access !== 'granted' || activity?.isEmpty) return null;
  if (activity?.todaySteps === 0) {
    return (
      <StatusLine label={t('sync.noneToday', { timeAgo: formatTimeAgo(lastSyncedAt, now) })}>
        <Icon name="time" tone="textFaint" size={17} />
      </StatusLine>
    );
  }
  return (
    <StatusLine label={t('sync.synced', { timeAgo: formatTimeAgo(lastSyncedAt, now) })}>
      <Icon name="checkmark-circle" tone="done" size={17} />
    </StatusLine>
  );
}
