import { useStore } from 'zustand';
import { useAccount } from './appContext';

/** Whether the member has closed the hint `id` on this phone. A new `version` shows it again. */
export function useDismissal(id: string, version = ''): { isDismissed: boolean; dismiss(): void } {
  const { dismissals } = useAccount();
  return {
    isDismissed: useStore(dismissals, (versions) => versions[id] === version),
    dismiss: () => dismissals.setState({ [id]: version }),
  };
}
