import { MINUTE_MS } from '@wayfellow/core/dates';
import type { HealthRecord, Interval } from '@wayfellow/core/evidence/sample';
import { formatSourceName } from '@/services/healthSourceName';
import { devRoutes } from '../devRoutes';
import { devApi } from '../phone/devApi';
import { advanceDevClock, devClock } from '../phone/devClock';
import { healthRecordsState } from '../phone/devHealthSource';
import { defineDeviceState } from '../phone/deviceState';
import { createWalkRecords } from '../walkRecords';
import { bringAppToForeground } from './phoneControl';

export interface WalkPreset {
  label: string;
  description: string;
  minutes: number;
  createRecords(interval: Interval): HealthRecord[];
}

const serialNumberState = defineDeviceState('serialNumber', '');

/** Unique to this tab, because a source's newer record replaces what another tab has sent. */
function getSourceName(deviceName: 'Phone' | 'Watch'): string {
  if (!serialNumberState.get()) serialNumberState.set(crypto.randomUUID());
  return formatSourceName({ appName: 'Health', deviceName, identity: [serialNumberState.get()] });
}

export const WALK_PRESETS: WalkPreset[] = [
  {
    label: 'Plausible walk',
    description: '6,200 steps',
    minutes: 60,
    createRecords: (interval) => createWalkRecords(getSourceName('Phone'), interval, 6200),
  },
  {
    label: 'Impossible walk',
    description: '3,000 steps',
    minutes: 5,
    createRecords: (interval) => [
      { ...interval, kind: 'steps', source: getSourceName('Phone'), value: 3000, manual: false },
    ],
  },
  {
    label: 'Typed by hand',
    description: '5,000 typed steps',
    minutes: 45,
    createRecords: (interval) => [
      { ...interval, kind: 'steps', source: getSourceName('Phone'), value: 5000, manual: true },
    ],
  },
  {
    label: 'Phone plus watch',
    description: '4,000 steps on the phone and 4,150 on the watch',
    minutes: 40,
    createRecords: (interval) => [
      ...createWalkRecords(getSourceName('Phone'), interval, 4000),
      ...createWalkRecords(getSourceName('Watch'), interval, 4150),
    ],
  },
];

/** Writes a walk to the health store, moves the clock to its end if needed, and starts a sync. */
export async function addWalk(userId: string, preset: WalkPreset): Promise<Interval> {
  const durationMs = preset.minutes * MINUTE_MS;
  const busyIntervals = healthRecordsState.get();
  const interval = await devApi.call(devRoutes.placeWalk, {
    body: { userId, durationMs, busyIntervals },
  });
  const timeUntilEndMs = interval.end - devClock.now();
  if (timeUntilEndMs > 0) await advanceDevClock(timeUntilEndMs);
  healthRecordsState.set([...healthRecordsState.get(), ...preset.createRecords(interval)]);
  bringAppToForeground();
  return interval;
}
