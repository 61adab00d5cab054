import type { ReactElement } from 'react';

/** The dev panel's list of shown and scheduled notices. */
export function NoticeTray(): ReactElement | null {
  return null;
}
