import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';

/** The Groups tab's hero card: today's ring, points and streak. */
export function TodayHero(_props: { group: Group }): ReactElement | null {
  return null;
}
