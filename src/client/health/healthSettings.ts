import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '@/lib/persistedStore';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import type { HealthReadOptions } from '@/services/healthSource';
import { SETTINGS_KEYS } from '../accountStorage';

export interface HealthSettings extends HealthReadOptions {
  /** The account's answer on this phone. The system's permission may be another account's. */
  consent: 'pending' | 'declined' | 'granted';
  installationId: string;
}

/** `initialConsent` applies if the account has no settings on this phone. */
export async function openHealthSettings(
  storage: KeyValueStorage,
  createId: () => string,
  initialConsent: HealthSettings['consent'],
): Promise<StoreApi<HealthSettings>> {
  const storedSettings = createStoredValue<HealthSettings>(storage, SETTINGS_KEYS.health);
  let settings = await storedSettings.read();
  if (!settings) {
    settings = { consent: initialConsent, includesPushes: false, installationId: createId() };
    await storedSettings.write(settings);
  }
  return createPersistedStore(storedSettings, settings);
}
