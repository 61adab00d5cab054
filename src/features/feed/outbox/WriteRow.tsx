import { SECOND_MS } from '@wayfellow/core/dates';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { useAccount } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { describeError } from '@/lib/describeError';
import { showErrorToast } from '@/store/toastStore';
import { GUTTER, space } from '@/theme';
import type { FeedWrite } from '../feedRows';
import { Bubble, BubbleText } from '../messages/Bubble';
import { describeWrite, FailedWriteActions } from './FailedWriteActions';
import { LocalPhoto } from './LocalPhoto';

/** Most writes are sent within this time, and need no button. */
const CANCEL_DELAY_MS = 3 * SECOND_MS;

function CancelButton({ write }: { write: FeedWrite }): ReactElement | null {
  const { t } = useTranslation('feed');
  const { queue } = useAccount();
  const isOnline = useIsOnline();
  if (useNow(SECOND_MS) - write.queuedAt < CANCEL_DELAY_MS && isOnline) return null;
  return (
    <Button
      label={t('outbox.cancel')}
      variant="plain"
      isCompact
      onPress={() => queue.discard(write.id).catch(showErrorToast)}
    />
  );
}

/** A write that is still in the queue: pending, or rejected with its reason. */
export const WriteRow = memo(function WriteRow({ write }: { write: FeedWrite }): ReactElement {
  const { t } = useTranslation('feed');
  const { failure } = write;
  const message = write.kind === 'message' ? write.payload : undefined;

  return (
    <Column align="flex-end" gap={space.x1} style={styles.row}>
      <Bubble variant="own" isPost={message?.kind === 'post'}>
        {message?.photo && <LocalPhoto photo={message.photo} />}
        <BubbleText
          variant="own"
          body={describeWrite(write)}
          status={failure ? t('outbox.failed') : t('outbox.pending')}
          statusIcon={failure ? 'alert-circle' : 'time-outline'}
        />
      </Bubble>
      {!failure && <CancelButton write={write} />}
      {failure && (
        <>
          <AppText variant="note" tone="danger" role="alert" style={styles.reason}>
            {describeError(failure)}
          </AppText>
          <Row gap={space.x1} justify="flex-end" wraps>
            <FailedWriteActions write={write} />
          </Row>
        </>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER + space.x8, paddingRight: GUTTER, paddingTop: space.x2 },
  reason: { textAlign: 'right' },
});
