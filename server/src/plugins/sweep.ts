import { SECOND_MS } from '@wayfellow/core/dates';
import type { ServerContext } from '../context';

/** Does every module's due work. One module's failure does not hold up the others. */
export async function runSweep(context: ServerContext): Promise<void> {
  for (const serverModule of context.modules) {
    try {
      await serverModule.sweep?.(context);
    } catch (error) {
      context.log.error({ err: error }, 'Sweep step failed');
    }
  }
}

/** Sweeps now and one interval after each sweep ends. Returns a function that stops the schedule. */
export function scheduleSweeps(context: ServerContext): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentSweep: Promise<void>;

  function startSweep(): void {
    currentSweep = runSweep(context).then(() => {
      timer = setTimeout(startSweep, context.settings.SWEEP_INTERVAL_SECONDS * SECOND_MS);
    });
  }

  startSweep();
  return async () => {
    await currentSweep;
    clearTimeout(timer);
  };
}
