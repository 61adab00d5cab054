import type { HealthRecord, Interval } from '@wayfellow/core/evidence/sample';

/**
 * `possiblyDenied`: iOS hides a rejection, so a week without any step record is the only sign.
 * `unavailable` and `updateRequired`: the health store is missing or too old.
 */
export type HealthAccessState =
  'notRequested' | 'granted' | 'denied' | 'possiblyDenied' | 'unavailable' | 'updateRequired';

export interface HealthSource {
  /** Never prompts. */
  getAccess(): Promise<HealthAccessState>;
  /** Shows the system's prompt for reading steps and distance. */
  requestAccess(): Promise<HealthAccessState>;
  /** Every step and distance record that overlaps the interval. Rejects rather than return part. */
  readRecords(interval: Interval): Promise<HealthRecord[]>;
  openSettings(): Promise<void>;
}
