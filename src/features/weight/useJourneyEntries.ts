import type { Journey } from '@wayfellow/core/contracts/weight';
import { isJourneyDate, type JourneyDates } from '@wayfellow/core/weight/goal';
import { mergeByDate } from '@wayfellow/core/weight/history';
import { calculateTrend, type TrendEntry } from '@wayfellow/core/weight/trend';
import { listWeighInEntries, omitDeletedEntries, type WeighInEntry } from './queuedWeighIns';
import { useHistoryEntries, useWeighInWrites } from './weighInHooks';

interface JourneyEntries {
  /** Those on the journey's dates. One that only the history has is unscored. */
  entries: WeighInEntry[];
  /** From the history's first entry to the journey's end, so that it agrees with My weight. */
  trend: TrendEntry[];
}

export function useJourneyEntries(
  weighIns: Journey['weighIns'],
  dates: JourneyDates,
): JourneyEntries {
  const writes = useWeighInWrites().filter(({ payload }) => isJourneyDate(dates, payload.date));
  const journeyEntries = listWeighInEntries(weighIns, writes);
  const journeyDates = new Set(journeyEntries.map(({ date }) => date));
  const otherEntries = omitDeletedEntries(useHistoryEntries())
    .filter(({ date }) => date <= dates.endDate && !journeyDates.has(date))
    .map<WeighInEntry>(({ date, grams }) => ({ date, grams, state: 'unscored' }));
  return {
    entries: [
      ...journeyEntries,
      ...otherEntries.filter(({ date }) => isJourneyDate(dates, date)),
    ].sort((first, second) => first.date.localeCompare(second.date)),
    trend: calculateTrend(mergeByDate([...omitDeletedEntries(journeyEntries), ...otherEntries])),
  };
}
