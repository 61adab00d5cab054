import { describe, expect, jest, test } from '@jest/globals';

const HOUR_MS = 3_600_000;
const PRESS_EVENT = 1;
const DISMISS_EVENT = 0;
const NOTICE = {
  id: 'chat',
  kind: 'chat',
  title: 'Tom & <b>Jo',
  body: '2 unread messages',
  path: '/',
};

/** Loads Notifee's real JavaScript, validators included, over a fake of its native module. */
function setUpPushService(
  platform,
  { authorizationStatus = 1, scheduledIds = [], initialNotification = null } = {},
) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  const settings = { authorizationStatus, android: { alarm: 0 }, ios: {} };
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: async () => settings,
    getNotificationSettings: async () => settings,
    getInitialNotification: async () => initialNotification,
    getTriggerNotificationIds: async () => scheduledIds,
    getChannels: async () => [{ id: 'chat' }, { id: 'location' }],
    createChannel: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    cancelTriggerNotification: jest.fn(async () => undefined),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest.requireActual('@/locales/setUpTranslations');
  const push = jest.requireActual('../notifeePushService').createNotifeePushService({
    library: jest.requireActual('@notifee/react-native'),
    clock: { now: () => 0 },
    platform,
    openSettings: jest.fn(),
  });

  function emitEvent(type) {
    const notification = { data: { notice: JSON.stringify(NOTICE) } };
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
  }

  return { push, nativeModule, emitEvent };
}

function buildReminder(id) {
  return { ...NOTICE, id, kind: 'challengeReminder', showAt: Date.now() + HOUR_MS };
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a reminder is scheduled with an inexact alarm that fires while idle', async () => {
    const { push, nativeModule } = setUpPushService(platform);
    const reminder = buildReminder('daily');

    await push.replaceSchedule('challengeReminder', [reminder]);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'challengeReminder:daily' }),
      expect.objectContaining({ timestamp: reminder.showAt, alarmManager: { type: 1 } }),
    );
  });

  test('register resolves with false after a rejection', async () => {
    expect(await setUpPushService(platform, { authorizationStatus: 0 }).push.register()).toBe(
      false,
    );
  });
});

test('on Android a notice has a named channel and opens the app', async () => {
  const { push, nativeModule } = setUpPushService('android');

  await push.show(NOTICE);

  expect(nativeModule.createChannel.mock.calls[0][0]).toMatchObject({
    id: 'chat',
    name: 'Messages',
  });
  expect(nativeModule.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: 'chat',
    pressAction: { launchActivity: 'default' },
  });
});

test.each([
  ['android', 'Tom &amp; &lt;b&gt;Jo'],
  ['ios', 'Tom & <b>Jo'],
])("on %s markup in a group's name stays text", async (platform, expectedTitle) => {
  const { push, nativeModule } = setUpPushService(platform);

  await push.show(NOTICE);

  expect(nativeModule.displayNotification.mock.calls[0][0].title).toBe(expectedTitle);
});

test('nothing is shown without permission', async () => {
  const { push, nativeModule } = setUpPushService('ios', { authorizationStatus: -1 });

  await push.show(NOTICE);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test('replaceSchedule cancels only the obsolete notices of its kind', async () => {
  const scheduledIds = [
    'challengeReminder:today',
    'challengeReminder:tomorrow',
    'weighInReminder:friday',
  ];
  const { push, nativeModule } = setUpPushService('ios', { scheduledIds });

  await push.replaceSchedule('challengeReminder', [buildReminder('tomorrow')]);

  expect(nativeModule.cancelTriggerNotification.mock.calls).toEqual([['challengeReminder:today']]);
});

test('a tap before the app is ready is delivered when it subscribes', () => {
  const { push, emitEvent } = setUpPushService('ios');
  const handler = jest.fn();
  emitEvent(PRESS_EVENT);

  push.onReceive(handler);

  expect(handler.mock.calls).toEqual([[NOTICE]]);
});

test('the notice that launched the app is delivered once, though iOS reports it twice', async () => {
  const initialNotification = { notification: { data: { notice: JSON.stringify(NOTICE) } } };
  const { push, emitEvent } = setUpPushService('ios', { initialNotification });
  const handler = jest.fn();

  push.onReceive(handler);
  await flushPromises();
  expect(handler.mock.calls).toEqual([[NOTICE]]);
  emitEvent(PRESS_EVENT);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a dismissal is not delivered as a tap', () => {
  const { push, emitEvent } = setUpPushService('ios');
  const handler = jest.fn();
  push.onReceive(handler);

  emitEvent(DISMISS_EVENT);

  expect(handler).not.toHaveBeenCalled();
});

test("a change of language renames the app's Android channels", async () => {
  const { nativeModule } = setUpPushService('android');

  jest.requireActual('../../../../test/support/testLocalization').activateTestLocale('de-DE');
  await flushPromises();

  expect(nativeModule.createChannel.mock.calls).toMatchObject([
    [{ id: 'chat', name: 'Nachrichten' }],
  ]);
});
