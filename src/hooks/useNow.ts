import { SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '@/lib/format';
import { useServices } from './appContext';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/**
 * `select` of the injected clock's time, read every `intervalMs` and on each return to the
 * foreground. The caller renders again only when the result changes. `select` must be stable.
 */
export function useClockValue<Value extends string | number>(
  select: (now: number) => Value,
  intervalMs: number = DEFAULT_INTERVAL_MS,
): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => select(clock.now()));

  useEffect(() => {
    const readClock = (): void => setValue(select(clock.now()));
    const timer = setInterval(readClock, intervalMs);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, select, intervalMs]);

  return value;
}

function selectInstant(now: number): number {
  return now;
}

export function useNow(intervalMs?: number): number {
  return useClockValue(selectInstant, intervalMs);
}

/** The phone's calendar date, which changes at midnight while a screen stays open. */
export function useLocalDate(): IsoDate {
  return useClockValue(toLocalDate);
}
