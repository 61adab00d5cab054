import type { ReactElement } from 'react';

/** Confirms and makes a block. */
export function BlockSheet(_props: {
  userId: string;
  displayName: string;
  onClose(): void;
}): ReactElement | null {
  return null;
}
