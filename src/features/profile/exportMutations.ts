import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DataExport } from '@wayfellow/core/contracts/dataRights';
import { useAccount, useServices } from '@/hooks/appContext';
import { fetchExport, requestExport } from '@/queries/exports';

const EXPORT_FILES = {
  everything: { fileName: 'wayfellow-export.json', mimeType: 'application/json' },
  dailyActivity: { fileName: 'wayfellow-daily-activity.csv', mimeType: 'text/csv' },
  weighIns: { fileName: 'wayfellow-weigh-ins.csv', mimeType: 'text/csv' },
};

export type ExportFileKind = keyof typeof EXPORT_FILES;

function getFileContent({ id, data, csv }: DataExport, kind: ExportFileKind): string {
  if (!data || !csv) throw new Error(`Export ${id} is still pending`);
  return kind === 'everything' ? JSON.stringify(data, null, 2) : csv[kind];
}

export function useRequestExport(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => requestExport(account) });
}

export function useShareExport(exportId: string): UseMutationResult<void, Error, ExportFileKind> {
  const account = useAccount();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn(kind) {
      const content = getFileContent(await fetchExport(account, exportId), kind);
      await sharing.shareFile({ ...EXPORT_FILES[kind], content, encoding: 'utf8' });
    },
  });
}
