import { SECOND_MS } from '@wayfellow/core/dates';
import type { ServerContext } from '../context';
import { deleteExpiredCredentials } from '../modules/accounts';
import { compactClosedEvidence } from '../modules/evidence';
import { deleteExpiredExports } from '../modules/exports';
import { deleteUnattachedImages } from '../modules/images';
import { deleteExpiredCheers } from '../modules/motivation';
import { deleteExpiredCounters } from '../modules/rateLimits';
import {
  deleteExpiredConsoleSessions,
  escalateDueCases,
  sendEscalationMails,
} from '../modules/safety';
import { buildPendingExports } from '../workflows/buildExport';
import { finalizeDueSeasons } from '../workflows/finalizeSeason';
import { postDueHighlights } from '../workflows/postHighlights';
import { verifyAllPendingEvidence } from '../workflows/verifyEvidence';

function closeExpiredSockets({ sockets }: ServerContext): void {
  for (const connection of sockets.connections) connection.closeIfExpired();
}

/** Each does the work that is due at the clock's time, and is repeatable and safe across processes. */
const SCHEDULED_TASKS: Record<string, (context: ServerContext) => Promise<void> | void> = {
  deleteExpiredCounters,
  deleteExpiredCredentials,
  deleteUnattachedImages,
  // A season waits for its pending evidence, so verification runs first.
  verifyAllPendingEvidence,
  finalizeDueSeasons,
  compactClosedEvidence,
  closeExpiredSockets,
  deleteExpiredConsoleSessions,
  escalateDueCases,
  sendEscalationMails,
  deleteExpiredCheers,
  deleteExpiredExports,
  buildPendingExports,
  postDueHighlights,
};

/** One task's failure does not stop the later ones. */
export async function runScheduledTasks(context: ServerContext): Promise<void> {
  for (const [taskName, runTask] of Object.entries(SCHEDULED_TASKS)) {
    try {
      await runTask(context);
    } catch (error) {
      context.log.error({ err: error, taskName }, 'Scheduled task failed');
    }
  }
}

/** Runs the tasks now and one interval after each run ends. Returns a function that stops that. */
export function startScheduler(context: ServerContext): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void>;

  function startRun(): void {
    currentRun = runScheduledTasks(context).then(() => {
      timer = setTimeout(startRun, context.settings.SWEEP_INTERVAL_SECONDS * SECOND_MS);
    });
  }

  startRun();
  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
