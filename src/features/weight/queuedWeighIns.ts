import type { WeighIn } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { toGrams } from '@wayfellow/core/weight/grams';
import type { WeighInChange } from '@/client/queue/weightWrites';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import type { WriteQueue } from '@/client/queue/writeQueue';
import { replaceByDate } from '@/lib/replaceByDate';

export type WeighInWrite = QueuedWrite<'weighIn'>;

export interface WeighInEntry {
  date: IsoDate;
  grams: number;
  state: 'scored' | 'unscored' | 'pending' | 'deleting';
}

export function selectJourneyWrites(
  writes: readonly QueuedWrite[],
  seasonId?: string,
): WeighInWrite[] {
  return writes
    .filter((write) => write.kind === 'weighIn')
    .filter((write) => seasonId === undefined || write.payload.seasonId === seasonId);
}

/** Replaces the day's queued writes, so that retrying an older one cannot overwrite this one. */
export async function enqueueWeighInChange(
  queue: WriteQueue,
  change: WeighInChange,
): Promise<void> {
  const earlierWrites = selectJourneyWrites(queue.store.getState().writes, change.seasonId);
  await queue.enqueue('weighIn', change);
  for (const { id, payload } of earlierWrites) {
    if (payload.date === change.date) await queue.discard(id);
  }
}

export async function discardJourneyWrites(queue: WriteQueue, seasonId: string): Promise<void> {
  for (const { id } of selectJourneyWrites(queue.store.getState().writes, seasonId)) {
    await queue.discard(id);
  }
}

/** The server's weigh-ins with the pending writes applied. A failed write changes nothing. */
export function listWeighInEntries(
  weighIns: readonly WeighIn[],
  writes: readonly WeighInWrite[],
): WeighInEntry[] {
  let entries = weighIns.map<WeighInEntry>(({ date, kg, isScored }) => ({
    date,
    grams: toGrams(kg, 'kg'),
    state: isScored ? 'scored' : 'unscored',
  }));
  for (const { payload } of writes.filter((write) => !write.failure)) {
    const { date, kg } = payload;
    entries =
      kg === null
        ? entries.map((entry) => (entry.date === date ? { ...entry, state: 'deleting' } : entry))
        : replaceByDate(entries, date, { date, grams: toGrams(kg, 'kg'), state: 'pending' });
  }
  return entries;
}
