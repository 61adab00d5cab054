import type { Absence, GoalStatus, StepGoal } from '@wayfellow/core/contracts/goals';
import type { IsoDate } from '@wayfellow/core/dates';
import { t } from 'i18next';
import { formatDate, formatOwnSteps } from '@/lib/format';

export function describeStreak({ streak: count, today }: GoalStatus): string {
  if (today.isAway)
    return count > 0 ? t('goals:streak.waiting', { count }) : t('goals:streak.away');
  return count > 0 ? t('goals:streak.current', { count }) : t('goals:streak.none');
}

/** The goal that the member chose last, with its start if that is tomorrow. */
export function describeChosenGoal({ steps, today }: GoalStatus): string {
  if (steps === null)
    return t(today.goalSteps === null ? 'goals:linkDetail' : 'goals:pending.removal');
  return t(steps === today.goalSteps ? 'goals:perDay' : 'goals:pending.change', {
    steps: formatOwnSteps(steps),
  });
}

export function describeSuggestion({ steps }: StepGoal, suggestedSteps: number): string {
  const values = { steps: formatOwnSteps(suggestedSteps) };
  if (steps === null) return t('goals:suggestion.first', values);
  return t(suggestedSteps > steps ? 'goals:suggestion.raise' : 'goals:suggestion.lower', values);
}

export function describeAbsence({ firstDate, lastDate }: Absence, today: IsoDate): string {
  const dates = { first: formatDate(firstDate, 'medium'), last: formatDate(lastDate, 'medium') };
  if (lastDate === today) return t('goals:away.endsToday');
  if (firstDate === today) return t('goals:away.current', dates);
  return t(firstDate === lastDate ? 'goals:away.plannedDay' : 'goals:away.planned', dates);
}
