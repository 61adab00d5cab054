import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { copyText } from '../copyText';
import type { FeedWrite } from '../feedRows';

export function describeWrite(write: FeedWrite): string {
  if (write.kind === 'message') return write.payload.body;
  const { emoji } = write.payload;
  return emoji ? t('feed:outbox.reaction', { emoji }) : t('feed:outbox.reactionRemoval');
}

export function FailedWriteActions({
  write,
  canRetry = true,
}: {
  write: FeedWrite;
  canRetry?: boolean;
}): ReactElement {
  const { queue } = useAccount();
  return (
    <>
      {write.kind === 'message' && (
        <IconButton
          icon="copy-outline"
          label={t('feed:menu.copy')}
          onPress={() => copyText(write.payload.body)}
        />
      )}
      <Button
        label={t('actions.discard')}
        variant="plain"
        tone="danger"
        isCompact
        onPress={() => queue.discard(write.id).catch(showErrorToast)}
      />
      {canRetry && (
        <Button
          label={t('actions.retry')}
          isCompact
          onPress={() => queue.retry(write.id).catch(showErrorToast)}
        />
      )}
    </>
  );
}
