import type { ReactElement } from 'react';

/** The mute switch in a group's settings, inside a MenuGroup. */
export function MuteGroupRow(_props: { groupId: string }): ReactElement | null {
  return null;
}
