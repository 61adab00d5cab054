import { evidenceRoutes, type EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { defineWriteKind } from './writeKind';

export const liveSessionWrites = {
  liveSession: defineWriteKind({
    send: ({ api }, body: EvidenceSubmission) => api.call(evidenceRoutes.submitEvidence, { body }),
  }),
};
