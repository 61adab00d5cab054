import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { StepReading } from '@wayfellow/core/live/readings';
import { vi } from 'vitest';
import { openTestAccount } from '@/client/__tests__/openTestAccount';
import type { LiveSensors, LocationWatcher } from '@/services/liveSensors';
import {
  createWalkSimulator,
  type WalkConditions,
} from '../../../../dev/phone/liveSession/walkSimulator';
import type { TestServer } from '../../../../test/support/testServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createSessionController } from '../sessionController';

interface Watchers {
  steps?: (reading: StepReading) => void;
  location?: LocationWatcher;
  ticks?: () => void;
  keepAwake?: true;
}

function createFakeSensors() {
  const watchers: Watchers = {};
  function addWatcher<Name extends keyof Watchers>(name: Name, watcher: Watchers[Name]) {
    watchers[name] = watcher;
    return () => Reflect.deleteProperty(watchers, name);
  }
  const grantAccess = async () => 'granted' as const;
  const flushSteps = vi.fn(async (): Promise<void> => undefined);
  const liveSensors: LiveSensors = {
    requestMotionAccess: grantAccess,
    requestLocationAccess: grantAccess,
    getMotionAccess: grantAccess,
    getLocationAccess: grantAccess,
    openSettings: async () => undefined,
    watchSteps: (listener) => ({ flush: flushSteps, stop: addWatcher('steps', listener) }),
    watchLocation: (watcher) => addWatcher('location', watcher),
    watchTicks: (listener) => addWatcher('ticks', listener),
    keepScreenAwake: () => addWatcher('keepAwake', true),
  };
  return { watchers, flushSteps, liveSensors };
}

export async function setUpPhone(server: TestServer, timeZone = 'UTC') {
  const { phone, account } = await openTestAccount(server, timeZone);
  return { ...phone, account };
}

/** Opens a controller on the phone's storage, as a launch of the app does. */
export async function launchApp(server: TestServer, phone: Awaited<ReturnType<typeof setUpPhone>>) {
  const { watchers, flushSteps, liveSensors } = createFakeSensors();
  const simulator = createWalkSimulator();
  const controller = createSessionController({
    services: { ...phone.services, liveSensors },
    account: phone.account,
    notification: { title: 'Title', body: 'Body' },
  });
  const close = controller.open();
  await waitUntil('the session is restored', () => controller.store.getState().isRestored);

  async function simulateWalk(
    seconds: number,
    conditions: WalkConditions = { activity: 'stroll' },
  ) {
    for (let second = 0; second < seconds; second += 1) {
      server.clock.setTime(server.clock.now() + SECOND_MS);
      const { fix, ...reading } = simulator.simulateSecond(server.clock.now(), conditions);
      if (reading.steps > 0) watchers.steps?.(reading);
      watchers.location?.onFix(fix);
      watchers.ticks?.();
      await yieldToEventLoop();
    }
  }
  const waitForVerdicts = () =>
    waitUntil('the walk has its verdicts', () => controller.store.getState().outcome?.verdicts);
  return { ...controller, watchers, flushSteps, close, simulateWalk, waitForVerdicts };
}
