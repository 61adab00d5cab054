import { useStore } from 'zustand';
import { useAccount, useServices } from '@/lib/appContext';
import type { NoticePreferences } from './noticePreferences';
import { getNotifier, type Notifier } from './notifier';

export function useNotifier(): Notifier {
  return getNotifier(useServices(), useAccount());
}

export function useNoticePreferences(): NoticePreferences {
  return useStore(useNotifier().preferences.store);
}

/** Null until the system's setting has been read. */
export function useAreNoticesAllowed(): boolean | null {
  return useStore(useNotifier().permission);
}
