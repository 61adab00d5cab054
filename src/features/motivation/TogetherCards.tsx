import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';

/** The Groups tab's cards for the trail, the recap and most improved. */
export function TogetherCards(_props: { group: Group }): ReactElement | null {
  return null;
}
