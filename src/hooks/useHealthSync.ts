import { t } from 'i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { HealthSync, HealthSyncState } from '@/client/health/healthSync';
import { formatList, formatOwnSteps } from '@/lib/format';
import type { HealthReadOptions } from '@/services/healthSource';
import { getSourceLabel } from '@/services/healthSourceName';
import { showToast } from '@/store/toastStore';
import { useAccount } from './appContext';

/** Selects the text for Apple Health or for Health Connect. */
export const HEALTH_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

export function useHealthState<Value>(select: (state: HealthSyncState) => Value): Value {
  return useStore(useAccount().healthSync.store, select);
}

export function useIncludesPushes(): boolean {
  return useStore(useAccount().healthSync.settings, (settings) => settings.includesPushes);
}

/** Syncs, and shows what the health store holds for today. */
export async function checkHealthStore(healthSync: HealthSync): Promise<void> {
  await healthSync.sync();
  const { activity, status } = healthSync.store.getState();
  if (!activity || status === 'failed') return;
  const sourceLabels = activity.sources
    .filter(({ todaySteps }) => todaySteps > 0)
    .map(({ name }) => getSourceLabel(name));
  showToast(
    t(activity.todaySteps > 0 ? 'sources.found' : 'sources.foundNone', {
      ns: 'health',
      steps: formatOwnSteps(activity.todaySteps),
      sources: formatList([...new Set(sourceLabels)]),
    }),
  );
}

/** Resolves once the member has answered the system's prompt. */
export async function connectHealthStore(
  healthSync: HealthSync,
  options?: HealthReadOptions,
): Promise<void> {
  await healthSync.requestAccess(options);
  void checkHealthStore(healthSync);
}
