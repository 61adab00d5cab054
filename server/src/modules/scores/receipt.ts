import { sumBy } from '@wayfellow/core/collections';
import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { listCurrentRejections, listCurrentSamples } from '@wayfellow/core/evidence/currentSamples';
import { listCountedSamples, sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { buildTimeline } from '@wayfellow/core/evidence/timeline';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../lib/apiError';
import { getDayWindow } from '../../lib/memberCalendar';
import { isVerified, listEvidenceRecords, type EvidenceRecord } from '../evidence';
import { getChallenges } from './challenges';

function listVerifiedSources(records: readonly EvidenceRecord[]): Receipt['sources'] {
  const sources = listCurrentSamples(records.filter(isVerified));
  const counted = listCountedSamples(sources.map(({ samples }) => samples));
  const [stepSamples, distanceSamples] = [new Set(counted.steps), new Set(counted.distanceM)];
  return sources.map(({ source, deviceSource, samples }) => ({
    source,
    deviceSource,
    ...sumSamples(samples),
    countedSteps: sumSamples(samples.filter((sample) => stepSamples.has(sample))).steps,
    countedDistanceM: sumSamples(samples.filter((sample) => distanceSamples.has(sample))).distanceM,
  }));
}

export async function getReceipt(
  context: ServerContext,
  viewer: Viewer,
  membership: ViewerMembership,
  date: IsoDate,
): Promise<Receipt> {
  if (date < membership.joinedDate || date > viewer.today) throw createNotFoundError();
  const [challenges, records] = await Promise.all([
    getChallenges(context, viewer, membership, date),
    listEvidenceRecords(context.db, { userId: viewer.id, firstDate: date, lastDate: date }),
  ]);
  const sources = listVerifiedSources(records);
  const measuredDistanceM = sumBy(sources, (source) => source.countedDistanceM);
  return {
    ...challenges,
    sources,
    // From the stored score, which in a week scored without estimates has none.
    estimatedDistanceM: Math.max(0, challenges.distanceM - measuredDistanceM),
    timeline: buildTimeline(records, getDayWindow(viewer.calendar, date)),
    rejected: listCurrentRejections(records).filter(
      ({ steps, distanceM }) => steps + distanceM > 0,
    ),
    pendingCount: records.filter((record) => record.verdict === 'pending').length,
  };
}
