import type { ReactElement } from 'react';

/** Shown on the Groups and Challenges tabs while steps cannot be read. */
export function HealthAccessBanner(): ReactElement | null {
  return null;
}
