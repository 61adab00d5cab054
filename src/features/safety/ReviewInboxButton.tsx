import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { IconButton } from '@/components/IconButton';
import { useReviewInbox } from '@/hooks/queries';
import { formatCount } from '@/lib/format';

/** An icon button with a count in the group's header, while the owner has anything to review or restore. */
export function ReviewInboxButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('safety');
  const isOwner = group.role === 'owner';
  const inbox = useReviewInbox(group.id, isOwner).data;
  if (!isOwner || !inbox) return null;
  const count = inbox.openCases.length;
  if (count === 0 && inbox.hiddenCases.length === 0) return null;

  return (
    <View>
      <IconButton
        icon="flag-outline"
        label={t('review.button', { count })}
        onPress={() => router.navigate(`/group/${group.id}/reports`)}
      />
      {count > 0 && (
        <CountBadge aria-hidden tone="danger" text={formatCount(count)} style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
