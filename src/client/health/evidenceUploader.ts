import {
  evidenceRoutes,
  MAX_RECORDS_PER_SYNC,
  type Evidence,
  type HealthSyncInput,
  type StoredSource,
  type SyncResult,
  type SyncState,
} from '@wayfellow/core/contracts/evidence';
import type { IsoDate } from '@wayfellow/core/dates';
import { copyStoredDistances, diffDay } from '@wayfellow/core/evidence/diffDay';
import { calculateChecksum } from '@wayfellow/core/evidence/storedCopy';
import type { EvidenceDraft } from '@wayfellow/core/evidence/submission';
import type { Badge } from '@wayfellow/core/motivation/badges';
import { shallow } from 'zustand/vanilla/shallow';
import { isRejection } from '@/api/requestError';
import { takeWithinJsonLength } from '../cacheLimits';
import type { WriteContext } from '../queue/writeKind';

type SyncRecord = HealthSyncInput['records'][number];

export interface LocalDay {
  date: IsoDate;
  /** Of the phone's copy. */
  localChecksum: number;
}

export interface DayUpload extends LocalDay {
  drafts: EvidenceDraft[];
  /** Of the server's copy; null for a closed day. */
  checksum: number | null;
  /** The server's copy, if it is known without a further request. */
  storedSources: StoredSource[] | undefined;
  canRetract: boolean;
  /** Whether the read that `drafts` came from had any distance record. */
  hasDistance: boolean;
}

/** The inputs of a comparison that found no change. */
type Comparison = Pick<DayUpload, 'checksum' | 'localChecksum' | 'canRetract' | 'hasDistance'>;

export interface EvidenceUploader {
  /** With `unchangedDays`, the response includes the server's samples of each day that differs from them. */
  fetchSyncState(unchangedDays?: readonly LocalDay[]): Promise<SyncState>;
  /** The records that make the server's copy of the day follow the phone's. */
  listChanges(day: DayUpload): Promise<SyncRecord[]>;
  /** Also without records, since the server notes the time of each sync. Resolves with the verdicts. */
  sendChanges(records: readonly SyncRecord[]): Promise<Evidence[]>;
  /** The badges that came in the same response as a verdict. Only the latest response is kept. */
  findBadges(evidenceId: string): Badge[] | undefined;
}

const MAX_REQUEST_JSON_LENGTH = 200_000;

const EMPTY_DAY_CHECKSUM = calculateChecksum([]);

export function createEvidenceUploader(
  { services, api, verdicts }: Pick<WriteContext, 'services' | 'api' | 'verdicts'>,
  installationId: string,
): EvidenceUploader {
  /** Days whose checksum differs only by another phone's samples, to save asking for them again. */
  const comparisonsByDate = new Map<IsoDate, Comparison>();
  let latestResult: SyncResult | undefined;

  /** The checksum of a server's copy that would need no change. */
  function getKnownChecksum({ date, localChecksum }: LocalDay): number {
    const comparison = comparisonsByDate.get(date);
    if (comparison?.localChecksum !== localChecksum) return localChecksum;
    return comparison.checksum ?? localChecksum;
  }

  async function fetchStoredSources({ date, checksum }: DayUpload): Promise<StoredSource[]> {
    if (checksum === EMPTY_DAY_CHECKSUM) return [];
    const query = { date, installationId };
    return (await api.call(evidenceRoutes.listStoredSamples, { query })).sources;
  }

  return {
    fetchSyncState(unchangedDays) {
      if (!unchangedDays) return api.call(evidenceRoutes.listOpenDays, { query: {} });
      const knownChecksums = [EMPTY_DAY_CHECKSUM, ...unchangedDays.map(getKnownChecksum)].join(',');
      return api.call(evidenceRoutes.listOpenDays, { query: { installationId, knownChecksums } });
    },

    async listChanges(day) {
      const { date, checksum, localChecksum, drafts, canRetract, hasDistance } = day;
      const comparison = { checksum, localChecksum, canRetract, hasDistance };
      if (localChecksum === checksum || shallow(comparisonsByDate.get(date), comparison)) return [];

      const sources = day.storedSources ?? (await fetchStoredSources(day));
      const changes = diffDay(
        hasDistance ? drafts : copyStoredDistances(drafts, sources),
        sources,
        canRetract,
      );
      if (changes.length === 0) comparisonsByDate.set(date, comparison);
      return changes.map((change) => ({ ...change, id: services.createId(), date }));
    },

    async sendChanges(records) {
      const unsentRecords = [...records];
      const results: Evidence[] = [];
      let rejection: unknown;
      do {
        const { length } = takeWithinJsonLength(
          unsentRecords.slice(0, MAX_RECORDS_PER_SYNC),
          MAX_REQUEST_JSON_LENGTH,
        );
        const isLast = length === unsentRecords.length;
        const body = {
          installationId,
          records: unsentRecords.splice(0, length),
          isLast,
          // Only an open app announces a new badge.
          includesBadges: isLast && length > 0 && services.foreground.isActive(),
        };
        try {
          latestResult = await api.call(evidenceRoutes.syncHealth, { body });
          latestResult.evidence.forEach(verdicts.recordVerdict);
          results.push(...latestResult.evidence);
        } catch (error) {
          // One rejected request must not keep the other days from counting.
          if (!isRejection(error)) throw error;
          rejection = error;
        }
      } while (unsentRecords.length > 0);
      if (rejection) throw rejection;
      return results;
    },

    findBadges: (evidenceId) =>
      latestResult?.evidence.some(({ id }) => id === evidenceId) ? latestResult.badges : undefined,
  };
}
