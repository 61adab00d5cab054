import { MINUTE_MS } from '@wayfellow/core/dates';
import { shiftInterval, type HealthRecord, type Interval } from '@wayfellow/core/evidence/sample';
import { getLocalDay } from '@/lib/format';
import { formatSourceName } from '@/services/healthSourceName';
import { devRoutes } from '../devRoutes';
import { devApi } from '../phone/devApi';
import { advanceDevClock, devClock } from '../phone/devClock';
import { healthRecordsState, pushRecordsState } from '../phone/devHealthSource';
import { defineDeviceState } from '../phone/deviceState';
import { createWalkRecords } from '../walkRecords';
import { bringAppToForeground } from './phoneControl';

export interface WalkPreset {
  label: string;
  description: string;
  minutes: number;
  isPushes?: boolean;
  createRecords(interval: Interval): HealthRecord[];
}

type DeviceName = 'Phone' | 'Watch' | 'Band';

interface AddedWalk extends Interval {
  isPushes?: boolean;
  recordCount: number;
}

/** Oldest first. */
export const addedWalksState = defineDeviceState<AddedWalk[]>('addedWalks', []);
const serialNumberState = defineDeviceState('serialNumber', '');

/** Unique to this tab, because a source's newer record replaces what another tab has sent. */
function getSourceName(deviceName: DeviceName): string {
  if (!serialNumberState.get()) serialNumberState.set(crypto.randomUUID());
  return formatSourceName({ appName: 'Health', deviceName, identity: [serialNumberState.get()] });
}

function createStepRecord(
  deviceName: DeviceName,
  { start, end }: Interval,
  value: number,
): HealthRecord {
  return { kind: 'steps', source: getSourceName(deviceName), start, end, value, manual: false };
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
    minutes: 10,
    // Five one-minute records that start three minutes off the five-minute grid.
    createRecords: ({ start }) =>
      [3, 4, 5, 6, 7].map((minute) =>
        createStepRecord(
          'Phone',
          shiftInterval({ start, end: start + MINUTE_MS }, minute * MINUTE_MS),
          600,
        ),
      ),
  },
  {
    label: 'Typed by hand',
    description: '5,000 typed steps',
    minutes: 45,
    createRecords: (interval) => [{ ...createStepRecord('Phone', interval, 5000), manual: true }],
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
  {
    label: 'Steps only',
    description: '8,000 steps without a distance',
    minutes: 75,
    createRecords: (interval) => [createStepRecord('Phone', interval, 8000)],
  },
  {
    label: 'Whole-day total',
    description: "a band's total of 9,000 steps since midnight",
    minutes: 125,
    createRecords: ({ start, end }) => [
      createStepRecord('Band', { start: getLocalDay(start).start, end }, 9000),
    ],
  },
  {
    label: 'Wheelchair pushes',
    description: '2,400 pushes, which count once Profile asks for them',
    minutes: 50,
    isPushes: true,
    createRecords: (interval) => [createStepRecord('Watch', interval, 2400)],
  },
];

/** Writes a walk to the health store, moves the clock to its end if needed, and starts a sync. */
export async function addWalk(userId: string, preset: WalkPreset): Promise<Interval> {
  const durationMs = preset.minutes * MINUTE_MS;
  const busyIntervals = [...healthRecordsState.get(), ...pushRecordsState.get()];
  const interval = await devApi.call(devRoutes.placeWalk, {
    body: { userId, durationMs, busyIntervals },
  });
  const timeUntilEndMs = interval.end - devClock.now();
  if (timeUntilEndMs > 0) await advanceDevClock(timeUntilEndMs);
  const recordsState = preset.isPushes ? pushRecordsState : healthRecordsState;
  const records = preset.createRecords(interval);
  recordsState.set([...recordsState.get(), ...records]);
  addedWalksState.set([
    ...addedWalksState.get(),
    { ...interval, isPushes: preset.isPushes, recordCount: records.length },
  ]);
  bringAppToForeground();
  return interval;
}
