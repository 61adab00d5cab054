import { groupBy } from '@wayfellow/core/collections';
import { calculateVerifiedTotals } from '@wayfellow/core/evidence/currentSamples';
import { toIsoInstant } from '@wayfellow/core/dates';
import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { judgeAllPendingEvidence, judgePendingEvidence } from './judgeEvidence';
import { registerEvidenceRoutes } from './routes';
import { JUDGE_EVIDENCE_JOB } from './submitEvidence';
import { activityEvidence } from './tables';

export const evidenceModule: ServerModule = {
  register: registerEvidenceRoutes,
  jobs: { [JUDGE_EVIDENCE_JOB]: judgePendingEvidence },
  sweep: judgeAllPendingEvidence,

  async exportUserData({ db }, userId) {
    const rows = await db
      .select()
      .from(activityEvidence)
      .where(eq(activityEvidence.userId, userId))
      .orderBy(activityEvidence.sequence);
    const evidence = rows.map(({ sequence, span, samples, ...columns }) => ({
      ...columns,
      samples: samples.map((sample) => ({
        ...sample,
        start: toIsoInstant(sample.start),
        end: toIsoInstant(sample.end),
      })),
    }));
    const verifiedRowsByDate = groupBy(
      rows.filter((row) => row.verdict === 'verified'),
      (row) => row.date,
    );
    const dailyActivity = [...verifiedRowsByDate]
      .map(([date, dayRows]) => ({ date, ...calculateVerifiedTotals(dayRows) }))
      .sort((first, second) => first.date.localeCompare(second.date));
    return { evidence, dailyActivity };
  },

  async eraseUserData(_context, { tx, userId }) {
    await tx.delete(activityEvidence).where(eq(activityEvidence.userId, userId));
  },
};
