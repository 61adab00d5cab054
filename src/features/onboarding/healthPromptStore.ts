import { create } from 'zustand';

/** Whether the current sign-in still has to pass the Health Permission step on this phone. */
export const useHealthPromptStore = create<{ isPending: boolean }>(() => ({ isPending: false }));

export function setHealthPromptPending(isPending: boolean): void {
  useHealthPromptStore.setState({ isPending });
}
