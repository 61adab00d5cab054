import { groupBy, sumBy } from '../collections';
import type { Interval, Sample } from './sample';

export interface ActivityTotals {
  steps: number;
  distanceM: number;
}

/** Touching samples of one source, added up. */
interface Run extends Interval, ActivityTotals {
  sourceIndex: number;
}

type SamplesBySource = readonly (readonly Sample[])[];

function compareStarts(first: Interval, second: Interval): number {
  return first.start - second.start;
}

function listRuns(samples: readonly Sample[], sourceIndex: number): Run[] {
  const runs: Run[] = [];
  for (const sample of [...samples].sort(compareStarts)) {
    const distanceM = sample.distanceM ?? 0;
    const run = runs.at(-1);
    if (run?.end === sample.start) {
      run.end = sample.end;
      run.steps += sample.steps;
      run.distanceM += distanceM;
    } else {
      runs.push({ ...sample, distanceM, sourceIndex });
    }
  }
  return runs;
}

/** A stretch is a chain of overlapping runs: one walk, however many devices saw it. */
function listStretches(sources: SamplesBySource): Run[][] {
  const stretches: Run[][] = [];
  let stretchEnd = -Infinity;
  for (const run of sources.flatMap(listRuns).sort(compareStarts)) {
    if (run.start < stretchEnd) stretches.at(-1)?.push(run);
    else stretches.push([run]);
    stretchEnd = Math.max(stretchEnd, run.end);
  }
  return stretches;
}

export function sumSamples(
  samples: readonly Pick<Sample, 'steps' | 'distanceM'>[],
): ActivityTotals {
  return {
    steps: sumBy(samples, (sample) => sample.steps),
    distanceM: Math.round(sumBy(samples, (sample) => sample.distanceM ?? 0)),
  };
}

function findLeadingSource(
  stretch: readonly Run[],
  field: keyof ActivityTotals,
): { sourceIndex: number; total: number } {
  return [...groupBy(stretch, (run) => run.sourceIndex)]
    .map(([sourceIndex, runs]) => ({ sourceIndex, total: sumBy(runs, (run) => run[field]) }))
    .reduce((leader, other) => (other.total > leader.total ? other : leader));
}

/** What counts from each source, in input order: each stretch goes to the source with the most. */
export function calculateCountedTotals(sources: SamplesBySource): ActivityTotals[] {
  const countedTotals = sources.map(() => ({ steps: 0, distanceM: 0 }));
  for (const stretch of listStretches(sources)) {
    for (const field of ['steps', 'distanceM'] as const) {
      const { sourceIndex, total } = findLeadingSource(stretch, field);
      const sourceTotals = countedTotals[sourceIndex];
      if (sourceTotals) sourceTotals[field] += total;
    }
  }
  return countedTotals;
}

/** A day's steps and distance with each walk counted once. */
export function calculateDayTotals(sources: SamplesBySource): ActivityTotals {
  return sumSamples(calculateCountedTotals(sources));
}
