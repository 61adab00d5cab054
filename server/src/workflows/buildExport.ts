import type { ExportSections, ServerContext } from '../context';
import { exportAccount } from '../modules/accounts';
import { exportEvidence } from '../modules/evidence';
import { completeExport, listPendingExports } from '../modules/exports';
import { exportFeedData } from '../modules/feed';
import { exportMemberships } from '../modules/groups';
import { exportImages } from '../modules/images';
import { exportCheers } from '../modules/motivation';
import { exportSafetyData } from '../modules/safety';
import { exportScores } from '../modules/scores';
import { exportSeasonResults } from '../modules/seasons';
import { exportOwnWeights } from '../modules/weight';

const SECTION_READERS = [
  exportAccount,
  exportMemberships,
  exportImages,
  exportEvidence,
  exportScores,
  exportSeasonResults,
  exportOwnWeights,
  exportFeedData,
  exportSafetyData,
  exportCheers,
];

export async function buildExport(context: ServerContext, exportId: string): Promise<void> {
  const [pendingExport] = await listPendingExports(context.db, exportId);
  if (!pendingExport) return;
  const data: ExportSections = {};
  for (const readSections of SECTION_READERS) {
    Object.assign(data, await readSections(context, pendingExport.userId));
  }
  await completeExport(context.db, exportId, data);
}

export async function buildPendingExports(context: ServerContext): Promise<void> {
  for (const { id } of await listPendingExports(context.db)) {
    await buildExport(context, id).catch((error: unknown) =>
      context.log.error({ err: error, exportId: id }, 'Could not build export'),
    );
  }
}
