import type { QueryKey } from '@tanstack/query-core';
import { dataRightsRoutes, type ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { QueryContext, QueryDefinition } from './queryContext';

const LATEST_EXPORT_KEY: QueryKey = ['latestExport'];

export function createLatestExportQuery({
  api,
}: QueryContext): QueryDefinition<ExportSummary | null> {
  return {
    queryKey: LATEST_EXPORT_KEY,
    queryFn: async () => (await api.call(dataRightsRoutes.listExports)).exports[0] ?? null,
    staleTime: 0,
    refetchInterval: (query) => query.state.data?.status === 'pending' && SECOND_MS,
  };
}

export async function requestExport({ api, queryClient }: QueryContext, id: string): Promise<void> {
  queryClient.setQueryData(
    LATEST_EXPORT_KEY,
    await api.call(dataRightsRoutes.requestExport, { query: { id } }),
  );
}

/** Rejects if the export is gone. The request also refreshes an expired token. */
export async function assertExportExists(
  { api, queryClient }: QueryContext,
  id: string,
): Promise<void> {
  try {
    await api.call(dataRightsRoutes.getExport, { params: { id } });
  } catch (error) {
    // The export may have expired.
    void queryClient.invalidateQueries({ queryKey: LATEST_EXPORT_KEY });
    throw error;
  }
}
