import { createStore, useStore } from 'zustand';
import type { HealthSettings } from '@/client/health/healthSettings';
import { useClientState } from '@/hooks/appContext';
import { getOnboardingStage, type OnboardingStage } from './onboardingStage';

const SIGNED_OUT_SETTINGS = createStore<Partial<HealthSettings>>(() => ({}));

/** Undefined while signed out, and null once every stage is complete. */
export function useOnboardingStage(): OnboardingStage | null | undefined {
  const { user, account } = useClientState();
  const { consent } = useStore(account?.healthSync.settings ?? SIGNED_OUT_SETTINGS);
  return user ? getOnboardingStage(user, consent === 'pending') : undefined;
}

export function useIsOnboarded(): boolean {
  return useOnboardingStage() === null;
}
