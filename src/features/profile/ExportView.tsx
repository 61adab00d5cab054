import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useUser } from '@/hooks/appContext';
import { useLatestExport } from '@/hooks/queries';
import { ExportFiles } from './ExportFiles';
import { useRequestExport } from './exportMutations';

export function ExportView(): ReactElement {
  const { t } = useTranslation('profile');
  const { supportEmail } = useUser();
  const exportQuery = useLatestExport();
  const request = useRequestExport();
  const isPending = request.isPending || exportQuery.data?.status === 'pending';

  return (
    <QueryView query={exportQuery}>
      {(summary) =>
        summary?.status === 'ready' ? (
          <>
            <ExportFiles summary={summary} />
            <ErrorCallout error={request.error} />
            <Button
              label={t('export.requestAgain')}
              variant="tinted"
              isBusy={isPending}
              onPress={() => request.mutate()}
            />
          </>
        ) : (
          <EmptyState
            icon="download"
            title={t(isPending ? 'export.pendingTitle' : 'export.emptyTitle')}
            message={t(isPending ? 'export.pendingMessage' : 'export.emptyMessage')}
          >
            {summary?.status === 'failed' && !isPending && !request.error && (
              <Callout
                icon="alert-circle"
                tone="danger"
                message={t('export.failedMessage', { email: supportEmail })}
              />
            )}
            <ErrorCallout error={request.error} />
            <Button
              label={t('export.request')}
              isBusy={isPending}
              onPress={() => request.mutate()}
            />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
