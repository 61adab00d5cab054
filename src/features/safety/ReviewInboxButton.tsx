import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { formatCount } from '@/lib/format';
import { corner, space, usePalette } from '@/theme';
import { useReviewInbox } from './queries';

/** An icon button with a count in the group's header, while the owner has anything to review or restore. */
export function ReviewInboxButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('safety');
  const palette = usePalette();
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
        onPress={() => router.push(`/group/${group.id}/reports`)}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: palette.danger }]}>
          <AppText variant="tiny" tone="onAccent" allowFontScaling={false} isCentered>
            {formatCount(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    justifyContent: 'center',
    paddingHorizontal: space.x1,
    borderRadius: corner.capsule,
    pointerEvents: 'none',
  },
});
