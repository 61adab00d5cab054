import type { BadgeKey } from '@wayfellow/core/motivation/badges';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const BADGE_ARTWORK: Record<BadgeKey, { icon: IconName; tone: Tone }> = {
  streak_3: { icon: 'flash', tone: 'accent' },
  streak_7: { icon: 'flame', tone: 'accent' },
  streak_30: { icon: 'bonfire', tone: 'accent' },
  distance_marathon: { icon: 'footsteps', tone: 'distance' },
  distance_500: { icon: 'earth', tone: 'distance' },
  live_1: { icon: 'navigate', tone: 'done' },
  live_10: { icon: 'compass', tone: 'done' },
  season_1: { icon: 'flag', tone: 'accent' },
  season_3: { icon: 'trophy', tone: 'accent' },
  comeback: { icon: 'sunny', tone: 'done' },
};
