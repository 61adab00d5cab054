import type { Palette } from '@/theme';
import type { ProgressDay } from './history';

export const DAY_LEVELS = ['completed', 'partial', 'late', 'away', 'rest'] as const;

type DayLevel = (typeof DAY_LEVELS)[number];

const PARTIAL_ALPHA_HEX = '59';

export function getDayLevel(day: ProgressDay | undefined): DayLevel {
  if (day?.isAway) return 'away';
  if (day?.status === 'completed') return 'completed';
  if (day?.lateValue) return 'late';
  return day?.verifiedValue ? 'partial' : 'rest';
}

export function getLevelColors(palette: Palette): Record<DayLevel, string> {
  const [accentColor] = palette.accentGradient;
  return {
    completed: accentColor,
    partial: accentColor + PARTIAL_ALPHA_HEX,
    late: palette.textFaint,
    away: palette.distance + PARTIAL_ALPHA_HEX,
    rest: palette.border,
  };
}
