import type { ReactElement } from 'react';

/** Everything before Home. */
export function OnboardingScreen(): ReactElement | null {
  return null;
}
