import type { ChallengeTarget } from '@wayfellow/core/challenges';
import type { Progress } from '@wayfellow/core/contracts/scores';
import { getMetricValue } from '@wayfellow/core/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/Menu';
import { Meter } from '@/components/Meter';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { useHealthState } from '@/hooks/useHealthSync';
import { useNow } from '@/hooks/useNow';
import { formatMetricValue, formatOwnValue, formatTimeAgo } from '@/lib/format';
import { space } from '@/theme';

interface FriendRowProps {
  friend: Progress['friends'][number];
  challenge: ChallengeTarget;
  now: number;
}

function FriendRow({ friend, challenge, now }: FriendRowProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const viewer = useUser();
  const { userId, displayName } = friend;
  // A sync without new steps changes no score, so it does not refresh this screen.
  const ownSyncedAt = useHealthState((state) => (userId === viewer.id ? state.lastSyncedAt : null));
  const lastSyncedAt = Math.max(
    ownSyncedAt ?? 0,
    friend.lastSyncedAt ? Date.parse(friend.lastSyncedAt) : 0,
  );
  const value = getMetricValue(friend, challenge.metric);
  const formatValue = userId === viewer.id ? formatOwnValue : formatMetricValue;
  const isCompleted = value >= challenge.target;
  return (
    <Row accessible role="group" gap={space.x3} style={{ paddingVertical: space.x3 }}>
      <Avatar id={userId} name={displayName} />
      <Column fills gap={space.x1}>
        <Row gap={space.x1}>
          <AppText variant="smallStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
            {userId === viewer.id ? t('common:you') : displayName}
          </AppText>
          {isCompleted && <Icon name="checkmark-circle" tone="done" size={16} />}
          {friend.isAway && <Tag label={t('common:away')} tone="distance" />}
        </Row>
        <Meter fraction={value / challenge.target} tone={isCompleted ? 'done' : 'accent'} />
        <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
          <AppText variant="noteStrong">
            {formatValue(value, challenge.metric, viewer.distanceUnits)}
          </AppText>
          <AppText variant="note" tone="textMuted">
            {lastSyncedAt
              ? t('friends.synced', { timeAgo: formatTimeAgo(lastSyncedAt, now) })
              : t('friends.neverSynced')}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

/** How far each member is towards today's target, furthest first. */
export function FriendsToday({ progress }: { progress: Progress }): ReactElement | null {
  const now = useNow();
  const challenge = progress.days.at(-1);
  if (!challenge) return null;
  const { metric } = challenge;
  const friends = [...progress.friends].sort(
    (first, second) => getMetricValue(second, metric) - getMetricValue(first, metric),
  );
  return (
    <MenuGroup>
      {friends.map((friend) => (
        <FriendRow key={friend.userId} friend={friend} challenge={challenge} now={now} />
      ))}
    </MenuGroup>
  );
}
