import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { JobQueue, ServerContext } from '../context';

interface JobRunner extends JobQueue {
  start(context: ServerContext): Promise<void>;
  stop(): Promise<void>;
}

const JOB_CONCURRENCY = 3;

// Errors are caught here because graphile-worker would store their messages in the job row.
function createTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {};
  for (const serverModule of context.modules) {
    for (const [jobName, runJob] of Object.entries(serverModule.jobs ?? {})) {
      taskList[jobName] = async (payload): Promise<void> => {
        try {
          await runJob(context, (payload as { entityId: string }).entityId);
        } catch (error) {
          context.log.error({ err: error, jobName }, 'Job failed; the sweep will retry its work');
        }
      };
    }
  }
  return taskList;
}

export function createJobRunner(log: ServerContext['log']): JobRunner {
  let runner: Runner | undefined;
  return {
    async start(context) {
      runner = await run({
        pgPool: context.db.$client,
        concurrency: JOB_CONCURRENCY,
        noHandleSignals: true,
        parsedCronItems: [],
        taskList: createTaskList(context),
        logger: new Logger(() => (level, message) => {
          if (level === 'error') log.error(message);
        }),
      });
    },
    async add(jobName, entityId) {
      try {
        await runner?.addJob(jobName, { entityId }, { maxAttempts: 1 });
      } catch (error) {
        log.error({ err: error, jobName }, 'Could not enqueue job; the sweep will do its work');
      }
    },
    async stop() {
      await runner?.stop();
    },
  };
}
