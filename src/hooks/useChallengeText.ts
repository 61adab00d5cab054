import type { Challenge } from '@wayfellow/core/contracts/scores';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { DAILY_CHALLENGE_POINTS, WEEKLY_CHALLENGE_POINTS } from '@wayfellow/core/points';
import { useTranslation } from 'react-i18next';
import { getTimeLeft, roundProgress } from '@/lib/challengeFigures';
import {
  DISTANCE_FRACTION_DIGITS,
  formatCount,
  formatDecimal,
  formatOwnValue,
  formatPoints,
} from '@/lib/format';
import { useUser } from './appContext';
import { useNow } from './useNow';

interface ChallengeText {
  period: string;
  status: string;
  /** The verified figure, without a unit. */
  value: string;
  ofTarget: string;
  /** The amount still to go, or the points once the target is reached. */
  remainderOrReward: string;
  timeLeft: string;
  /** The whole challenge in one spoken sentence. */
  summary: string;
}

const POINTS_BY_PERIOD = { daily: DAILY_CHALLENGE_POINTS, weekly: WEEKLY_CHALLENGE_POINTS };

export function useChallengeText(challenge: Challenge): ChallengeText {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();
  const timeLeft = getTimeLeft(challenge.endsAt, useNow());
  const progress = roundProgress(challenge, distanceUnits);
  const isSteps = challenge.metric === 'steps';
  const isCompleted = challenge.status === 'completed';

  function formatAmount(amount: number): string {
    return formatOwnValue(amount, challenge.metric, distanceUnits);
  }

  const period = t(`periods.${challenge.period}`);
  const status = t(`status.${challenge.isWarmUp && !isCompleted ? 'warmUp' : challenge.status}`);
  const target = formatAmount(progress.target);
  const value = isSteps
    ? formatCount(progress.value)
    : formatDecimal(
        progress.value / getMetresPerDistanceUnit(distanceUnits),
        DISTANCE_FRACTION_DIGITS,
      );

  return {
    period,
    status,
    value,
    ofTarget: t('ofTarget', { target }),
    remainderOrReward: isCompleted
      ? t('reward', { points: formatPoints(POINTS_BY_PERIOD[challenge.period]) })
      : t('remaining', { amount: formatAmount(progress.remaining) }),
    timeLeft: t(`timeLeft.${timeLeft.unit}`, { count: timeLeft.count }),
    summary: t('progressSummary', { period, value, target, status }),
  };
}
