import type { LocationFix, StepReading } from '@wayfellow/core/live/readings';

/** What the sensors report in one second. `steps` is 0 while the pedometer is silent. */
export interface SimulatedSecond extends StepReading {
  fix: LocationFix;
}

const ACTIVITIES = {
  stroll: { stepsPerMinute: 108, metresPerSecond: 1.35 },
  treadmill: { stepsPerMinute: 120, metresPerSecond: 0 },
  bus: { stepsPerMinute: 6, metresPerSecond: 9 },
  standing: { stepsPerMinute: 0, metresPerSecond: 0 },
};

export type Activity = keyof typeof ACTIVITIES;

export interface WalkConditions {
  activity: Activity;
  /** Holds the steps back; they arrive in one reading when the screen is unlocked. */
  isScreenLocked?: boolean;
  /** Puts the fix 30 km away while it claims its usual accuracy. */
  hasGpsJump?: boolean;
}

interface WalkSimulator {
  simulateSecond(at: number, conditions: WalkConditions): SimulatedSecond;
}

const ORIGIN = { latitude: 51.5, longitude: -0.16 };
const METRES_PER_LATITUDE_DEGREE = 111_195;
const METRES_PER_LONGITUDE_DEGREE =
  METRES_PER_LATITUDE_DEGREE * Math.cos((ORIGIN.latitude * Math.PI) / 180);
const GPS_JUMP_M = 30_000;
const GPS_JITTER_M = 3;

/** A deterministic walker who heads north. */
export function createWalkSimulator(): WalkSimulator {
  let secondCount = 0;
  let northM = 0;
  // Sixtieths of a step, so that whole minutes come to exact counts.
  let unreportedStepParts = 0;

  return {
    simulateSecond(at, { activity, isScreenLocked, hasGpsJump }) {
      secondCount += 1;
      northM += ACTIVITIES[activity].metresPerSecond;
      unreportedStepParts += ACTIVITIES[activity].stepsPerMinute;
      const steps = isScreenLocked ? 0 : Math.floor(unreportedStepParts / 60);
      unreportedStepParts -= steps * 60;

      const eastM = GPS_JITTER_M * Math.sin(secondCount) + (hasGpsJump ? GPS_JUMP_M : 0);
      const fix = {
        at,
        latitude: ORIGIN.latitude + northM / METRES_PER_LATITUDE_DEGREE,
        longitude: ORIGIN.longitude + eastM / METRES_PER_LONGITUDE_DEGREE,
        accuracyM: 8,
        isMocked: false,
      };
      return { at, steps, fix };
    },
  };
}
