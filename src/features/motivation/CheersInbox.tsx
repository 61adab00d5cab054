import type { ReactElement } from 'react';

/** Cheers that wait on the Groups tab. */
export function CheersInbox(): ReactElement | null {
  return null;
}
