import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/appContext';
import { useWeightHistory } from '@/hooks/queries';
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
  const history = useWeightHistory().data;
  const writes = useWeighInWrites();
  return useMemo(() => listWeighInEntries(history ?? [], writes), [history, writes]);
}
