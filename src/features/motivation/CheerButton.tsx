import type { ReactElement } from 'react';

/** The 44-point cheer button at the end of a friend's row. */
export function CheerButton(_props: {
  groupId: string;
  userId: string;
  displayName: string;
}): ReactElement | null {
  return null;
}
