import {
  MAX_IMPORT_BATCH_SIZE,
  weightRoutes,
  type HistoryEntry,
  type Journey,
  type SavedEntry,
} from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { fromGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { replaceByDate } from '@/lib/replaceByDate';
import { JOURNEY_KEY_PREFIX, updateCachedJourney, WEIGHT_HISTORY_KEY } from './journeys';
import type { QueryContext, QueryDefinition } from './queryContext';

/** The app calculates the trend itself, so that queued entries are part of it. */
export type CachedEntry = Omit<HistoryEntry, 'trendKg'>;

export function createWeightHistoryQuery({ api }: QueryContext): QueryDefinition<CachedEntry[]> {
  return {
    queryKey: WEIGHT_HISTORY_KEY,
    async queryFn() {
      const { weighIns } = await api.call(weightRoutes.getHistory);
      return weighIns.map(({ trendKg, ...entry }) => entry);
    },
  };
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
  queryClient.setQueryData<CachedEntry[]>(
    WEIGHT_HISTORY_KEY,
    (entries) =>
      entries && replaceByDate(entries, date, entry && { date, kg: entry.kg, otherKg: [] }),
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
  context.queryClient.setQueryData(WEIGHT_HISTORY_KEY, []);
  for (const seasonId of listCachedSeasonIds(context)) {
    updateCachedJourney(context, seasonId, () => ({ weighIns: [] }));
  }
}
