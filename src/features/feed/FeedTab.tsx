import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';

/** A group's Feed tab. It fills the space under the group's header and scrolls itself. */
export function FeedTab(_props: { group: Group }): ReactElement | null {
  return null;
}
