import type { ReactElement } from 'react';

/** Shown instead of Home, outside AccountProvider, to a suspended member. */
export function SuspendedScreen(): ReactElement | null {
  return null;
}
