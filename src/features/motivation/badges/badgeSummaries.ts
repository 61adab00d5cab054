import type { Units } from '@wayfellow/core/contracts/accounts';
import { BADGE_RULES, type Badge } from '@wayfellow/core/motivation/badges';
import { t } from 'i18next';
import { formatDistance } from '@/lib/format';

const MAX_METRES_WITH_DECIMAL = 100_000;

export function formatBadgeDistance(metres: number, units: Units): string {
  return formatDistance(metres, units, metres < MAX_METRES_WITH_DECIMAL ? 1 : 0);
}

export function describeBadgeProgress(
  { key, value, target, isEarned }: Badge,
  units: Units,
): string {
  if (isEarned) return t('motivation:badges.earned');
  if (BADGE_RULES[key].metric !== 'distance')
    return t('motivation:fraction', { value, total: target });
  return t('motivation:fraction', {
    value: formatBadgeDistance(value, units),
    total: formatBadgeDistance(target, units),
  });
}

export function describeEarnedCount(badges: readonly Badge[]): string {
  const count = badges.filter((badge) => badge.isEarned).length;
  return t('motivation:badges.earnedCount', { count, total: badges.length });
}
