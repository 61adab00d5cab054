import { useEffect } from 'react';
import { useServices } from '@/hooks/appContext';

/** Covers the app in the app switcher while the calling component is mounted. */
export function useAppSwitcherCover(): void {
  const { appSwitcherCover } = useServices();
  useEffect(() => appSwitcherCover.acquire(), [appSwitcherCover]);
}
