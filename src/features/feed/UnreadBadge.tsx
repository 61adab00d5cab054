import { FEED_PAGE_SIZE } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { useFeedSummary } from '@/hooks/queries';
import { formatCount } from '@/lib/format';
import { useFeedWrites, useUnreadMessages } from './feedHooks';

// Below the page size, because only the newest page is loaded and counted.
const MAX_SHOWN_COUNT = FEED_PAGE_SIZE - 10;

/** The unread count on a group's card, or a warning while one of its writes was rejected. */
export function UnreadBadge({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('feed');
  const count = useUnreadMessages(groupId).length;
  const isMuted = useFeedSummary(groupId)?.muted;
  const writes = useFeedWrites((writeGroupId) => writeGroupId === groupId);

  if (writes.some((write) => write.failure)) {
    return (
      <View accessible role="img" aria-label={t('outbox.failed')}>
        <Icon name="alert-circle" tone="danger" size={26} />
      </View>
    );
  }
  if (count === 0) return null;
  return (
    <CountBadge
      accessible
      role="img"
      aria-label={t('unread', { count })}
      tone={isMuted ? 'textFaint' : 'accent'}
      text={count > MAX_SHOWN_COUNT ? `${formatCount(MAX_SHOWN_COUNT)}+` : formatCount(count)}
    />
  );
}
