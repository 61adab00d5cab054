import { useId, useLayoutEffect } from 'react';
import type { SheetProps } from './sheet/SheetModal';
import { useSetSheet } from './sheet/SheetProvider';
/**
 * A bottom sheet, open while it is mounted. It renders inside `SheetProvider`, so its children see
 * no context from between the two. Show its errors inside it.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  const setSheet = useSetSheet();
  useLayoutEffect(() => setSheet(id, props), [setSheet, id, props]);
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id]);
  return null;
}
