import type { User } from '@wayfellow/core/contracts/accounts';

export type OnboardingStage =
  'suspended' | 'underAge' | 'ageGate' | 'disclaimer' | 'name' | 'health';

/** The next onboarding stage of a signed-in user, or null once all are complete. */
export function getOnboardingStage(
  user: User,
  isHealthPromptPending: boolean,
): OnboardingStage | null {
  if (user.status === 'suspended') return 'suspended';
  if (user.status === 'blocked') return 'underAge';
  if (user.birthDate === null) return 'ageGate';
  if (user.disclaimerAcceptedAt === null) return 'disclaimer';
  if (!user.hasChosenName) return 'name';
  return isHealthPromptPending ? 'health' : null;
}
