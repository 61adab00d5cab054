import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useGroups } from '@/hooks/queries';
import { useNotifier } from '@/hooks/useNotifier';

const PROMPT_PATHS = ['/', '/challenges'];

/**
 * Prompts once: when the member is back on Home with a group, so that there is something to be told
 * about and no task is interrupted.
 */
export function useNoticePrompt(): void {
  const notifier = useNotifier();
  const hasGroup = Boolean(useGroups().data?.length);
  const canPrompt = PROMPT_PATHS.includes(usePathname()) && hasGroup;

  useEffect(() => {
    if (!canPrompt) return;
    void notifier.preferences.read().then(async ({ hasRequestedPermission }) => {
      if (!hasRequestedPermission) await notifier.requestPermission();
    });
  }, [notifier, canPrompt]);
}
