import type { HealthRecord, Interval } from '@wayfellow/core/evidence/sample';

/**
 * `possiblyDenied`: iOS hides a rejection, so a week without any step record is the only sign.
 * `unavailable` and `updateRequired`: the health store is missing or too old.
 */
export type HealthAccessState =
  'notRequested' | 'granted' | 'denied' | 'possiblyDenied' | 'unavailable' | 'updateRequired';

/** A member can allow steps and refuse any of these. Only Android reports that. */
export type OptionalPermission = 'distance' | 'background' | 'pushes';

export interface HealthReadOptions {
  /** Wheelchair pushes are returned as step records. */
  includesPushes: boolean;
}

export interface HealthRead {
  records: HealthRecord[];
  /** False if steps or pushes may be missing, so that an absent record proves no deletion. */
  isComplete: boolean;
  missingPermissions: OptionalPermission[];
}

export interface HealthSource {
  /** Never prompts. */
  getAccess(): Promise<HealthAccessState>;
  /** Shows the system's prompt for reading steps and distance. */
  requestAccess(options: HealthReadOptions): Promise<HealthAccessState>;
  /** The records that overlap `interval`. Rejects if steps fail; a failed distance is left out whole. */
  readRecords(interval: Interval, options: HealthReadOptions): Promise<HealthRead>;
  openSettings(): Promise<void>;
}
