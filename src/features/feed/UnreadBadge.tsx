import { FEED_PAGE_SIZE } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatCount } from '@/lib/format';
import { corner, space, usePalette } from '@/theme';
import { useFeedSummary, useFeedWrites, useUnreadMessages } from './queries';

// Below the page size, because only the newest page is loaded and counted.
const MAX_SHOWN_COUNT = FEED_PAGE_SIZE - 10;

/** The unread count on a group's card, or a warning while one of its writes was refused. */
export function UnreadBadge({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('feed');
  const palette = usePalette();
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
    <View
      accessible
      role="img"
      aria-label={t('unread', { count })}
      style={[styles.badge, { backgroundColor: isMuted ? palette.inkFaint : palette.accent }]}
    >
      <AppText variant="tiny" tone="onAccent" isCentered>
        {count > MAX_SHOWN_COUNT ? `${formatCount(MAX_SHOWN_COUNT)}+` : formatCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    borderRadius: corner.capsule,
    paddingHorizontal: 7,
    paddingVertical: space.x1,
  },
});
