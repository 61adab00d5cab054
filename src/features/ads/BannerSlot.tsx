import type { ReactElement } from 'react';

/** Pinned above the tab bar on Groups and Challenges. It takes no props, so no health context can reach it. */
export function BannerSlot(): ReactElement | null {
  return null;
}
