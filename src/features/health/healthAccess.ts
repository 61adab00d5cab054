import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAccount, useServices } from '@/hooks/appContext';
import { connectHealthStore, useHealthState } from '@/hooks/useHealthSync';
import type { HealthAccessState } from '@/services/healthSource';
import { showErrorToast } from '@/store/toastStore';

/** Null until the first sync has asked the health store. */
export function useHealthAccess(): HealthAccessState | null {
  return useHealthState(({ access }) => access);
}

/** Shows the system's prompt while it can still appear, and its settings after that. */
export function useManageHealthAccess(): { manageAccess(): void; isPending: boolean } {
  const { health } = useServices();
  const { healthSync } = useAccount();
  const access = useHealthAccess();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      access === 'notRequested' ? connectHealthStore(healthSync) : health.openSettings(),
    onError: showErrorToast,
  });
  return { manageAccess: () => mutate(), isPending };
}

export function openStepSources(): void {
  router.navigate('/step-sources');
}
