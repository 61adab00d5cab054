import { SECOND_MS } from '@wayfellow/core/dates';
import { useEffect, useState } from 'react';
import { clockOffsetState } from '../phone/deviceState';
import { useDeviceState } from './useDeviceState';

/** The dev clock's time, read every second and whenever the clock is moved. */
export function useDevTime(): number {
  const [systemTime, setSystemTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setSystemTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return systemTime + useDeviceState(clockOffsetState);
}
