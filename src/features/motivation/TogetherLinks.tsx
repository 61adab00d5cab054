import type { ReactElement } from 'react';

/** A group's compact card that opens the recap, most improved and the trail. */
export function TogetherLinks(_props: { groupId: string }): ReactElement | null {
  return null;
}
