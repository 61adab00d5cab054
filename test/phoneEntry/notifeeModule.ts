import { Platform } from 'react-native';

const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;

/** `triggerTimes` holds each scheduled notification's time, by id. */
export function createNotifeeModule(triggerTimes: Map<string, number>) {
  let authorizationStatus = Platform.OS === 'ios' ? NOT_DETERMINED : DENIED;
  const getSettings = async () => ({ authorizationStatus, android: { alarm: 0 }, ios: {} });

  return {
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: getSettings,
    requestPermission() {
      authorizationStatus = AUTHORIZED;
      return getSettings();
    },
    getInitialNotification: async () => null,
    getTriggerNotificationIds: async () => [...triggerTimes.keys()],
    async createTriggerNotification({ id }: { id: string }, { timestamp }: { timestamp: number }) {
      triggerTimes.set(id, timestamp);
    },
    cancelTriggerNotification: async (id: string) => void triggerTimes.delete(id),
    cancelAllNotifications: async () => triggerTimes.clear(),
    getChannels: async () => [],
    async createChannel() {},
    async displayNotification() {},
    async cancelDisplayedNotification() {},
    // Android's form of the two single cancellations.
    async cancelAllNotificationsWithIds(ids: string[]) {
      for (const id of ids) triggerTimes.delete(id);
    },
  };
}
