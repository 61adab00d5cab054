import type { RejectReason, StoredSource } from '../contracts/evidence';
import { listCurrentSamples, listRejectedSamples, type VerifiedRecord } from './currentSamples';
import { sumSamples } from './dayTotals';
import { parseDeviceSource } from './deviceSource';
import { getSpan, type Sample } from './sample';

interface StoredRecord extends VerifiedRecord {
  steps: number;
  rejectReason: RejectReason | null;
  installationId: string | null;
}

export function isBurstSource(deviceSource: string): boolean {
  return parseDeviceSource(deviceSource).part === 'burst';
}

/** A source's bursts are rejected as one record, so they are compared as one sample. */
export function summarizeBursts(samples: readonly Sample[]): Sample[] {
  return samples.length === 0
    ? []
    : [{ ...getSpan(samples), steps: sumSamples(samples).steps, distanceM: null }];
}

/**
 * The server's copy of one day of the health store, from that day's records in order of arrival.
 * It includes bursts, so that a phone sends each once and can retract it.
 */
export function listStoredSources(
  records: readonly StoredRecord[],
  installationId: string | undefined,
): StoredSource[] {
  const healthRecords = records
    .filter(
      ({ source, deviceSource, rejectReason }) =>
        source === 'health_store' && (!rejectReason || isBurstSource(deviceSource)),
    )
    .map((record) => {
      const samples = isBurstSource(record.deviceSource)
        ? summarizeBursts(listRejectedSamples(record))
        : record.samples;
      const isOwn = record.installationId === installationId;
      return { ...record, samples: samples.map((sample) => ({ isOwn, ...sample })) };
    });
  return listCurrentSamples(healthRecords);
}

const CHECKSUM_MODULUS = 2 ** 45 - 55;

/** Equal for a phone's day and the server's copy when the two hold the same samples. */
export function calculateChecksum(
  sources: readonly { deviceSource: string; samples: readonly Sample[] }[],
): number {
  const lines = sources.flatMap(({ deviceSource, samples }) =>
    (isBurstSource(deviceSource) ? summarizeBursts(samples) : samples).map(
      ({ start, end, steps, distanceM }) => `${deviceSource} ${start} ${end} ${steps} ${distanceM}`,
    ),
  );
  const text = lines.sort().join('\n');
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = (checksum * 131 + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/** A day's checksum, and its samples too for a phone whose `knownChecksums` lack that checksum. */
export function describeStoredDay(
  storedSources: StoredSource[],
  knownChecksums: readonly number[] | undefined,
): { checksum: number; storedSources?: StoredSource[] } {
  const checksum = calculateChecksum(storedSources);
  const isUnknown = knownChecksums !== undefined && !knownChecksums.includes(checksum);
  return isUnknown ? { checksum, storedSources } : { checksum };
}
