import type { ExportSections, ServerContext } from '../context';
import { exportAccount } from '../modules/accounts';
import { exportEvidence } from '../modules/evidence';
import { abortBuild, completeBuild, listPendingExportIds, startBuild } from '../modules/exports';
import { exportFeedData } from '../modules/feed';
import { exportGoals } from '../modules/goals';
import { exportMemberships } from '../modules/groups';
import { exportImages } from '../modules/images';
import { exportMotivationData } from '../modules/motivation';
import { exportSafetyData } from '../modules/safety';
import { exportScores } from '../modules/scores';
import { exportSeasonResults, exportTeamMemberships } from '../modules/seasons';
import { exportOwnWeights } from '../modules/weight';

const SECTION_READERS = [
  exportAccount,
  exportMemberships,
  exportImages,
  exportEvidence,
  exportScores,
  exportGoals,
  exportSeasonResults,
  exportTeamMemberships,
  exportOwnWeights,
  exportFeedData,
  exportSafetyData,
  exportMotivationData,
];

async function runBuild(context: ServerContext, exportId: string): Promise<void> {
  if (context.shutdownSignal.aborted) return;
  const build = await startBuild(context, exportId);
  if (!build) return;

  try {
    const sections: ExportSections = {};
    for (const readSections of SECTION_READERS) {
      Object.assign(sections, await readSections(context, build.userId));
    }
    await completeBuild(context, build, sections);
  } catch (error) {
    await abortBuild(context, build);
    if (!context.shutdownSignal.aborted) throw error;
  }
}

function enqueueBuild(context: ServerContext, exportId: string): Promise<void> {
  return context.exportQueue
    .add(() => runBuild(context, exportId))
    .catch((error: unknown) =>
      context.log.error({ err: error, exportId }, 'Could not build export'),
    );
}

/** Does not wait behind another build, so that exports occupy at most one job worker. */
export async function buildExport(context: ServerContext, exportId: string): Promise<void> {
  const isQueueIdle = context.exportQueue.pending === 0;
  const completion = enqueueBuild(context, exportId);
  if (isQueueIdle) await completion;
}

export async function buildPendingExports(context: ServerContext): Promise<void> {
  for (const exportId of await listPendingExportIds(context)) await enqueueBuild(context, exportId);
}
