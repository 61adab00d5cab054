import hashText from '@emotion/hash';
import { evidenceRoutes, type Evidence } from '@wayfellow/core/contracts/evidence';
import { toSubmission, type EvidenceDraft } from '@wayfellow/core/evidence/submission';
import { isRejection } from '@/api/requestError';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import type { WriteContext } from '../queue/writeKind';

interface SentRecord {
  evidenceId: string;
  draftHash: string;
}

interface EvidenceUploader {
  /** Sends the drafts that differ from what was last sent, and returns their evidence ids. */
  uploadChanged(drafts: readonly EvidenceDraft[]): Promise<string[]>;
  waitForRejections(evidenceIds: readonly string[]): Promise<Evidence[]>;
}

export function createEvidenceUploader({
  services,
  api,
  storage,
  verdicts,
}: WriteContext & { storage: KeyValueStorage }): EvidenceUploader {
  const storedRecords = createStoredValue<SentRecord[]>(storage, 'sentEvidence');

  async function removeSentRecord(evidenceId: string): Promise<void> {
    const sentRecords = (await storedRecords.read()) ?? [];
    await storedRecords.write(sentRecords.filter((record) => record.evidenceId !== evidenceId));
  }

  return {
    async uploadChanged(drafts) {
      const draftsByHash = new Map(drafts.map((draft) => [hashText(JSON.stringify(draft)), draft]));
      const earlierRecords = (await storedRecords.read()) ?? [];
      const sentRecords = earlierRecords.filter((record) => draftsByHash.has(record.draftHash));
      // Stored before sending: a draft whose response is lost has still replaced the earlier record.
      if (sentRecords.length < earlierRecords.length) await storedRecords.write(sentRecords);
      const evidenceIds: string[] = [];
      let rejection: unknown;

      for (const [draftHash, draft] of draftsByHash) {
        if (sentRecords.some((record) => record.draftHash === draftHash)) continue;
        const evidenceId = services.createId();
        try {
          await api.call(evidenceRoutes.submitEvidence, { body: toSubmission(evidenceId, draft) });
        } catch (error) {
          // One rejected record must not keep the other sources and days from counting.
          if (!isRejection(error)) throw error;
          rejection = error;
          continue;
        }
        evidenceIds.push(evidenceId);
        sentRecords.push({ evidenceId, draftHash });
        await storedRecords.write(sentRecords);
      }
      if (rejection) throw rejection;
      return evidenceIds;
    },

    async waitForRejections(evidenceIds) {
      const rejections: Evidence[] = [];
      for (const evidence of await Promise.all(evidenceIds.map(verdicts.waitForVerdict))) {
        if (evidence?.verdict !== 'rejected') continue;
        rejections.push(evidence);
        // Samples from a phone whose clock runs fast pass later, so the next sync resends them.
        if (evidence.rejectReason === 'outside_window') await removeSentRecord(evidence.id);
      }
      return rejections;
    },
  };
}
