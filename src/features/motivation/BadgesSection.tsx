import type { ReactElement } from 'react';

/** Profile's Section of badges. */
export function BadgesSection(): ReactElement | null {
  return null;
}
