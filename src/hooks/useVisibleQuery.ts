import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { QueryDefinition } from '@/queries/queryContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** False around a part of a page that the member has not scrolled to. */
export const IsInViewContext = createContext(true);

/** Fetches only while the member can see the result. Tabs and covered screens stay mounted. */
export function useVisibleQuery<Data>(query: QueryDefinition<Data>): UseQueryResult<Data> {
  return useQuery({ ...query, subscribed: useIsScreenVisible(), enabled: use(IsInViewContext) });
}
