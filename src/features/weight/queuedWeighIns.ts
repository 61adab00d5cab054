import type { IsoDate } from '@wayfellow/core/dates';
import { toGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import type { WeighInChange } from '@/client/queue/weightWrites';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import type { WriteQueue } from '@/client/queue/writeQueue';
import { replaceByDate } from '@/lib/replaceByDate';

export type WeighInWrite = QueuedWrite<'weighIn'>;

export interface WeighInEntry extends DatedWeight {
  state: 'saved' | 'unscored' | 'pending' | 'deleting';
  /** Different values that journeys hold for this date. */
  otherGrams?: number[];
}

/** An entry of a journey or of the history. */
interface ServerEntry {
  date: IsoDate;
  kg: number;
  isScored?: boolean;
  otherKg?: number[];
}

export function selectWeighInWrites(writes: readonly QueuedWrite[]): WeighInWrite[] {
  return writes.filter((write) => write.kind === 'weighIn');
}

/** Replaces the day's queued writes, so that retrying an older one cannot overwrite this one. */
export async function enqueueWeighInChange(
  queue: WriteQueue,
  change: WeighInChange,
): Promise<void> {
  const earlierWrites = selectWeighInWrites(queue.store.getState().writes);
  await queue.enqueue('weighIn', change);
  for (const { id, payload } of earlierWrites) {
    if (payload.date === change.date) await queue.discard(id);
  }
}

export async function discardWeighInWrites(
  queue: WriteQueue,
  shouldDiscard: (change: WeighInChange) => boolean = () => true,
): Promise<void> {
  for (const { id, payload } of selectWeighInWrites(queue.store.getState().writes)) {
    if (shouldDiscard(payload)) await queue.discard(id);
  }
}

/** The server's weigh-ins with the pending writes applied. A failed write changes nothing. */
export function listWeighInEntries(
  weighIns: readonly ServerEntry[],
  writes: readonly WeighInWrite[],
): WeighInEntry[] {
  let entries = weighIns.map<WeighInEntry>(({ date, kg, isScored, otherKg }) => ({
    date,
    grams: toGrams(kg, 'kg'),
    state: isScored === false ? 'unscored' : 'saved',
    otherGrams: otherKg?.map((value) => toGrams(value, 'kg')),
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

export function omitDeletedEntries(entries: readonly WeighInEntry[]): WeighInEntry[] {
  return entries.filter(({ state }) => state !== 'deleting');
}
