import { useClientState } from '@/hooks/appContext';
import { useHealthPromptStore } from './healthPromptStore';
import { getOnboardingStage } from './onboardingStage';

export function useIsOnboarded(): boolean {
  const { user } = useClientState();
  const { isPending } = useHealthPromptStore();
  return user !== null && getOnboardingStage(user, isPending) === null;
}
