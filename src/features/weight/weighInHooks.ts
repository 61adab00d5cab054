import { useQuery } from '@tanstack/react-query';
import { toGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/appContext';
import { useJourneyList, useWeightHistory } from '@/hooks/queries';
import { createJourneyQuery } from '@/queries/journeys';
import {
  listWeighInEntries,
  selectWeighInWrites,
  type WeighInEntry,
  type WeighInWrite,
} from './queuedWeighIns';

export function useWeighInWrites(): WeighInWrite[] {
  const { writes } = useStore(useAccount().queue.store);
  return useMemo(() => selectWeighInWrites(writes), [writes]);
}

/** The whole history with the queued writes applied, oldest first. */
export function useHistoryEntries(): WeighInEntry[] {
  const history = useWeightHistory().data?.weighIns;
  const writes = useWeighInWrites();
  return useMemo(() => listWeighInEntries(history ?? [], writes), [history, writes]);
}

/** The start weight of the member's latest journey. */
export function useStartWeight(): DatedWeight | undefined {
  const seasonId = useJourneyList().data?.[0]?.seasonId;
  const goal = useQuery({
    ...createJourneyQuery(useAccount(), seasonId ?? ''),
    enabled: seasonId !== undefined,
  }).data?.goal;
  return goal ? { date: goal.joinedDate, grams: toGrams(goal.startKg, 'kg') } : undefined;
}
