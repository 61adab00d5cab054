import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/appContext';
import { HEALTH_PLATFORM } from '@/hooks/useHealthSync';

/**
 * The App Store allows no way around a system prompt. No prompt follows if another account has
 * answered it on this phone, so the member then needs a way to decline.
 */
export function useCanSkipHealth(): boolean {
  const { health } = useServices();
  const [isPromptPending, setIsPromptPending] = useState(true);

  useEffect(() => {
    health.getAccess().then(
      (access) => setIsPromptPending(access === 'notRequested'),
      () => setIsPromptPending(false),
    );
  }, [health]);

  return HEALTH_PLATFORM !== 'ios' || !isPromptPending;
}
