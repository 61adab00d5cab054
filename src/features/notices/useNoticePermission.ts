import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGroups } from '@/features/groups/queries';
import { useNotifier } from './useNotifier';

const PROMPT_PATHS = ['/', '/challenges'];

/**
 * Follows the system's setting, and prompts once: when the member is back on Home with a group, so
 * that there is something to be told about and no task is interrupted.
 */
export function useNoticePermission(): void {
  const notifier = useNotifier();
  const hasGroup = Boolean(useGroups().data?.length);
  const canPrompt = PROMPT_PATHS.includes(usePathname()) && hasGroup;

  useEffect(() => {
    void notifier.refreshPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void notifier.refreshPermission();
    });
    return () => subscription.remove();
  }, [notifier]);

  useEffect(() => {
    if (!canPrompt) return;
    void notifier.preferences.read().then(async ({ hasRequestedPermission }) => {
      if (!hasRequestedPermission) await notifier.requestPermission();
    });
  }, [notifier, canPrompt]);
}
