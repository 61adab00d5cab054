import { create } from 'zustand';

/** By group id: the `createdAt` of the newest message seen on this phone. The server may trail it. */
export const useReadMarkerStore = create<Record<string, string>>(() => ({}));

export function markAsRead(groupId: string, createdAt: string): void {
  const readUpTo = useReadMarkerStore.getState()[groupId] ?? '';
  if (createdAt > readUpTo) useReadMarkerStore.setState({ [groupId]: createdAt });
}
