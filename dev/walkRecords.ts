import type { HealthRecord, Interval } from '@wayfellow/core/evidence/sample';

const STRIDE_M = 0.74;

/** The step and distance records that one device writes for a walk. */
export function createWalkRecords(
  source: string,
  { start, end }: Interval,
  steps: number,
): HealthRecord[] {
  const record = { source, start, end, manual: false };
  return [
    { ...record, kind: 'steps', value: steps },
    { ...record, kind: 'distance', value: Math.round(steps * STRIDE_M) },
  ];
}
