import type { ReactNode } from 'react';

export function LiveSessionProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
