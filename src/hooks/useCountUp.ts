import { useEffect, useState } from 'react';
import { Easing } from 'react-native';

const DURATION_MS = 1000;

/** `value`, except in the second after `isActive` turns true, in which it rises from 0. */
export function useCountUp(value: number, isActive: boolean): number {
  const [fraction, setFraction] = useState(1);

  useEffect(() => {
    if (!isActive) return undefined;
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / DURATION_MS);
      setFraction(Easing.out(Easing.cubic)(progress));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive]);

  return isActive ? Math.round(value * fraction) : value;
}
