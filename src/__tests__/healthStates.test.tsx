import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@wayfellow/core/dates';
import { shiftInterval } from '@wayfellow/core/evidence/sample';
import { formatSteps } from '@/lib/format';
import { createWalkRecords } from '../../dev/walkRecords';
import {
  advanceTimers,
  createFakeGroup,
  renderApp,
  runAndSettle,
  tapButton,
} from '../../test/support/renderApp';

/** A group whose owner's phone has a walk on each of `daysAgo`. */
async function setUpPhone(daysAgoBySource: Record<string, number[]> = {}) {
  const { server, ana } = await createFakeGroup();
  const end = server.clock.now() - 7 * MINUTE_MS;
  const records = Object.entries(daysAgoBySource).flatMap(([source, daysAgo]) =>
    daysAgo.flatMap((count) =>
      createWalkRecords(
        source,
        shiftInterval({ start: end - 31 * MINUTE_MS, end }, -count * DAY_MS),
        3412,
      ),
    ),
  );
  ana.setHealthRecords(records);
  return { phone: ana, records };
}

test('after the health prompt, the app says what it found', async () => {
  const { phone } = await setUpPhone({ 'Samsung Health': [0] });
  const { runtime } = await renderApp(phone, '/');
  await runAndSettle(() =>
    runtime.client.store.getState().account!.healthSync.settings.setState({ consent: 'pending' }),
  );

  await tapButton('Continue');

  expect(screen.getByText('3,412 steps today from Samsung Health')).toBeOnTheScreen();
});

test('a store that has been empty for days is not called synced', async () => {
  const { phone } = await setUpPhone({ Phone: [5] });

  await renderApp(phone, '/challenges');

  expect(screen.getByText('No recent steps in your health app')).toBeOnTheScreen();
  expect(screen.queryByText(/^Synced/)).toBeNull();
});

test('a regular source that has stopped is named', async () => {
  const { phone } = await setUpPhone({ Phone: [0], Fitbit: [4, 5, 6, 7] });

  await renderApp(phone, '/');

  expect(screen.getByText('Fitbit has gone quiet')).toBeOnTheScreen();
});

test('missing background access leads to its instructions', async () => {
  const { phone, records } = await setUpPhone({ Phone: [0] });
  phone.services.health.readRecords = async () => ({
    records,
    isComplete: true,
    missingPermissions: ['background'],
  });
  await renderApp(phone, '/challenges');

  await tapButton(/Steps sync only while the app is open/);

  expect(screen.getByText(/Additional access/)).toBeOnTheScreen();
});

test("a tracker's guide ends by checking again", async () => {
  const { phone, records } = await setUpPhone({ 'Garmin Connect': [0] });
  phone.setHealthRecords([]);
  await renderApp(phone, '/step-sources');
  await tapButton(/Garmin/);
  phone.setHealthRecords(records);

  await tapButton('Check again');

  expect(screen.getByText('3,412 steps today from Garmin Connect')).toBeOnTheScreen();
});

test('a read that never answers times out, and the retry succeeds', async () => {
  const { phone } = await setUpPhone({ Phone: [0] });
  jest.spyOn(phone.services.health, 'readRecords').mockReturnValueOnce(new Promise(() => {}));
  await renderApp(phone, '/challenges');
  await advanceTimers(30 * SECOND_MS);

  await tapButton('Try again');

  expect(screen.getByText('2,588 steps to go')).toBeOnTheScreen();
});

test("with pushes on, only the member's own figures say so", async () => {
  const { phone } = await setUpPhone({ Watch: [0] });
  await renderApp(phone, '/profile');
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Count wheelchair pushes'), 'valueChange', true),
  );

  await renderApp(phone, '/challenges');

  expect(screen.getByText('of 6,000 pushes')).toBeOnTheScreen();
  expect(formatSteps(2)).toBe('2 steps');
});

test('with pushes on, a live session says that it needs a pedometer', async () => {
  const { phone } = await setUpPhone();
  const { runtime } = await renderApp(phone, '/live-session');

  await runAndSettle(() =>
    runtime.client.store.getState().account!.healthSync.requestAccess({ includesPushes: true }),
  );

  expect(screen.getByText('Live sessions need a pedometer')).toBeOnTheScreen();
});

test("offline, the phone's steps show as waiting", async () => {
  const { phone, records } = await setUpPhone({ Phone: [0] });
  phone.setHealthRecords([]);
  await renderApp(phone, '/challenges');
  await runAndSettle(() => phone.setOnline(false));
  phone.setHealthRecords(records);

  await renderApp(phone, '/challenges');

  expect(screen.getByText('3,412 steps waiting to be verified')).toBeOnTheScreen();
});

async function queueWalkOffline() {
  const { phone } = await setUpPhone();
  phone.services.push.isAllowed = async () => true;
  const { runtime } = await renderApp(phone, '/challenges');
  const { liveSession } = runtime.client.store.getState().account!;
  const { clock } = phone.server;
  await runAndSettle(async () => {
    phone.setOnline(false);
    await liveSession.start();
    clock.setTime(clock.now() + 19 * MINUTE_MS);
    const finishing = liveSession.finish();
    await jest.advanceTimersByTimeAsync(1500);
    phone.sensors.watchers.steps!({ at: clock.now(), steps: 2100 });
    await finishing;
  });
  return phone;
}

test('a queued walk shows on Challenges, with a backlog that arrived after Finish', async () => {
  await queueWalkOffline();

  expect(screen.getByText(/^Pending: 2,100 steps/)).toBeOnTheScreen();
});

test("a queued walk holds back today's reminder", async () => {
  const phone = await queueWalkOffline();

  const bodies = phone.services.push.scheduled.map(({ body }) => body);
  expect(bodies).toContain("See how close you are to today's target.");
  expect(bodies).not.toContainEqual(expect.stringContaining('Lunch Walkers'));
});
