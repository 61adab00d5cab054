import type { Finale, SeasonAwardKey } from '@wayfellow/core/contracts/finale';
import { t } from 'i18next';
import type { AwardDetails } from '@/components/AwardRow';
import { formatCount, formatOwnSteps, formatSteps } from '@/lib/format';

interface AwardStyle extends Pick<AwardDetails, 'icon' | 'tone'> {
  formatValue(value: number, isOwn: boolean): string;
}

function formatAwardSteps(steps: number, isOwn: boolean): string {
  return isOwn ? formatOwnSteps(steps) : formatSteps(steps);
}

const AWARD_STYLES: Record<SeasonAwardKey, AwardStyle> = {
  mostSteps: { icon: 'footsteps', tone: 'accent', formatValue: formatAwardSteps },
  bestDay: { icon: 'flash', tone: 'done', formatValue: formatAwardSteps },
  longestStreak: {
    icon: 'flame',
    tone: 'accent',
    formatValue: (count) => t('finale:awards.streakDays', { count }),
  },
  mostConsistent: {
    icon: 'repeat',
    tone: 'distance',
    formatValue: (count) => t('finale:awards.activeDays', { count }),
  },
  mostImproved: {
    icon: 'trending-up',
    tone: 'done',
    formatValue: (percent) => t('finale:awards.gain', { value: formatCount(percent) }),
  },
  weekendShare: {
    icon: 'sunny',
    tone: 'accent',
    formatValue: (percent) => t('finale:awards.weekendPercent', { value: formatCount(percent) }),
  },
};

/** The awards of `viewerId` can read as pushes, so omit it for anything that others see. */
export function listSeasonAwards(finale: Finale, viewerId?: string): AwardDetails[] {
  return finale.awards.map(({ key, members, value }) => {
    const { formatValue, ...symbol } = AWARD_STYLES[key];
    const isOwn = members.some((member) => member.userId === viewerId);
    return {
      ...symbol,
      title: t(`finale:awards.${key}`),
      value: value === null ? '' : formatValue(value, isOwn),
      members,
    };
  });
}
