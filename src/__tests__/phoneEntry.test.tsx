/** @jest-environment ./test/phoneEntry/environment.cjs */
import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import type { Group } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { HOUR_MS } from '@wayfellow/core/dates';
import { Platform } from 'react-native';
import { launchApp, type RunningApp } from '../../test/phoneEntry/launchApp';
import { createGroup } from '../../test/support/testGroups';
import { listBodies, sendChat } from '../../test/support/testMessages';
import type { TestUser } from '../../test/support/testUsers';

const EMAIL = 'ana@example.com';
/** Includes compiling every module of the app when Jest's cache is empty. */
const LAUNCH_TIMEOUT_MS = 600_000;
const TASK_SUCCESS = 1;

configure({ asyncUtilTimeout: 45_000 });
jest.setTimeout(120_000);
const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

let app: RunningApp;
let ben: TestUser;
let group: Group;

async function tapButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signUp() {
  await tapButton('Sign in with e-mail');
  await fillField('E-mail address', EMAIL);
  await tapButton('Send code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', backend.server.mailbox.getLatestCode(EMAIL));
  await tapButton('Sign in');
  await fillField('Day', '17');
  await fillField('Month', '5');
  await fillField('Year', '1990');
  await tapButton('Continue');
  await tapButton(/^Yes, I'm/);
  await tapButton('Accept and continue');
  await fillField('Your name', 'Ana');
  await tapButton('Continue');
  await screen.findByText('Let every walk count');
  await tapButton('Continue');
}

/** Replaces the health store's content with one walk, so that the tests can run in any order. */
function recordWalkInBackground(steps: number) {
  const end = Math.floor(Date.now() / HOUR_MS - 1) * HOUR_MS;
  app.setAppState('background');
  app.walks.splice(0, Infinity, { start: end - HOUR_MS, end, steps, distanceM: steps * 0.8 });
}

async function getLeader() {
  const query = { period: 'today' } as const;
  return (await ben.call(scoreRoutes.getLeaderboard, { params: group, query })).rows[0];
}

// An invite link launches the app, and Ana signs up and joins Ben's group.
beforeAll(async () => {
  ben = await backend.createUser('Ben');
  group = await createGroup(ben);
  app = launchApp(group.inviteUrl!);
  await signUp();
  await tapButton('Join group');
  await screen.findByRole('heading', { name: group.name });
}, LAUNCH_TIMEOUT_MS);

afterEach(() => {
  app.setAppState('active');
  expect(consoleSpies.flatMap((spy) => spy.mock.calls.splice(0))).toEqual([]);
});

afterAll(() => app.terminate());

test('the tokens are in secure storage only', () => {
  const { token, refreshToken } = JSON.parse([...app.secureItems.values()].join()).value;
  const storedText = [...app.storedItems.values()].join();

  expect(storedText).toContain(EMAIL);
  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(refreshToken);
});

test('a walk in the health store completes the daily challenge', async () => {
  recordWalkInBackground(6200);

  app.setAppState('active');
  app.openLink('/challenges');

  await screen.findByRole('button', {
    name: /^Daily challenge:.* 6,200 of 6,000 steps\. Completed/,
  });
});

test('a verified walk reaches the open leaderboard', async () => {
  app.openLink(`/group/${group.id}?tab=leaderboard`);
  await screen.findAllByLabelText(/Ben, 0 points/);
  recordWalkInBackground(7100);

  app.setAppState('active');

  await screen.findByLabelText(/^Rank 1: Ana, 17 points, .*7,100 steps/);
});

test("the background task sends a walk's steps and distance", async () => {
  recordWalkInBackground(8000);

  for (const taskName of app.registeredTasks) app.startTask(taskName);

  await waitFor(() => expect(app.taskResults).toEqual([TASK_SUCCESS]));
  expect(await getLeader()).toMatchObject({ displayName: 'Ana', steps: 8000, distanceM: 6400 });
});

test("daily reminders are scheduled for 19:00 in the phone's time zone", async () => {
  const listReminders = () => [...app.triggerTimes].filter(([id]) => id.includes(':daily.'));

  app.openLink('/challenges');

  await waitFor(() => expect(listReminders()).not.toEqual([]));
  const [[, showAt]] = listReminders();
  expect(new Date(showAt).toLocaleTimeString('en-GB', { timeZone: backend.timeZone })).toBe(
    '19:00:00',
  );
});

test('a message from the composer reaches the friend', async () => {
  app.openLink(`/group/${group.id}?tab=feed`);

  await fillField('Message', 'Park at six?');
  await tapButton('Send');

  await waitFor(async () => expect(await listBodies(ben, group.id)).toContain('Park at six?'), {
    interval: 500,
  });
});

test("the friend's message arrives over the socket", async () => {
  app.openLink(`/group/${group.id}?tab=feed`);
  await screen.findByLabelText('Message');

  await sendChat(ben, group.id, 'See you there');

  await screen.findByText('See you there');
  await waitFor(() => expect(app.socketFrames.join()).toContain('See you there'));
});

test('a live session reads the pedometer and starts location updates', async () => {
  app.openLink('/live-session');
  await tapButton('Start walking');
  await screen.findByText('Recording');

  // Android's count starts at 1.
  app.pedometer.emit('Exponent.pedometerUpdate', { steps: Platform.OS === 'android' ? 38 : 37 });

  await screen.findByText('37');
  expect(app.locationTasks.size).toBe(1);
});
