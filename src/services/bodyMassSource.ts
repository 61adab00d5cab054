import type { Interval } from '@wayfellow/core/evidence/sample';
import type { BodyMassSample } from '@wayfellow/core/weight/history';

/** Reads weight from the phone's health store, with a permission apart from that for steps. */
export interface BodyMassSource {
  store: 'appleHealth' | 'healthConnect';
  /** iOS hides a refusal: it resolves with `granted`, and reads then return no samples. */
  requestAccess(): Promise<'granted' | 'denied' | 'unavailable'>;
  readSamples(interval: Interval): Promise<BodyMassSample[]>;
}
