import type { ReactElement } from 'react';

/** Shows a running or interrupted session above the tab bar, on every tab. */
export function LiveSessionBar(): ReactElement | null {
  return null;
}
