import type { ChallengePeriod, ChallengeRule, ChallengeTarget } from './challenges';
import { addDays, getWeekStart, type IsoDate } from './dates';

export function getPeriodStart(period: ChallengePeriod, date: IsoDate): IsoDate {
  return period === 'daily' ? date : getWeekStart(date);
}

export function getNextPeriodStart(period: ChallengePeriod, date: IsoDate): IsoDate {
  return addDays(getPeriodStart(period, date), period === 'daily' ? 1 : 7);
}

/** Applies `target` from the period after the one containing `latestMemberDate`, replacing any pending change. */
export function scheduleTarget(
  rules: readonly ChallengeRule[],
  period: ChallengePeriod,
  target: ChallengeTarget,
  latestMemberDate: IsoDate,
): ChallengeRule[] {
  const effectiveFrom = getNextPeriodStart(period, latestMemberDate);
  const keptRules = rules.filter(
    (rule) => rule.period !== period || rule.effectiveFrom < effectiveFrom,
  );
  return [...keptRules, { ...target, period, effectiveFrom }];
}
