import type { ReactElement } from 'react';

/** The unread count on a group's card. */
export function UnreadBadge(_props: { groupId: string }): ReactElement | null {
  return null;
}
