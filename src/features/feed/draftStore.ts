import type { MessageKind } from '@wayfellow/core/contracts/feed';
import { create } from 'zustand';

/** What the member has typed and not sent, by group and kind of message. */
export const useDraftStore = create<Record<string, string>>(() => ({}));

export function getDraft(groupId: string, kind: MessageKind): string {
  return useDraftStore.getState()[`${groupId}.${kind}`] ?? '';
}

export function setDraft(groupId: string, kind: MessageKind, text: string): void {
  useDraftStore.setState({ [`${groupId}.${kind}`]: text });
}
