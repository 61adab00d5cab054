import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { JobName, JobQueue } from '../db/transaction';
import { sendEscalationMails } from '../modules/safety';
import { buildExport } from '../workflows/buildExport';
import { verifyPendingEvidence } from '../workflows/verifyEvidence';

export interface JobRunner extends JobQueue {
  start(context: ServerContext): Promise<void>;
  stop(): Promise<void>;
}

const JOB_CONCURRENCY = 3;
const COMPLETION_DELAY_MS = 50;
const RESTART_DELAY_MS = 5000;

/** A payload is one id, so it can hold nothing private. */
const JOB_HANDLERS: Record<JobName, (context: ServerContext, entityId: string) => Promise<void>> = {
  verify_evidence: verifyPendingEvidence,
  build_export: buildExport,
  send_escalation_mail: sendEscalationMails,
};

// Errors are caught here because graphile-worker would store their messages in the job row.
function createTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {};
  for (const [jobName, runJob] of Object.entries(JOB_HANDLERS)) {
    taskList[jobName] = async (payload): Promise<void> => {
      try {
        await runJob(context, (payload as { entityId: string }).entityId);
      } catch (error) {
        context.log.error({ err: error, jobName }, 'Job failed; a scheduled task will retry it');
      }
    };
  }
  return taskList;
}

function startRunner(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: createTaskList(context),
    // Only batched completion is retried; otherwise a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: COMPLETION_DELAY_MS, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
  });
}

export function createJobRunner(log: ServerContext['log']): JobRunner {
  let runner: Runner | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  // A runner ends by itself when the database stays unreachable for minutes.
  function scheduleRestart(context: ServerContext): void {
    runner = undefined;
    if (isStopped) return;
    log.warn('The job runner is down; restarting it');
    restartTimer = setTimeout(
      () => start(context).catch(() => scheduleRestart(context)),
      RESTART_DELAY_MS,
    );
  }

  async function start(context: ServerContext): Promise<void> {
    runner = await startRunner(context);
    if (isStopped) return runner.stop();
    const handleExit = (): void => scheduleRestart(context);
    runner.promise.then(handleExit, handleExit);
  }

  return {
    start,
    async add(jobName, entityId) {
      try {
        // The second attempt clears the row of a job whose process was killed.
        await runner?.addJob(jobName, { entityId }, { maxAttempts: 2 });
      } catch (error) {
        log.error(
          { err: error, jobName },
          'Could not enqueue job; a scheduled task will do its work',
        );
      }
    },
    async stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      await runner?.stop();
    },
  };
}
