import { useStore } from 'zustand';
import type { NoticePreferences } from '@/client/notifications/noticePreferences';
import type { Notifier } from '@/client/notifications/notifier';
import { useAccount } from './appContext';

export function useNotifier(): Notifier {
  return useAccount().notifier;
}

export function useNoticePreferences(): NoticePreferences {
  return useStore(useNotifier().preferences.store);
}

/** Null until the system's setting has been read. */
export function useAreNoticesAllowed(): boolean | null {
  return useStore(useNotifier().permission);
}
