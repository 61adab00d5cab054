import type { Recap } from '@wayfellow/core/contracts/motivation';
import { t } from 'i18next';
import type { AwardDetails } from '@/components/AwardRow';
import { formatCount, formatPoints } from '@/lib/format';

interface AwardStyle extends Pick<AwardDetails, 'icon' | 'tone'> {
  name: keyof Recap['awards'];
  formatValue(value: number): string;
}

const AWARD_STYLES: readonly AwardStyle[] = [
  { name: 'winner', icon: 'trophy', tone: 'accent', formatValue: formatPoints },
  {
    name: 'mostConsistent',
    icon: 'repeat',
    tone: 'distance',
    formatValue: (count) => t('motivation:recap.activeDays', { count }),
  },
  {
    name: 'mostImproved',
    icon: 'trending-up',
    tone: 'done',
    formatValue: (percent) => t('motivation:gain', { value: formatCount(percent) }),
  },
];

/** The awards that were given. */
export function listRecapAwards(awards: Recap['awards']): AwardDetails[] {
  return AWARD_STYLES.flatMap(({ name, formatValue, ...symbol }) => {
    const award = awards[name];
    if (!award) return [];
    const title = t(`motivation:recap.awards.${name}`);
    return { ...symbol, title, value: formatValue(award.value), members: award.members };
  });
}
