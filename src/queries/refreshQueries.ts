import { partialMatchKey, type Query, type QueryClient, type QueryKey } from '@tanstack/query-core';

/**
 * A request in flight may predate the event, so another follows it. Cancelling it instead would
 * let a stream of events starve a slow connection.
 */
export async function refreshMatchingQueries(
  queryClient: QueryClient,
  isMatch: (query: Query) => boolean,
): Promise<void> {
  const options = { cancelRefetch: false };
  const inFlightFilters = { predicate: isMatch, fetchStatus: 'fetching' } as const;
  const inFlightQueries = queryClient.getQueryCache().findAll(inFlightFilters);
  await queryClient.refetchQueries(inFlightFilters, options);

  // Repeating a first load that has just failed would replace its retry prompt with a spinner.
  const predicate = (query: Query): boolean =>
    isMatch(query) && (query.state.data !== undefined || !inFlightQueries.includes(query));
  await queryClient.invalidateQueries({ predicate }, options);
}

export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  return refreshMatchingQueries(queryClient, (query) => partialMatchKey(query.queryKey, queryKey));
}
