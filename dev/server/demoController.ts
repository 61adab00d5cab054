import { randomUUID } from 'node:crypto';
import type { Clock } from '@wayfellow/core/clock';
import type { Server } from '@wayfellow/server/app';
import { runScheduledTasks } from '@wayfellow/server/plugins/scheduledTasks';
import { createTimeline, topUpDemo } from '../demo/topUpDemo';
import { eraseAllData, readDevState, writeDevState, type DevState } from './devDatabase';
import { renewFixedSession } from './fixedSession';
import type { MovableClock } from './movableClock';

/** Owns the clock offset, and keeps the demo data in sync with the clock. */
export interface DemoController {
  /** Builds the demo data, or tops it up from where the previous run stopped. */
  loadDemo(): Promise<DevState>;
  /** Resolves once any running change has finished. */
  getState(): Promise<DevState>;
  advanceClock(durationMs: number): Promise<DevState>;
  resetDemo(): Promise<DevState>;
}

export interface DemoOptions {
  baseClock: Clock;
  /** The zone in which the demo people live. */
  timeZone: string;
  printLine(line: string): void;
}

export function createDemoController(
  server: Server & { clock: MovableClock },
  { baseClock, timeZone, printLine }: DemoOptions,
): DemoController {
  const { context, clock } = server;
  let previousTask: Promise<unknown> = Promise.resolve();

  async function applyClockOffset(state: DevState, clockOffsetMs: number): Promise<DevState> {
    const interval = { start: state.toppedUpAt, end: baseClock.now() + clockOffsetMs };
    const rejections = await topUpDemo(server, state.timeline, interval);
    if (rejections.length > 0)
      printLine(`Skipped ${rejections.length} demo events. ${rejections[0]}`);
    clock.setTime(baseClock.now() + clockOffsetMs);
    await runScheduledTasks(context);
    await renewFixedSession(context);
    const changedState = { ...state, clockOffsetMs, toppedUpAt: interval.end };
    await writeDevState(context.db, changedState);
    return changedState;
  }

  function resumeDemo(state: DevState): Promise<DevState> {
    clock.setTime(state.toppedUpAt);
    return applyClockOffset(state, state.clockOffsetMs);
  }

  async function rebuildDemo(): Promise<DevState> {
    printLine('Building the demo data…');
    await eraseAllData(context.db);
    const { start, ...timeline } = createTimeline(baseClock.now(), timeZone);
    return resumeDemo({ demoId: randomUUID(), timeline, toppedUpAt: start, clockOffsetMs: 0 });
  }

  /** Runs tasks one at a time on the stored state. Without one, it builds the demo data instead. */
  function enqueueTask(runTask: (state: DevState) => Promise<DevState>): Promise<DevState> {
    const result = previousTask.then(async () => {
      const state = await readDevState(context.db);
      return state ? runTask(state) : rebuildDemo();
    });
    previousTask = result.catch(() => undefined);
    return result;
  }

  return {
    loadDemo: () => enqueueTask(resumeDemo),
    getState: () => enqueueTask(async (state) => state),
    advanceClock: (durationMs) =>
      enqueueTask((state) => applyClockOffset(state, state.clockOffsetMs + Math.ceil(durationMs))),
    resetDemo: () => enqueueTask(rebuildDemo),
  };
}
