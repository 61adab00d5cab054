import { sumBy } from '../collections';
import { MAX_SAMPLE_VALUE } from '../contracts/evidence';
import { MAX_SAMPLES_PER_RECORD } from '../limits';
import { classifyDistance, classifySteps } from './classifyRecords';
import { calculateDayTotals } from './dayTotals';
import type { RecordPart } from './deviceSource';
import {
  mergeMeasurements,
  roundKeepingTotal,
  sumValues,
  sumWithin,
  type Measurement,
} from './measurements';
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
  const countSteps = (bounds: Interval): number =>
    calculateDayTotals(
      [slotSteps, aggregateSteps].map((part) =>
        part.filter((measurement) => hasOverlap(measurement, bounds)).map(toStepSample),
      ),
    ).steps;

  const distance = classifyDistance(records, day, now, countSteps(day));
  // A burst's distance goes with the burst, and is not reported as excluded on its own.
  const timedDistance = distance.timed.filter(
    (segment) =>
      !steps.bursts.some((burst) => hasOverlap(burst, segment)) ||
      steps.timed.some((measurement) => hasOverlap(measurement, segment)),
  );
  // A total replaces the timed distance in its interval only if it is larger.
  const totals = distance.totals
    .filter((total) => total.value > sumWithin(timedDistance, total))
    .map((total) => ({ ...total, steps: countSteps(total) }));
  const distanceSlots = spreadOverSlots(timedDistance, day).filter(
    (slot) => !totals.some((total) => hasOverlap(total, slot)),
  );
  // Over an aggregate's hours the speed check could not catch a ride, so its slots are checked first.
  const walkedSlots = distanceSlots.filter(
    (slot) => !exceedsSpeed({ ...slot, steps: 0, distanceM: slot.value }),
  );
  const getDistanceM = (measurement: Measurement): number =>
    sumValues(walkedSlots.filter((slot) => hasOverlap(slot, measurement))) +
    sumBy(
      totals.filter((total) => hasOverlap(total, measurement)),
      (total) => (total.value * measurement.value) / total.steps,
    );
  const timed = attachDistance(slotSteps, getDistanceM);
  const aggregate = attachDistance(aggregateSteps, getDistanceM);

  const measuredM = Math.round(sumValues(totals) + sumValues(distanceSlots));
  const { distanceM, estimatedDistanceM } = calculateDayTotals([timed, aggregate]);
  return {
    samplesByPart: { timed, aggregate, burst: toBurstSamples(steps.bursts) },
    excludedDistanceM: Math.max(0, measuredM - (distanceM - estimatedDistanceM)),
  };
}
