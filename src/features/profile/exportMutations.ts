import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ARCHIVE_FILE, getArchiveUrl } from '@wayfellow/core/contracts/dataRights';
import { useState } from 'react';
import { useAccount, useServices } from '@/hooks/appContext';
import { assertExportExists, requestExport } from '@/queries/exports';

export function useRequestExport(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const { createId } = useServices();
  // One id for every attempt, so that a retry after a lost response starts no second export.
  const [exportId, setExportId] = useState(createId);
  return useMutation({
    mutationFn: () => requestExport(account, exportId),
    onSuccess: () => setExportId(createId()),
  });
}

export function useShareExport(exportId: string): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const { sharing, apiUrl } = useServices();
  return useMutation({
    async mutationFn() {
      await assertExportExists(account, exportId);
      const { token } = account.session.tokens.getState();
      await sharing.shareDownload({
        ...ARCHIVE_FILE,
        url: apiUrl + getArchiveUrl(exportId),
        headers: { Authorization: `Bearer ${token}` },
      });
    },
  });
}
