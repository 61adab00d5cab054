import type { ReactElement } from 'react';

/** The dev panel's controls for playing a walk into a live session. */
export function LiveWalkControls(): ReactElement | null {
  return null;
}
