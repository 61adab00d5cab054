import type { FriendProgress, GroupOverview } from '@wayfellow/core/contracts/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { formatProgressPercent } from '@/lib/challengeFigures';
import { COMPACT_MAX_FONT_SCALE, getTint, GUTTER, radii, space, usePalette } from '@/theme';

const RING_SIZE = 58;
const AVATAR_SIZE = 40;

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="tiny"
      tone="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

function FriendRing({ friend, target }: { friend: FriendProgress; target: number }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { userId, displayName, value, isAway } = friend;
  const [firstName = displayName] = displayName.split(' ');
  return (
    <Column accessible style={[styles.item, styles.friend]}>
      <Ring
        fraction={value / target}
        size={RING_SIZE}
        tone={value >= target ? 'done' : 'accent'}
        label={t('friends.progress', {
          name: displayName,
          percent: formatProgressPercent(value, target),
        })}
      >
        <Avatar id={userId} name={displayName} size={AVATAR_SIZE} />
      </Ring>
      <Caption text={firstName} />
      {isAway && <Caption text={t('common:away')} />}
    </Column>
  );
}

/** Friends' progress towards today's target, furthest first. */
export function FriendsStrip({ overview }: { overview: GroupOverview }): ReactElement | null {
  const { t } = useTranslation('home');
  const palette = usePalette();
  const { groupId, friends, challenges } = overview;
  if (friends.length === 0) return null;

  return (
    <Section index={2}>
      <ScrollView
        key={groupId}
        horizontal
        role="group"
        aria-label={t('friends.label')}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {friends.map((friend) => (
          <FriendRing key={friend.userId} friend={friend} target={challenges.daily.target} />
        ))}
        <Tappable onPress={() => router.navigate(`/group/${groupId}/progress`)} style={styles.item}>
          <Column
            align="center"
            justify="center"
            style={[styles.link, { backgroundColor: getTint(palette.accent) }]}
          >
            <Icon name="people" tone="accent" size={24} />
          </Column>
          <Caption text={t('friends.everyone')} />
        </Tappable>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: space.x2 },
  friend: { maxWidth: RING_SIZE * COMPACT_MAX_FONT_SCALE },
  item: { justifyContent: 'flex-start', alignItems: 'center', gap: space.x1 },
  caption: { maxWidth: '100%' },
  link: { width: RING_SIZE, height: RING_SIZE, borderRadius: radii.capsule },
});
