import { SECOND_MS } from '../dates';
import { sumWithin, type Measurement } from '../evidence/measurements';
import type { Interval } from '../evidence/sample';
import { isBacklog, spreadBacklog } from './backlog';

/**
 * What was learnt during some minutes. A measurement keeps its own interval and can reach back into
 * earlier chunks, so late steps and fixes never change a chunk that is already stored.
 */
export interface Chunk {
  minutes: Interval[];
  steps: Measurement[];
  distances: Measurement[];
}

/** Only the open chunk and full chunks that await storage are held in memory. */
export interface Recording {
  storedChunkCount: number;
  fullChunks: Chunk[];
  openChunk: Chunk;
}

/** A minute of active time, or the shorter remainder before a pause. Values are not yet rounded. */
export interface WalkMinute extends Interval {
  steps: number;
  distanceM: number;
}

const MINUTES_PER_CHUNK = 10;
const MAX_MERGED_MEASUREMENT_MS = 15 * SECOND_MS;
const EMPTY_CHUNK: Chunk = { minutes: [], steps: [], distances: [] };

export const EMPTY_RECORDING: Recording = {
  storedChunkCount: 0,
  fullChunks: [],
  openChunk: EMPTY_CHUNK,
};

export function recordMinute(recording: Recording, minute: Interval): Recording {
  const openChunk = { ...recording.openChunk, minutes: [...recording.openChunk.minutes, minute] };
  return openChunk.minutes.length < MINUTES_PER_CHUNK
    ? { ...recording, openChunk }
    : { ...recording, fullChunks: [...recording.fullChunks, openChunk], openChunk: EMPTY_CHUNK };
}

/** Merges short consecutive measurements, so a chunk's size does not depend on the sensor's rate. */
export function recordMeasurement(
  recording: Recording,
  field: 'steps' | 'distances',
  measurement: Measurement,
): Recording {
  const earlier = recording.openChunk[field];
  const last = earlier.at(-1);
  const { start, end, value } = measurement;
  const measurements =
    last?.end === start && end - last.start <= MAX_MERGED_MEASUREMENT_MS
      ? [...earlier.slice(0, -1), { start: last.start, end, value: last.value + value }]
      : [...earlier, measurement];
  return { ...recording, openChunk: { ...recording.openChunk, [field]: measurements } };
}

export function releaseStoredChunk(recording: Recording): Recording {
  const { storedChunkCount, fullChunks } = recording;
  return { ...recording, storedChunkCount: storedChunkCount + 1, fullChunks: fullChunks.slice(1) };
}

/** Spreads every measurement over the minutes that it overlaps. */
export function listWalkMinutes(
  recording: Recording,
  storedChunks: readonly Chunk[],
): WalkMinute[] {
  const chunks = [...storedChunks, ...recording.fullChunks, recording.openChunk];
  const steps = chunks.flatMap((chunk) => chunk.steps);
  const timedSteps = steps.filter((measurement) => !isBacklog(measurement));
  const distances = chunks.flatMap((chunk) => chunk.distances);
  const minutes = chunks
    .flatMap((chunk) => chunk.minutes)
    .map((minute) => ({
      ...minute,
      steps: sumWithin(timedSteps, minute),
      distanceM: sumWithin(distances, minute),
    }));
  for (const backlog of steps.filter(isBacklog)) spreadBacklog(backlog, minutes);
  return minutes;
}
