import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { useGroups } from '@/hooks/queries';
import { useFeedWrites } from './feedHooks';
import { describeWrite, FailedWriteActions } from './outbox/FailedWriteActions';

/** Rejected writes to groups that the member is no longer in, which have no feed to appear in. */
export function OrphanedWrites(): ReactElement[] {
  const { t } = useTranslation('feed');
  const groups = useGroups().data;
  const writes = useFeedWrites((groupId) => groups?.every(({ id }) => id !== groupId) ?? false);
  return writes
    .filter((write) => write.failure)
    .map((write) => (
      <Callout
        key={write.id}
        icon="alert-circle"
        tone="danger"
        title={t('outbox.orphanedTitle')}
        message={describeWrite(write)}
      >
        <FailedWriteActions write={write} />
      </Callout>
    ));
}
