import { Stack } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { AgeGateStep } from '@/features/onboarding/AgeGateStep';
import { DisclaimerStep } from '@/features/onboarding/DisclaimerStep';
import { HealthPermissionStep } from '@/features/onboarding/HealthPermissionStep';
import { NameStep } from '@/features/onboarding/NameStep';
import type { OnboardingStage } from '@/features/onboarding/onboardingStage';
import { useOnboardingStage } from '@/features/onboarding/useIsOnboarded';
import { usePalette } from '@/theme';
import { SuspendedScreen } from '../SuspendedScreen';
import { UnderAgeScreen } from '../UnderAgeScreen';
import { AccountProvider } from './AccountProvider';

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
  const stage = useOnboardingStage();

  if (stage === undefined) {
    const contentStyle = { backgroundColor: palette.page };
    return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
  }
  if (!stage) return null;
  const StageScreen = STAGE_SCREENS[stage];
  return (
    <AccountProvider>
      <StageScreen />
    </AccountProvider>
  );
}
