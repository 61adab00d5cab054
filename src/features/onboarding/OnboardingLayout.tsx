import { Stack } from 'expo-router';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { SuspendedScreen } from '@/features/profile/SuspendedScreen';
import { AccountContext, useClientState, useServices } from '@/lib/appContext';
import { usePalette } from '@/theme';
import { AgeGateStep } from './AgeGateStep';
import { DisclaimerStep } from './DisclaimerStep';
import { HealthPermissionStep } from './HealthPermissionStep';
import { setHealthPromptPending, useHealthPromptStore } from './healthPromptStore';
import { NameStep } from './NameStep';
import { getOnboardingStage, type OnboardingStage } from './onboardingStage';
import { UnderAgeScreen } from './UnderAgeScreen';

const STAGE_SCREENS: Record<OnboardingStage, ComponentType> = {
  suspended: SuspendedScreen,
  underAge: UnderAgeScreen,
  ageGate: AgeGateStep,
  disclaimer: DisclaimerStep,
  name: NameStep,
  health: HealthPermissionStep,
};

/**
 * Everything before Home. The sign-in screens are routes, so that Back works; after sign-in the
 * screen follows from the user record, so no link can skip a gate.
 */
export function OnboardingLayout(): ReactElement | null {
  const palette = usePalette();
  const { health } = useServices();
  const { user, account } = useClientState();
  const { isPending } = useHealthPromptStore();

  useEffect(() => {
    health.getAccess().then(
      (access) => setHealthPromptPending(access === 'notRequested'),
      // Home reports a health store that cannot be reached.
      () => setHealthPromptPending(false),
    );
  }, [health]);

  if (!account) {
    const contentStyle = { backgroundColor: palette.page };
    return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
  }
  const stage = getOnboardingStage(user, isPending);
  if (!stage) return null;
  const StageScreen = STAGE_SCREENS[stage];
  return (
    <AccountContext value={account}>
      <StageScreen />
    </AccountContext>
  );
}
