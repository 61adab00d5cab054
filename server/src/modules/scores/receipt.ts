import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { listCurrentSamples } from '@wayfellow/core/evidence/currentSamples';
import { calculateCountedTotals, sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { hasOverlap } from '@wayfellow/core/evidence/sample';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../lib/apiError';
import { isVerified, listEvidenceRecords, type EvidenceRecord } from '../evidence';
import { getChallenges } from './challenges';

function listVerifiedSources(records: readonly EvidenceRecord[]): Receipt['sources'] {
  const sources = listCurrentSamples(records.filter(isVerified));
  const countedTotals = calculateCountedTotals(sources.map(({ samples }) => samples));
  return sources.map(({ source, deviceSource, samples }, index) => ({
    source,
    deviceSource,
    ...sumSamples(samples),
    countedSteps: countedTotals[index]?.steps ?? 0,
    countedDistanceM: Math.round(countedTotals[index]?.distanceM ?? 0),
  }));
}

/** Each sync resends a source's whole day, so only its latest record for a period is shown. */
function isSuperseded(record: EvidenceRecord, laterRecords: readonly EvidenceRecord[]): boolean {
  return (
    record.source === 'health_store' &&
    laterRecords.some(
      (later) => later.deviceSource === record.deviceSource && hasOverlap(later.span, record.span),
    )
  );
}

function listRejections(records: readonly EvidenceRecord[]): Receipt['rejected'] {
  return records.flatMap((record, index) => {
    const { id, source, deviceSource, steps, distanceM, rejectReason } = record;
    if (!rejectReason || isSuperseded(record, records.slice(index + 1))) return [];
    return [{ id, source, deviceSource, steps, distanceM, rejectReason }];
  });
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
  return {
    ...challenges,
    sources: listVerifiedSources(records),
    rejected: listRejections(records),
    pendingCount: records.filter((record) => record.verdict === 'pending').length,
  };
}
