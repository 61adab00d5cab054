import { MAX_SAMPLE_VALUE } from '../contracts/evidence';
import { MAX_SAMPLES_PER_RECORD } from '../limits';
import { classifyDistance, classifySteps } from './classifyRecords';
import { calculateDayTotals } from './dayTotals';
import type { RecordPart } from './deviceSource';
import { mergeMeasurements, roundKeepingTotal, sumValues, type Measurement } from './measurements';
import {
  exceedsSpeed,
  hasImplausibleStride,
  hasOverlap,
  type HealthRecord,
  type Interval,
  type Sample,
} from './sample';
import { spreadOverSlots } from './slots';

interface PreparedSource {
  samplesByPart: Record<RecordPart, Sample[]>;
  excludedDistanceM: number;
}

function toWholeSteps(measurements: readonly Measurement[]): Measurement[] {
  return roundKeepingTotal(measurements).filter(({ value }) => value > 0);
}

function toStepSample({ start, end, value }: Measurement): Sample {
  return { start, end, steps: value, distanceM: null };
}

/** A distance that fails the speed or stride check is left out; the steps stay. */
function attachDistance(
  steps: readonly Measurement[],
  getDistanceM: (steps: Measurement) => number,
): Sample[] {
  const distances = roundKeepingTotal(
    steps.map((measurement) => ({ ...measurement, value: getDistanceM(measurement) })),
  );
  return steps.map(toStepSample).map((stepSample, index) => {
    const sample = { ...stepSample, distanceM: distances[index]?.value ?? null };
    return exceedsSpeed(sample) || hasImplausibleStride(sample) ? stepSample : sample;
  });
}

/** Rounded up and fitted to the wire limits, so that the server rejects them for their cadence. */
function toBurstSamples(bursts: readonly Measurement[]): Sample[] {
  return mergeMeasurements(bursts)
    .slice(0, MAX_SAMPLES_PER_RECORD)
    .map((burst) =>
      toStepSample({ ...burst, value: Math.min(Math.ceil(burst.value), MAX_SAMPLE_VALUE) }),
    );
}

/** Turns the records of one source into that source's samples for `day`. */
export function prepareSource(
  records: readonly HealthRecord[],
  day: Interval,
  now: number,
): PreparedSource {
  const steps = classifySteps(records, day, now);
  const slotSteps = toWholeSteps(spreadOverSlots(steps.timed, day));
  const aggregateSteps = toWholeSteps(mergeMeasurements(steps.aggregates));
  const sourceSteps = calculateDayTotals([
    slotSteps.map(toStepSample),
    aggregateSteps.map(toStepSample),
  ]).steps;

  const distance = classifyDistance(records, day, now, sourceSteps);
  const timedTotalM = sumValues(distance.timed);
  const usesDayTotal = distance.dayTotalM > timedTotalM;
  const distanceSlots = spreadOverSlots(distance.timed, day);
  const slotDistances = new Map(distanceSlots.map((slot) => [slot.start, slot.value]));

  const timed = attachDistance(slotSteps, (slot) => {
    if (usesDayTotal) return (distance.dayTotalM * slot.value) / sourceSteps;
    return slotDistances.get(slot.start) ?? 0;
  });
  // Over an aggregate's hours the speed check could not catch a ride, so its slots are checked first.
  const walkedDistance = distanceSlots.filter(
    (slot) => !exceedsSpeed({ ...slot, steps: 0, distanceM: slot.value }),
  );
  const aggregate = attachDistance(aggregateSteps, (aggregateMeasurement) => {
    if (usesDayTotal) return (distance.dayTotalM * aggregateMeasurement.value) / sourceSteps;
    const dayTotalShareM =
      (distance.dayTotalM * aggregateMeasurement.value) / sumValues(aggregateSteps);
    return Math.max(
      dayTotalShareM,
      sumValues(walkedDistance.filter((slot) => hasOverlap(slot, aggregateMeasurement))),
    );
  });

  const measuredM = Math.round(Math.max(distance.dayTotalM, timedTotalM));
  return {
    samplesByPart: { timed, aggregate, burst: toBurstSamples(steps.bursts) },
    excludedDistanceM: Math.max(0, measuredM - calculateDayTotals([timed, aggregate]).distanceM),
  };
}
