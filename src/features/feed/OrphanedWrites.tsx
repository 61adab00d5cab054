import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Callout } from '@/components/Callout';
import { useAccount } from '@/hooks/appContext';
import { useGroups } from '@/hooks/queries';
import { radii } from '@/theme';
import { useFeedWrites } from './feedHooks';
import { describeWrite, FailedWriteActions } from './outbox/FailedWriteActions';
import { LocalPhoto } from './outbox/LocalPhoto';

/** Rejected writes to groups that the member is no longer in, which have no feed to appear in. */
export function OrphanedWrites(): ReactElement[] {
  const { t } = useTranslation('feed');
  const groups = useGroups().data;
  const groupNames = useStore(useAccount().groupNames);
  const writes = useFeedWrites((groupId) => groups?.every(({ id }) => id !== groupId) ?? false);
  return writes
    .filter((write) => write.failure)
    .map((write) => (
      <Callout
        key={write.id}
        icon="alert-circle"
        tone="danger"
        title={t('outbox.orphanedTitle', {
          group: groupNames[write.payload.groupId] ?? t('outbox.unknownGroup'),
        })}
        message={describeWrite(write)}
      >
        {write.kind === 'message' && write.payload.photo && (
          <View style={styles.photo}>
            <LocalPhoto photo={write.payload.photo} />
          </View>
        )}
        <FailedWriteActions write={write} canRetry={false} />
      </Callout>
    ));
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.bubble, overflow: 'hidden' },
});
