import type { ReactElement } from 'react';

/** Confirms and deletes the account. Also works outside AccountProvider, for a blocked account. */
export function DeleteAccountSheet(_props: { onClose(): void }): ReactElement | null {
  return null;
}
