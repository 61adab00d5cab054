import {
  evidenceRoutes,
  MAX_RECORDS_PER_SYNC,
  type Evidence,
  type HealthSyncInput,
} from '@wayfellow/core/contracts/evidence';
import type { IsoDate } from '@wayfellow/core/dates';
import { copyStoredDistances, diffDay } from '@wayfellow/core/evidence/diffDay';
import { calculateChecksum } from '@wayfellow/core/evidence/storedCopy';
import type { EvidenceDraft } from '@wayfellow/core/evidence/submission';
import { isRejection } from '@/api/requestError';
import { takeWithinJsonLength } from '../cacheLimits';
import type { WriteContext } from '../queue/writeKind';

type SyncRecord = HealthSyncInput['records'][number];

export interface DayUpload {
  date: IsoDate;
  /** Of the server's copy; null for a closed day. */
  checksum: number | null;
  drafts: EvidenceDraft[];
  canRetract: boolean;
  /** Whether the read that `drafts` came from had any distance record. */
  hasDistance: boolean;
}

interface EvidenceUploader {
  /** The records that make the server's copy of the day follow the phone's. */
  listChanges(day: DayUpload): Promise<SyncRecord[]>;
  /** Also without records, since the server notes the time of each sync. Resolves with the verdicts. */
  sendChanges(records: readonly SyncRecord[]): Promise<Evidence[]>;
}

const MAX_REQUEST_JSON_LENGTH = 200_000;

export function createEvidenceUploader(
  { services, api, verdicts }: Pick<WriteContext, 'services' | 'api' | 'verdicts'>,
  installationId: string,
): EvidenceUploader {
  /** Days whose checksum differs only by another phone's samples, to save asking for them again. */
  const unchangedKeysByDate = new Map<IsoDate, string>();

  return {
    async listChanges({ date, checksum, drafts, canRetract, hasDistance }) {
      const localChecksum = calculateChecksum(drafts);
      const key = `${checksum} ${localChecksum} ${canRetract} ${hasDistance}`;
      if (localChecksum === checksum || unchangedKeysByDate.get(date) === key) return [];

      const { sources } =
        checksum === calculateChecksum([])
          ? { sources: [] }
          : await api.call(evidenceRoutes.listStoredSamples, { query: { date, installationId } });
      const changes = diffDay(
        hasDistance ? drafts : copyStoredDistances(drafts, sources),
        sources,
        canRetract,
      );
      if (changes.length === 0) unchangedKeysByDate.set(date, key);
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
        const body = {
          installationId,
          records: unsentRecords.splice(0, length),
          isLast: unsentRecords.length === 0,
        };
        try {
          const { evidence } = await api.call(evidenceRoutes.syncHealth, { body });
          evidence.forEach(verdicts.recordVerdict);
          results.push(...evidence);
        } catch (error) {
          // One rejected request must not keep the other days from counting.
          if (!isRejection(error)) throw error;
          rejection = error;
        }
      } while (unsentRecords.length > 0);
      if (rejection) throw rejection;
      return results;
    },
  };
}
