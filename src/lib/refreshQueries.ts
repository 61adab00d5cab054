import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * A request in flight may predate the event, so another follows it. Cancelling it instead would
 * let a stream of events starve a slow connection.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}
