import type { EvidenceSource, EvidenceSubmission, OpenDay } from '../contracts/evidence';
import { toIsoInstant, type DayWindow, type IsoDate } from '../dates';
import type { Sample } from './sample';

/** One source's samples for one day, before it has an id. */
export interface EvidenceDraft {
  source: EvidenceSource;
  deviceSource: string;
  date: IsoDate;
  samples: Sample[];
}

export function toSubmission(id: string, draft: EvidenceDraft): EvidenceSubmission {
  const { source, deviceSource, date } = draft;
  const samples = draft.samples.map(({ start, end, steps, distanceM }) => ({
    start: toIsoInstant(start),
    end: toIsoInstant(end),
    steps,
    distanceM,
    deviceSource,
  }));
  return { id, source, date, samples };
}

export function toDayWindow({ date, start, end }: OpenDay): DayWindow {
  return { date, start: Date.parse(start), end: Date.parse(end) };
}
