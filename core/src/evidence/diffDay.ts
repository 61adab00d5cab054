import type { StoredSample, StoredSource } from '../contracts/evidence';
import { sumSamples } from './dayTotals';
import { compareStarts, hasOverlap, type Interval, type Sample } from './sample';
import { isBurstSource, summarizeBursts } from './storedCopy';
import type { EvidenceDraft } from './submission';

/** Replaces the samples of `deviceSource` that overlap `span`. */
interface SourceChange {
  deviceSource: string;
  span: Interval;
  samples: Sample[];
}

function isSameSample(first: Sample, second: Sample): boolean {
  return (
    first.start === second.start &&
    first.end === second.end &&
    first.steps === second.steps &&
    first.distanceM === second.distanceM
  );
}

/** Whether `sample` holds more than the `protectedSamples` that it would replace. */
function isIncrease(sample: Sample, protectedSamples: readonly Sample[]): boolean {
  const replaced = sumSamples(protectedSamples.filter((other) => hasOverlap(other, sample)));
  return (
    sample.steps > replaced.steps ||
    (sample.steps === replaced.steps && (sample.distanceM ?? 0) > replaced.distanceM)
  );
}

/** The spans to replace: as few as cover every difference and no protected sample that must stay. */
function listChangedSpans(
  local: readonly Sample[],
  stored: readonly StoredSample[],
  canRetract: boolean,
): { span: Interval; samples: Sample[] }[] {
  const protectedSamples = stored.filter(({ isOwn }) => !isOwn || !canRetract);
  const sendable = local.filter((sample) => isIncrease(sample, protectedSamples));
  const added = sendable.filter((sample) => !stored.some((other) => isSameSample(other, sample)));
  const retracted = stored.filter(
    (sample) =>
      !protectedSamples.includes(sample) && !local.some((other) => isSameSample(other, sample)),
  );
  const keptSamples = protectedSamples.filter(
    (sample) => !added.some((other) => hasOverlap(other, sample)),
  );

  const spans: Interval[] = [];
  for (const { start, end } of [...added, ...retracted].sort(compareStarts)) {
    const span = spans.at(-1);
    if (span && !keptSamples.some((sample) => hasOverlap(sample, { start: span.start, end })))
      span.end = Math.max(span.end, end);
    else spans.push({ start, end });
  }
  return spans.map((span) => ({
    span,
    samples: sendable.filter((sample) => hasOverlap(sample, span)),
  }));
}

/** For a read without any distance, as after a failure or a revoked permission, which must erase none. */
export function copyStoredDistances(
  drafts: readonly EvidenceDraft[],
  storedSources: readonly StoredSource[],
): EvidenceDraft[] {
  return drafts.map((draft) => {
    const stored =
      storedSources.find(({ deviceSource }) => deviceSource === draft.deviceSource)?.samples ?? [];
    const samples = draft.samples.map((sample) => {
      const match = stored.find((other) => isSameSample({ ...other, distanceM: null }, sample));
      return { ...sample, distanceM: match?.distanceM ?? null };
    });
    return { ...draft, samples };
  });
}

/**
 * The changes that make the server's copy of one day follow the phone's `drafts`. Only samples that
 * this installation sent are lowered or removed, and only with `canRetract`; any other can only rise.
 */
export function diffDay(
  drafts: readonly EvidenceDraft[],
  storedSources: readonly StoredSource[],
  canRetract: boolean,
): SourceChange[] {
  const deviceSources = new Set(
    [...drafts, ...storedSources].map(({ deviceSource }) => deviceSource),
  );
  return [...deviceSources].flatMap((deviceSource) => {
    const local = drafts.find((draft) => draft.deviceSource === deviceSource)?.samples ?? [];
    const stored =
      storedSources.find((source) => source.deviceSource === deviceSource)?.samples ?? [];
    const isBurst = isBurstSource(deviceSource);
    return listChangedSpans(isBurst ? summarizeBursts(local) : local, stored, canRetract).map(
      ({ span, samples }) => ({
        deviceSource,
        span,
        samples: isBurst && samples.length > 0 ? local : samples,
      }),
    );
  });
}
