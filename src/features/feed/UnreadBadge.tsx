import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { useFeedSummary } from '@/hooks/queries';
import { formatUnreadCount } from '@/lib/format';
import { useFeedWrites, useHasUnreadMention, useUnreadCount } from './feedHooks';

/** The unread count on a group's card, and a warning while one of its writes has failed. */
export function UnreadBadge({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const count = useUnreadCount(groupId);
  const isMentioned = useHasUnreadMention(groupId);
  const isMuted = useFeedSummary(groupId)?.muted;
  const writes = useFeedWrites((writeGroupId) => writeGroupId === groupId);

  return (
    <>
      {writes.some((write) => write.failure) && (
        <View accessible role="img" aria-label={t('outbox.failed')}>
          <Icon name="alert-circle" tone="danger" size={26} />
        </View>
      )}
      {isMentioned && (
        <CountBadge accessible role="img" aria-label={t('mentioned')} tone="accent" text="@" />
      )}
      {count > 0 && (
        <CountBadge
          accessible
          role="img"
          aria-label={t('unread', { count })}
          tone={isMuted ? 'textFaint' : 'accent'}
          text={formatUnreadCount(count)}
        />
      )}
    </>
  );
}
