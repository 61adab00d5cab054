import type { Badge } from '@wayfellow/core/motivation/badges';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { Rosette } from '@/components/Rosette';
import { BADGE_ARTWORK } from '@/data/badgeArtwork';
import { useUser } from '@/hooks/appContext';
import { describeBadgeProgress } from './badgeSummaries';

/** A rosette once the badge is earned; until then a ring that shows the progress. */
export function BadgeMedal({ badge, size }: { badge: Badge; size: number }): ReactElement {
  const { icon, tone } = BADGE_ARTWORK[badge.key];
  const label = t('motivation:labelled', {
    label: t(`motivation:badges.names.${badge.key}`),
    value: describeBadgeProgress(badge, useUser().distanceUnits),
  });
  if (badge.isEarned) {
    return (
      <View accessible role="img" aria-label={label}>
        <Rosette icon={icon} tone={tone} size={size} />
      </View>
    );
  }
  return (
    <Ring fraction={badge.value / badge.target} size={size} tone={tone} label={label}>
      <Icon name={icon} tone={tone} size={size * 0.4} />
    </Ring>
  );
}
