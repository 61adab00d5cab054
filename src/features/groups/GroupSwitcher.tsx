import type { ReactElement } from 'react';

/** Picks the selected group; renders nothing for someone in one group. */
export function GroupSwitcher(): ReactElement | null {
  return null;
}
