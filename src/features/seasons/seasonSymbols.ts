import type { SeasonType } from '@wayfellow/core/contracts/seasons';
import type { IconName } from '@/components/Icon';

export const SEASON_SYMBOLS: Record<SeasonType, { icon: IconName; tone: 'accent' | 'private' }> = {
  championship: { icon: 'trophy', tone: 'accent' },
  weight_journey: { icon: 'lock-closed', tone: 'private' },
};
