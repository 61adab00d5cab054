import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageBody } from '@/components/Page';
import { PageFrame } from '@/components/PageFrame';
import { useClient } from '@/hooks/appContext';

export function CrashPage({ onRetry, onBack }: { onRetry(): void; onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <PageBody>
        <EmptyState icon="alert-circle" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('actions.tryAgain')} onPress={onRetry} />
          {onBack && <Button label={t('actions.back')} variant="plain" onPress={onBack} />}
        </EmptyState>
      </PageBody>
    </PageFrame>
  );
}

interface ScreenErrorBoundaryProps {
  onBack?(): void;
  children: ReactNode;
}

/** Contains a render error. Retrying refetches the cached data, which may have caused it. */
export function ScreenErrorBoundary({ onBack, children }: ScreenErrorBoundaryProps): ReactElement {
  const client = useClient();

  function resetCachedData(): void {
    const { account } = client.store.getState();
    void account?.queryClient.resetQueries();
    void account?.feeds.reloadAll();
  }

  return (
    <ErrorBoundary
      onReset={resetCachedData}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashPage onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
