import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useAccount } from './appContext';
import { useIsScreenVisible } from './useIsScreenVisible';

export function playSuccessHaptic(): void {
  // A phone without a haptic engine rejects.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/**
 * Whether the caller should animate an achievement. It turns true, with a haptic, in the first
 * visible screen that passes this `id` and `version`, and never again on this phone. `id` is null
 * until the achievement is reached. With Reduce Motion it stays false.
 */
export function useCelebration(id: string | null, version = ''): boolean {
  const { celebrations } = useAccount();
  const isMotionReduced = useReducedMotion();
  const isNew = useStore(celebrations, (versions) => id !== null && versions[id] !== version);
  const isVisible = useIsScreenVisible(isNew);
  const key = `${id}.${version}`;
  const [startedKey, setStartedKey] = useState<string>();
  if (isNew && isVisible && startedKey !== key) setStartedKey(key);
  const isStarted = startedKey === key;

  useEffect(() => {
    if (!isStarted || id === null || celebrations.getState()[id] === version) return;
    celebrations.setState({ [id]: version });
    if (!isMotionReduced) playSuccessHaptic();
  }, [celebrations, id, isMotionReduced, isStarted, version]);

  return isStarted && !isMotionReduced;
}
