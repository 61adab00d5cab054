import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { getFinalizationTime, getSeasonStatus, type SeasonDates } from '@wayfellow/core/seasons';
import { getScoringDeadline } from '@wayfellow/core/weight/journeyScore';
import { useJourneyList } from '@/hooks/queries';
import { useNow } from '@/hooks/useNow';
import { getLocalInstant } from '@/lib/format';

function getLocalDayEnd(date: IsoDate): number {
  return getLocalInstant(addDays(date, 1), 0);
}

/** Whether a change to `date` can still be scored in `journey`, or in all the member's journeys. */
export function useScoringStatus(
  date: IsoDate,
  journey?: SeasonDates,
): 'open' | 'closed' | 'final' {
  const now = useNow();
  const allJourneys = useJourneyList().data ?? [];
  const journeys = (journey ? [journey] : allJourneys).filter(
    (dates) => getSeasonStatus(dates, date) === 'active',
  );
  if (journeys.every(({ startDate }) => now <= getScoringDeadline(startDate, date, getLocalDayEnd)))
    return 'open';
  return journeys.every(({ endDate }) => now >= getFinalizationTime(endDate)) ? 'final' : 'closed';
}
