import type { QueryKey } from '@tanstack/query-core';
import type { IsoDate } from '@wayfellow/core/dates';
import type { QueryDefinition } from './queryContext';

/**
 * Options for data that is valid for one `date` only. The date is part of the key, so an earlier
 * day's cached response is never returned; fetching also evicts it.
 */
export function createDatedQueryOptions<Data>(
  baseKey: QueryKey,
  date: IsoDate,
  fetchData: () => Promise<Data>,
): QueryDefinition<Data> {
  return {
    queryKey: [...baseKey, date],
    queryFn({ client }) {
      client.removeQueries({
        queryKey: baseKey,
        type: 'inactive',
        predicate: ({ queryKey }) => queryKey.at(-1) !== date,
      });
      return fetchData();
    },
  };
}
