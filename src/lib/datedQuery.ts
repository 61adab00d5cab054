import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { IsoDate } from '@wayfellow/core/dates';
import { toLocalDate } from './format';
import { useNow } from './useNow';

/** The phone's calendar date, which changes at midnight while a screen stays open. */
export function useLocalDate(): IsoDate {
  return toLocalDate(useNow());
}

/**
 * Options for data that is valid for one `date` only. The date is part of the key, so an earlier
 * day's cached reply is never returned; fetching also evicts it.
 */
export function createDatedQueryOptions<Data>(
  baseKey: QueryKey,
  date: IsoDate,
  fetchData: () => Promise<Data>,
): UseQueryOptions<Data> {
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
