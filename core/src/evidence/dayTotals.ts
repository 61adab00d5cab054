import { groupBy, sumBy } from '../collections';
import { convertStepsToMetres, type Sample } from './sample';
import { listStretches, type Run, type SamplesBySource } from './stretches';

export interface ActivityTotals {
  steps: number;
  distanceM: number;
}

export interface DayTotals extends ActivityTotals {
  /** The part of `distanceM` that stands for steps without a measured distance. */
  estimatedDistanceM: number;
}

/** The samples whose steps count, and those whose distance counts. */
type CountedSamples = Record<keyof ActivityTotals, Sample[]>;

export function sumSamples(
  samples: readonly Pick<Sample, 'steps' | 'distanceM'>[],
): ActivityTotals {
  return {
    steps: sumBy(samples, (sample) => sample.steps),
    distanceM: Math.round(sumBy(samples, (sample) => sample.distanceM ?? 0)),
  };
}

function listLeadingSamples(stretch: readonly Run[], field: keyof ActivityTotals): Sample[] {
  const [firstRun] = stretch;
  if (firstRun && stretch.length === 1) return firstRun.samples;
  return [...groupBy(stretch, (run) => run.sourceIndex).values()]
    .map((runs) => runs.flatMap((run) => run.samples))
    .reduce((leader, other) =>
      sumSamples(other)[field] > sumSamples(leader)[field] ? other : leader,
    );
}

/** Each stretch goes to the source with the most, separately for steps and for distance. */
export function listCountedSamples(sources: SamplesBySource): CountedSamples {
  const stretches = listStretches(sources);
  return {
    steps: stretches.flatMap((stretch) => listLeadingSamples(stretch, 'steps')),
    distanceM: stretches
      .flatMap((stretch) => listLeadingSamples(stretch, 'distanceM'))
      .filter((sample) => sample.distanceM !== null),
  };
}

/** A day's steps and distance, with each walk counted once and each counted step given a distance. */
export function calculateDayTotals(sources: SamplesBySource): DayTotals {
  const counted = listCountedSamples(sources);
  const { steps } = sumSamples(counted.steps);
  const measured = sumSamples(counted.distanceM);
  const estimatedDistanceM = convertStepsToMetres(steps - measured.steps);
  return { steps, distanceM: measured.distanceM + estimatedDistanceM, estimatedDistanceM };
}
