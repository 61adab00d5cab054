import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SECOND_MS } from '@wayfellow/core/dates';
import { vi } from 'vitest';
import {
  createWalkSimulator,
  type WalkConditions,
} from '../../../../dev/phone/liveSession/walkSimulator';
import { createFakeSensors } from '../../../../test/support/fakeSensors';
import type { TestServer } from '../../../../test/support/testServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { openTestAccount } from '../../__tests__/openTestAccount';
import { createSessionController } from '../sessionController';

export async function setUpPhone(server: TestServer, timeZone = 'UTC') {
  const { phone, account } = await openTestAccount(server, timeZone);
  return { ...phone, account };
}

/** Opens a controller on the phone's storage, as a launch of the app does. */
export async function launchApp(server: TestServer, phone: Awaited<ReturnType<typeof setUpPhone>>) {
  const flushSteps = vi.fn(async (): Promise<void> => undefined);
  const { watchers, liveSensors } = createFakeSensors(flushSteps);
  const simulator = createWalkSimulator();
  const controller = createSessionController({
    services: { ...phone.services, liveSensors },
    account: phone.account,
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
