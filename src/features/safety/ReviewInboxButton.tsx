import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';

/** An icon button with a count in the group's header, for the owner while reports are open. */
export function ReviewInboxButton(_props: { group: Group }): ReactElement | null {
  return null;
}
