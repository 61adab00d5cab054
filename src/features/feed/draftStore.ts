import { create } from 'zustand';
import type { Photo } from '@/services/photos';

export interface Draft {
  chatText: string;
  postText: string;
  postPhoto: Photo | null;
}

const EMPTY_DRAFT: Draft = { chatText: '', postText: '', postPhoto: null };

/** What the member has typed and not sent, by group id. */
export const useDraftStore = create<Record<string, Draft>>(() => ({}));

export function useDraft(groupId: string): Draft {
  return useDraftStore((drafts) => drafts[groupId] ?? EMPTY_DRAFT);
}

export function getDraft(groupId: string): Draft {
  return useDraftStore.getState()[groupId] ?? EMPTY_DRAFT;
}

export function updateDraft(groupId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({ [groupId]: { ...getDraft(groupId), ...changes } });
}
