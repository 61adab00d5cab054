import { expect, test } from 'vitest';
import { createFakePush } from '../../../../test/support/fakePush';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createNotifier } from '../notifier';

const NOTICE = {
  id: 'chat',
  kind: 'chat',
  title: 'Lunch Walkers',
  body: '1 unread message',
  path: '/',
};
const ANNOUNCEMENT = { eventKeys: ['message-1'], notice: NOTICE };
const REMINDER = { ...NOTICE, kind: 'challengeReminder', showAt: 0 };

/** `localTime` is in the process's own zone, as quiet hours are. */
function setUpNotifier({ storage = createMemoryStorage(), localTime = '12:00' } = {}) {
  const push = createFakePush();
  const clock = { now: () => Date.parse(`2026-03-04T${localTime}`) };
  return { notifier: createNotifier({ clock, push }, storage), push, storage };
}

test.each([
  ['07:59', 0],
  ['08:00', 1],
  ['21:59', 1],
  ['22:00', 0],
])('at %s local time %i notices are shown', async (localTime, expectedCount) => {
  const { notifier, push } = setUpNotifier({ localTime });

  await notifier.announce(ANNOUNCEMENT);

  expect(push.shown).toHaveLength(expectedCount);
});

test('an event withheld at night is shown in the morning', async () => {
  const night = setUpNotifier({ localTime: '03:00' });
  await night.notifier.announce(ANNOUNCEMENT);
  const { notifier, push } = setUpNotifier({ storage: night.storage, localTime: '08:30' });

  await notifier.announce(ANNOUNCEMENT);

  expect(push.shown).toEqual([NOTICE]);
});

test('an event announced twice concurrently is shown once', async () => {
  const { notifier, push } = setUpNotifier();

  await Promise.all([notifier.announce(ANNOUNCEMENT), notifier.announce(ANNOUNCEMENT)]);

  expect(push.shown).toEqual([NOTICE]);
});

test('an event is not shown again after a restart', async () => {
  const firstLaunch = setUpNotifier();
  await firstLaunch.notifier.announce(ANNOUNCEMENT);
  const { notifier, push } = setUpNotifier({ storage: firstLaunch.storage });

  await notifier.announce(ANNOUNCEMENT);

  expect(push.shown).toEqual([]);
});

test('a disabled kind stays disabled after a restart', async () => {
  const firstLaunch = setUpNotifier();
  await firstLaunch.notifier.setKindEnabled('chat', false);
  const { notifier, push } = setUpNotifier({ storage: firstLaunch.storage });

  await notifier.announce(ANNOUNCEMENT);

  expect(push.shown).toEqual([]);
});

test('disabling a kind cancels its schedule', async () => {
  const { notifier, push } = setUpNotifier();
  await notifier.replaceSchedule('challengeReminder', [REMINDER]);
  expect(push.scheduled).toEqual([REMINDER]);

  await notifier.setKindEnabled('challengeReminder', false);

  expect(push.scheduled).toEqual([]);
});

test('the weigh-in reminder is off by default', async () => {
  const { notifier, push } = setUpNotifier();

  await notifier.replaceSchedule('weighInReminder', [{ ...REMINDER, kind: 'weighInReminder' }]);

  expect(push.scheduled).toEqual([]);
});

test('a refresh that finishes after sign-out schedules nothing', async () => {
  const { notifier, push } = setUpNotifier();
  await notifier.close();

  await notifier.replaceSchedule('challengeReminder', [REMINDER]);

  expect(push.scheduled).toEqual([]);
});
