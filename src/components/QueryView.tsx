import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errorMessage';
import { isNotFound } from '@/api/requestError';
import { useIsOnline, useIsServerReachable } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Row } from './Flex';
import { Icon } from './Icon';

/** The part of a `useQuery` result that decides what is shown. */
interface QueryState<Data> {
  data: Data | undefined;
  /** Zero if no response has ever arrived. */
  dataUpdatedAt: number;
  error: unknown;
  /** False for data that was restored from storage, until a request has ended. */
  isFetched: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Replaces the general text for a 404. */
  notFoundText?: { title: string; message: string };
  children(data: Data): ReactNode;
}

function LastUpdated({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const isUnreachable = !useIsServerReachable() && isOnline;

  return (
    <Row gap={space.x2} justify="center" style={styles.lastUpdated}>
      <Icon
        name={isOnline && !isUnreachable ? 'time-outline' : 'cloud-offline-outline'}
        tone="textMuted"
        size={16}
      />
      <AppText variant="note" tone="textMuted" style={styles.lastUpdatedText}>
        {t(isUnreachable ? 'unreachable' : 'lastUpdated', {
          timeAgo: formatTimeAgo(query.dataUpdatedAt, now),
        })}
      </AppText>
      {isOnline && Boolean(query.error) && (
        <Button
          label={t('actions.retry')}
          variant="plain"
          isCompact
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      )}
    </Row>
  );
}

/** Renders a query's data, or its loading, error or offline state. */
export function QueryView<Data>({
  query,
  notFoundText,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();

  if (isNotFound(query.error)) {
    return (
      <EmptyState
        icon="trail-sign"
        title={t('gone.title')}
        message={t('gone.message')}
        {...notFoundText}
      />
    );
  }
  if (query.data !== undefined) {
    const isCurrent = isOnline && isServerReachable && query.isFetched && !query.error;
    return (
      <>
        {!isCurrent && query.dataUpdatedAt > 0 && <LastUpdated query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState icon="cloud-offline" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button label={t('actions.tryAgain')} variant="tinted" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={palette.accent}
      style={{ padding: space.x12 }}
    />
  );
}

const styles = StyleSheet.create({
  lastUpdated: { paddingHorizontal: space.x3 },
  lastUpdatedText: { flexShrink: 1 },
});
