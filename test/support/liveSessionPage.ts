import { expect, type Page } from '@playwright/test';
import { accountRoutes, type DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { SECOND_MS } from '@wayfellow/core/dates';
import {
  createWalkSimulator,
  type WalkConditions,
} from '../../dev/phone/liveSession/walkSimulator';
import { setDeviceState, setBrowserTime, type OpenApp } from './browserTest';
import { createGroup } from './testGroups';
import type { TestServer } from './testServer';
import { createUser } from './testUsers';
import { submitWalk } from './testWalks';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

export async function finishWalk(page: Page) {
  await pressButton(page, 'Stop');
  await pressButton(page, 'Finish walk');
}

export async function openLiveSession(
  server: TestServer,
  openApp: OpenApp,
  { deviceState = {}, distanceUnits = 'km' as DistanceUnits, earlierSteps = 0 } = {},
) {
  const user = await createUser(server, 'Ana');
  const group = await createGroup(user);
  await user.call(accountRoutes.updateMe, { body: { distanceUnits } });
  if (earlierSteps > 0) await submitWalk(user, { steps: earlierSteps });
  const page = await openApp({ user, path: '/live-session', deviceState });
  const simulator = createWalkSimulator();

  /** Moves the clocks on, and delivers what the sensors measured meanwhile. */
  async function simulateWalk(
    seconds: number,
    conditions: WalkConditions = { activity: 'stroll' },
  ) {
    const start = server.clock.now();
    const end = start + seconds * SECOND_MS;
    const sensorSeconds = Array.from({ length: seconds }, (_, index) =>
      simulator.simulateSecond(start + (index + 1) * SECOND_MS, conditions),
    );
    await setBrowserTime(server, [page], end);
    await setDeviceState(page, 'sensorSeconds', sensorSeconds);
    return { start, end };
  }

  async function startRecording(buttonName = 'Start walking') {
    await pressButton(page, buttonName);
    await expectText(page, 'Recording');
  }
  return { user, group, page, simulateWalk, startRecording };
}
