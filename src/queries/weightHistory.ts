import {
  MAX_IMPORT_BATCH_SIZE,
  weightRoutes,
  type Journey,
  type RecentHistory,
  type SavedEntry,
} from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { fromGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { replaceByDate } from '@/lib/replaceByDate';
import { JOURNEY_KEY_PREFIX, updateCachedJourney, WEIGHT_HISTORY_KEY } from './journeys';
import type { QueryContext, QueryDefinition } from './queryContext';

/**
 * `weighIns` also has the entries before `firstDate`. The app calculates the trend itself, so that
 * queued entries are part of it.
 */
export type CachedHistory = RecentHistory;

/** Downloads the earlier entries only if their checksum differs from that of the cached ones. */
async function fetchHistory({ api, queryClient }: QueryContext): Promise<CachedHistory> {
  const recent = await api.call(weightRoutes.getRecentHistory);
  const { firstDate, earlierChecksum } = recent;
  if (earlierChecksum === null) return recent;

  const cached = queryClient.getQueryData<CachedHistory>(WEIGHT_HISTORY_KEY);
  if (cached?.firstDate === firstDate && cached.earlierChecksum === earlierChecksum) {
    const earlierEntries = cached.weighIns.filter(({ date }) => date < firstDate);
    return { ...recent, weighIns: [...earlierEntries, ...recent.weighIns] };
  }
  const { weighIns } = await api.call(weightRoutes.getHistory);
  return { ...recent, weighIns: weighIns.map(({ trendKg, ...entry }) => entry) };
}

export function createWeightHistoryQuery(context: QueryContext): QueryDefinition<CachedHistory> {
  return { queryKey: WEIGHT_HISTORY_KEY, queryFn: () => fetchHistory(context) };
}

function listCachedSeasonIds({ queryClient }: QueryContext): string[] {
  return queryClient
    .getQueriesData<Journey>({ queryKey: JOURNEY_KEY_PREFIX })
    .flatMap(([, journey]) => (journey?.goal ? [journey.seasonId] : []));
}

/** Applies a write that the server has confirmed. Without `entry`, the one for `date` was deleted. */
export function cacheWeighIn(
  context: QueryContext,
  date: IsoDate,
  entry: SavedEntry | undefined,
): void {
  const { queryClient } = context;
  const storedEntry = entry && { date, kg: entry.kg, otherKg: [] };
  queryClient.setQueryData<CachedHistory>(
    WEIGHT_HISTORY_KEY,
    (history) =>
      history && {
        firstDate: history.firstDate,
        weighIns: replaceByDate(history.weighIns, date, storedEntry),
        earlierChecksum: date < history.firstDate ? null : history.earlierChecksum,
      },
  );
  void queryClient.invalidateQueries({ queryKey: WEIGHT_HISTORY_KEY });

  for (const seasonId of listCachedSeasonIds(context)) {
    const scoring = entry?.journeys.find((journey) => journey.seasonId === seasonId);
    if (entry && !scoring) continue;
    const weighIn = entry && scoring && { date, kg: entry.kg, isScored: scoring.isScored };
    updateCachedJourney(context, seasonId, ({ weighIns }) => ({
      weighIns: replaceByDate(weighIns, date, weighIn),
    }));
  }
}

export async function importWeightHistory(
  { api, queryClient }: QueryContext,
  readings: readonly DatedWeight[],
): Promise<void> {
  const entries = readings.map(({ date, grams }) => ({ date, kg: fromGrams(grams, 'kg') }));
  for (let index = 0; index < entries.length; index += MAX_IMPORT_BATCH_SIZE) {
    const weighIns = entries.slice(index, index + MAX_IMPORT_BATCH_SIZE);
    await api.call(weightRoutes.importHistory, { body: { weighIns } });
  }
  await queryClient.invalidateQueries({ queryKey: WEIGHT_HISTORY_KEY });
}

export async function eraseWeightHistory(context: QueryContext): Promise<void> {
  await context.api.call(weightRoutes.eraseHistory);
  await context.queryClient.cancelQueries({ queryKey: WEIGHT_HISTORY_KEY });
  context.queryClient.setQueryData<CachedHistory>(
    WEIGHT_HISTORY_KEY,
    (history) => history && { ...history, weighIns: [], earlierChecksum: null },
  );
  for (const seasonId of listCachedSeasonIds(context)) {
    updateCachedJourney(context, seasonId, () => ({ weighIns: [] }));
  }
}
