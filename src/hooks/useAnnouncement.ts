import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` through the screen reader; `role="alert"` alone is silent on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
