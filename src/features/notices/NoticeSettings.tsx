import type { ReactElement } from 'react';

/** Profile's Section of notification switches. */
export function NoticeSettings(): ReactElement | null {
  return null;
}
