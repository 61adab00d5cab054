import type { ReactElement } from 'react';

/** An empty state with "Create a group" and "Join with code". */
export function NoGroupState(_props: { title: string; message: string }): ReactElement | null {
  return null;
}
