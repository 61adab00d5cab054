import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import type { BodyMassSample } from '@wayfellow/core/weight/history';
import type { BodyMassSource } from '@/services/bodyMassSource';
import { defineDeviceState } from './deviceState';

export const bodyMassSamplesState = defineDeviceState<BodyMassSample[]>('bodyMassSamples', []);

/** One sample a day for 60 days up to `now`: a slow loss with daily variation. */
export function buildScaleSamples(now: number): BodyMassSample[] {
  return Array.from({ length: 60 }, (_, daysAgo) => ({
    time: now - MINUTE_MS - daysAgo * DAY_MS,
    kg: 80.4 + daysAgo * 0.06 + Math.sin(daysAgo * 2.3) * 0.5,
  }));
}

export const devBodyMassSource: BodyMassSource = {
  store: 'appleHealth',
  requestAccess: async () => 'granted',
  readSamples: async ({ start, end }) =>
    bodyMassSamplesState.get().filter(({ time }) => time >= start && time < end),
};
