import { SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '@/lib/format';
import { useServices } from './appContext';

/** The injected clock's time, read every `intervalMs` and on each return to the foreground. */
export function useNow(intervalMs: number = 15 * SECOND_MS): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const readClock = (): void => setNow(clock.now());
    const timer = setInterval(readClock, intervalMs);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}

/** The phone's calendar date, which changes at midnight while a screen stays open. */
export function useLocalDate(): IsoDate {
  return toLocalDate(useNow());
}
