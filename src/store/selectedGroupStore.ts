import { create } from 'zustand';

/** The group that the Challenges and Season tabs show. */
export const useSelectedGroupStore = create<{ groupId: string | null }>(() => ({ groupId: null }));

export function selectGroup(groupId: string): void {
  useSelectedGroupStore.setState({ groupId });
}
