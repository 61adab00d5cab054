import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  dataRightsRoutes,
  type DataExport,
  type ExportSummary,
} from '@wayfellow/core/contracts/dataRights';
import { SECOND_MS } from '@wayfellow/core/dates';
import { useAccount, useServices } from '@/lib/appContext';

export type ExportFileKind = keyof typeof EXPORT_FILES;

const EXPORT_FILES = {
  everything: { fileName: 'wayfellow-export.json', mimeType: 'application/json' },
  dailyActivity: { fileName: 'wayfellow-daily-activity.csv', mimeType: 'text/csv' },
  weighIns: { fileName: 'wayfellow-weigh-ins.csv', mimeType: 'text/csv' },
};

// The suspended screen uses the query cache that all accounts share, hence `userId`.
function getLatestExportKey(userId: string): QueryKey {
  return ['latestExport', userId];
}

function getFileContent({ id, data, csv }: DataExport, kind: ExportFileKind): string {
  if (!data || !csv) throw new Error(`Export ${id} is still pending`);
  return kind === 'everything' ? JSON.stringify(data, null, 2) : csv[kind];
}

export function useLatestExport(): UseQueryResult<ExportSummary | null> {
  const { api, userId } = useAccount();
  return useQuery({
    queryKey: getLatestExportKey(userId),
    queryFn: async () => (await api.call(dataRightsRoutes.listExports)).exports[0] ?? null,
    staleTime: 0,
    refetchInterval: (query) => query.state.data?.status === 'pending' && SECOND_MS,
  });
}

export function useRequestExport(): UseMutationResult<ExportSummary, Error, void> {
  const { api, userId } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.call(dataRightsRoutes.requestExport),
    onSuccess: (summary) => queryClient.setQueryData(getLatestExportKey(userId), summary),
  });
}

/** The export's data goes from the reply straight to the share sheet, and into no cache. */
export function useShareExport(exportId: string): UseMutationResult<void, Error, ExportFileKind> {
  const { api, userId } = useAccount();
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(kind) {
      const dataExport = await api.call(dataRightsRoutes.getExport, { params: { id: exportId } });
      await sharing.shareFile({
        ...EXPORT_FILES[kind],
        content: getFileContent(dataExport, kind),
        encoding: 'utf8',
      });
    },
    // The export may have expired.
    onError: () => void queryClient.invalidateQueries({ queryKey: getLatestExportKey(userId) }),
  });
}
