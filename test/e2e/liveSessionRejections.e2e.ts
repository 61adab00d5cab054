import { expect } from '@playwright/test';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { expectText, finishWalk, openLiveSession, pressButton } from '../support/liveSessionPage';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

test('a bus ride is left out with its reason, and the walk to the stop counts', async ({
  server,
  openApp,
}) => {
  const { page, simulateWalk, startRecording } = await openLiveSession(server, openApp, {
    distanceUnits: 'mi',
  });
  await startRecording();
  await simulateWalk(600);
  await simulateWalk(240, { activity: 'standing' });
  await expectText(page, /^No steps for \d minutes$/);
  await checkScreen(page, 'live-no-steps');
  await simulateWalk(300, { activity: 'bus' });
  await expectText(page, 'Faster than walking');

  await finishWalk(page);

  await expectText(page, 'Verified');
  await expectText(page, /^It moves faster than 15 km\/h/);
  await expectText(page, 'Pace per mile');
  await checkScreen(page, 'live-bus');
});

const EVIDENCE_ERROR = { code: 'too_many_sources', message: 'At most 20 device sources' };
const EVIDENCE_ERROR_TEXT = /^That day already has steps from as many devices/;

async function finishRejectedWalk(server: TestServer, openApp: OpenApp) {
  const { page, simulateWalk, startRecording } = await openLiveSession(server, openApp);
  await page.route(
    '**/evidence',
    (route) => route.fulfill({ status: 422, json: { error: EVIDENCE_ERROR } }),
    {
      times: 1,
    },
  );
  await startRecording();
  await simulateWalk(300);
  await finishWalk(page);
  await expectText(page, EVIDENCE_ERROR_TEXT);
  return { page, startRecording };
}

test('a rejected walk stays until it is discarded', async ({ server, openApp }) => {
  const { page, startRecording } = await finishRejectedWalk(server, openApp);
  await checkScreen(page, 'live-rejected');
  await page.goto('/');
  await pressButton(page, /A walk wasn't sent/);
  await expectText(page, 'Not sent: 540 steps on 4 Mar');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard walk');
  await expect(page.getByText(EVIDENCE_ERROR_TEXT)).toBeHidden();
  await startRecording();
});

test('a rejected walk can be retried', async ({ server, openApp }) => {
  const { page } = await finishRejectedWalk(server, openApp);

  await pressButton(page, 'Retry');
  await expectText(page, 'Verified');
});

test("without location, a session's distance is estimated", async ({ server, openApp }) => {
  const { page, simulateWalk, startRecording } = await openLiveSession(server, openApp, {
    deviceState: { locationAccess: 'denied' },
  });
  await startRecording();
  await simulateWalk(300);
  await expectText(page, 'Counting steps only');
  await checkScreen(page, 'live-steps-only');

  await finishWalk(page);

  await expectText(page, 'Verified');
  await expectText(page, /0\.41 km.* estimated/);
  await checkScreen(page, 'live-estimated');
});

test('a missing pedometer is explained', async ({ server, openApp }) => {
  const { page } = await openLiveSession(server, openApp, {
    deviceState: { motionAccess: 'unavailable' },
  });
  await pressButton(page, 'Start walking');
  await expectText(page, 'This phone has no step counter');
});

test('a denied motion permission leads to the settings that allow it', async ({
  server,
  openApp,
}) => {
  const { page, startRecording } = await openLiveSession(server, openApp, {
    deviceState: { motionAccess: 'denied' },
  });
  await pressButton(page, 'Start walking');
  await expectText(page, 'Motion access is off');
  await checkScreen(page, 'live-motion-rejected');

  await pressButton(page, 'Open Settings');
  await expect(page.getByText('Motion access is off')).toBeHidden();
  await startRecording();
});

test('a session without steps says so, and offers a new start', async ({ server, openApp }) => {
  const { page, startRecording } = await openLiveSession(server, openApp);
  await startRecording();

  await finishWalk(page);

  await expectText(page, 'No steps this time');
  await checkScreen(page, 'live-empty');
  await pressButton(page, 'Start again');
  await startRecording();
});

test('without a group, the screen leads to creating or joining one', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/live-session' });

  await expectText(page, 'Walks count in a group');
  await expect(page.getByRole('button', { name: 'Start walking' })).toBeHidden();
  await checkScreen(page, 'live-no-group');
});
