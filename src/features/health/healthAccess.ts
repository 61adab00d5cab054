import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, useServices } from '@/hooks/appContext';
import type { HealthAccessState } from '@/services/healthSource';
import { showErrorToast } from '@/store/toastStore';

/** Null until the first sync has asked the health store. */
export function useHealthAccess(): HealthAccessState | null {
  return useStore(useAccount().healthSync.store, ({ access }) => access);
}

/** Shows the system's prompt while it can still appear, and its settings after that. */
export function useManageHealthAccess(): { manageAccess(): void; isPending: boolean } {
  const { health } = useServices();
  const { healthSync } = useAccount();
  const access = useHealthAccess();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (access !== 'notRequested') return health.openSettings();
      await health.requestAccess();
      void healthSync.sync();
    },
    onError: showErrorToast,
  });
  return { manageAccess: () => mutate(), isPending };
}
