import { summarizeWalk } from '@wayfellow/core/live/finishedWalk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionController } from '@/hooks/useLiveSession';
import { describeError } from '@/lib/describeError';
import { formatDate, formatSteps, toLocalDate } from '@/lib/format';
import { showErrorToast } from '@/store/toastStore';

interface QueuedWalkCalloutProps {
  write: QueuedWrite<'liveSession'>;
  /** Adds the walk's steps and date, where no summary is beside it. */
  showsWalk?: boolean;
  /** Offers Discard also while the walk is only waiting. */
  canCancel?: boolean;
}

/** A walk in the write queue, waiting or rejected. */
export function QueuedWalkCallout({
  write,
  showsWalk,
  canCancel,
}: QueuedWalkCalloutProps): ReactElement {
  const { t } = useTranslation(['liveSession', 'common']);
  const { queue } = useAccount();
  const controller = useSessionController();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const status = t(write.failure ? 'queued.failed' : 'verdict.pending');
  const title = showsWalk
    ? t('queued.title', {
        status,
        steps: formatSteps(summarizeWalk(write.payload).steps),
        date: formatDate(toLocalDate(write.payload.startedAt), 'short'),
      })
    : status;

  async function discardWalk(): Promise<void> {
    await queue.discard(write.id);
    controller.dismissOutcome();
  }

  const content = write.failure
    ? ({ icon: 'alert-circle', tone: 'danger', message: describeError(write.failure) } as const)
    : ({
        icon: isOnline ? 'time' : 'cloud-offline',
        message: t(isOnline ? 'verdict.sending' : 'verdict.offline'),
      } as const);
  if (!write.failure && !canCancel) return <Callout {...content} title={title} />;

  return (
    <Callout {...content} title={title}>
      {write.failure && (
        <Button
          label={t('common:actions.retry')}
          isCompact
          onPress={() => queue.retry(write.id).catch(showErrorToast)}
        />
      )}
      <Button
        label={t('common:actions.discard')}
        variant="plain"
        tone="danger"
        isCompact
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('queued.discardTitle')}
          message={t('queued.discardMessage')}
          confirmLabel={t('queued.discardAction')}
          isDestructive
          onConfirm={discardWalk}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Callout>
  );
}
