import type { Award } from '@wayfellow/core/contracts/motivation';
import { t } from 'i18next';
import { formatMemberNames } from '@/lib/memberNames';

interface Outcome {
  champions: Award['members'];
  memberCount: number;
}

/** A final championship's headline for the viewer. */
export function describeOutcome({ champions, memberCount }: Outcome, viewerId: string): string {
  if (champions.length === 0) return t('finale:headline.none');
  const isShared = champions.length > 1;
  if (champions.some(({ userId }) => userId === viewerId)) {
    if (memberCount === 1) return t('finale:headline.solo');
    return t(isShared ? 'finale:headline.shared' : 'finale:headline.won');
  }
  const names = formatMemberNames(champions, viewerId);
  return t(isShared ? 'finale:headline.champions' : 'finale:headline.champion', { names });
}
