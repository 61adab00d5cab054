/** The steps taken since the previous reading. `at` is in epoch milliseconds. */
export interface StepReading {
  at: number;
  steps: number;
}

export interface LocationFix {
  at: number;
  latitude: number;
  longitude: number;
  /** Null when the system gives no valid estimate. */
  accuracyM: number | null;
  isMocked: boolean;
}
