import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children in an interruptible render, after the rest of the screen has been committed. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
