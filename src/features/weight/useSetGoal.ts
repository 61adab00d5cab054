import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { GoalInput } from '@wayfellow/core/contracts/weight';
import { useAccount } from '@/hooks/appContext';
import { setGoal } from '@/queries/journeys';

export function useSetGoal(seasonId: string): UseMutationResult<void, Error, GoalInput> {
  const account = useAccount();
  return useMutation({ mutationFn: (goal) => setGoal(account, seasonId, goal) });
}
