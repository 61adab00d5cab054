import { weightRoutes, type SavedEntry } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { Api } from '@/api/api';
import { defineWriteKind } from './writeKind';

export interface WeighInChange {
  /** Only in writes queued by the first release, in which an entry belonged to one journey. */
  seasonId?: string;
  date: IsoDate;
  /** Null deletes the day's entry. */
  kg: number | null;
}

async function sendToJourney(
  api: Api,
  seasonId: string,
  { date, kg }: WeighInChange,
): Promise<SavedEntry | undefined> {
  const params = { id: seasonId, date };
  if (kg === null) return api.call(weightRoutes.deleteWeighIn, { params });
  const { isScored, ...entry } = await api.call(weightRoutes.saveWeighIn, { params, body: { kg } });
  return { ...entry, journeys: [{ seasonId, isScored }] };
}

export const weightWrites = {
  weighIn: defineWriteKind({
    getPartitionKey: () => 'weighIns',
    send({ api }, change: WeighInChange): Promise<SavedEntry | undefined> {
      const { seasonId, date, kg } = change;
      if (seasonId !== undefined) return sendToJourney(api, seasonId, change);
      return kg === null
        ? api.call(weightRoutes.deleteHistoryEntry, { params: { date } })
        : api.call(weightRoutes.saveHistoryEntry, { params: { date }, body: { kg } });
    },
  }),
};
