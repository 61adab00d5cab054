import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  weightRoutes,
  type Goal,
  type GoalInput,
  type Journey,
  type JourneySummary,
} from '@wayfellow/core/contracts/weight';
import type { Api } from '@/client/api';
import { getStandingsKey } from '@/features/seasons/queries';
import { useAccount } from '@/lib/appContext';

// These keys are outside the group's, because a journey outlives its group.
export const JOURNEY_LIST_KEY: QueryKey = ['journeys'];
export const JOURNEY_KEY_PREFIX: QueryKey = ['journey'];

function getJourneyKey(seasonId: string): QueryKey {
  return [...JOURNEY_KEY_PREFIX, seasonId];
}

export function getJourneyQueryOptions(api: Api, seasonId: string): UseQueryOptions<Journey> {
  return {
    queryKey: getJourneyKey(seasonId),
    queryFn: () => api.call(weightRoutes.getJourney, { params: { id: seasonId } }),
  };
}

/** The journeys in which the viewer has a goal. */
export function useJourneyList(): UseQueryResult<JourneySummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: JOURNEY_LIST_KEY,
    queryFn: async () => (await api.call(weightRoutes.listJourneys)).journeys,
  });
}

/** Applies a change that the server has confirmed, then refetches what it outdates. */
export function updateCachedJourney(
  queryClient: QueryClient,
  seasonId: string,
  getChanges: (journey: Journey) => Partial<Journey>,
): void {
  const queryKey = getJourneyKey(seasonId);
  const journey = queryClient.setQueryData<Journey>(
    queryKey,
    (cachedJourney) => cachedJourney && { ...cachedJourney, ...getChanges(cachedJourney) },
  );
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: JOURNEY_LIST_KEY });
  if (journey?.group) {
    void queryClient.invalidateQueries({ queryKey: getStandingsKey(journey.group.id, seasonId) });
  }
}

function useGoalMutation<Input>(
  seasonId: string,
  sendRequest: (api: Api, input: Input) => Promise<Goal>,
): UseMutationResult<Goal, Error, Input> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: (goal) => updateCachedJourney(queryClient, seasonId, () => ({ goal })),
  });
}

export function useSetGoal(seasonId: string): UseMutationResult<Goal, Error, GoalInput> {
  return useGoalMutation(seasonId, (api, body) =>
    api.call(weightRoutes.setGoal, { params: { id: seasonId }, body }),
  );
}

export function useSetRanking(seasonId: string): UseMutationResult<Goal, Error, boolean> {
  return useGoalMutation(seasonId, (api, isRanked) =>
    api.call(weightRoutes.setRanking, { params: { id: seasonId }, body: { isRanked } }),
  );
}
