import type { ReactElement } from 'react';

/** Profile's row for health access, inside a MenuGroup. */
export function HealthAccessRow(): ReactElement | null {
  return null;
}
