import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { BADGE_RULES, type Badge } from '@wayfellow/core/motivation/badges';
import { t } from 'i18next';
import { formatDistanceProgress } from '../summaries';

export function describeBadgeProgress(
  { key, value, target, isEarned }: Badge,
  distanceUnits: DistanceUnits,
): string {
  if (isEarned) return t('motivation:badges.earned');
  return BADGE_RULES[key].metric === 'distance'
    ? formatDistanceProgress(value, target, distanceUnits)
    : t('motivation:fraction', { value, total: target });
}

export function describeEarnedCount(badges: readonly Badge[]): string {
  const count = badges.filter((badge) => badge.isEarned).length;
  return t('motivation:badges.earnedCount', { count, total: badges.length });
}
