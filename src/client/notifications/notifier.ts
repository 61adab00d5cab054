import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialRunner } from '@/lib/serialRunner';
import { createStoredValue } from '@/lib/storedValue';
import type { ClientServices, KeyValueStorage } from '@/services/clientServices';
import type { Notice, NoticeKey, NoticeKind, ScheduledNotice } from '@/services/pushService';
import { createNoticePreferenceStore, type NoticePreferenceStore } from './noticePreferences';
import { isQuietTime } from './noticeTimes';

/** A notice and the events that it reports. It is shown only if one of them is new. */
export interface Announcement {
  eventKeys: string[];
  notice: Notice;
}

/** Wraps the PushService: applies the preferences and quiet hours, and deduplicates events. */
export interface Notifier {
  preferences: NoticePreferenceStore;
  /** Whether the system allows notices; null until it has been read. */
  permission: StoreApi<boolean | null>;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  announce(announcement: Announcement | undefined): Promise<void>;
  replaceSchedule(kind: NoticeKind, notices: readonly ScheduledNotice[]): Promise<void>;
  dismiss(notice: NoticeKey): Promise<void>;
  setKindEnabled(kind: NoticeKind, isEnabled: boolean): Promise<void>;
  /** Cancels every notice and ignores later calls, such as a refresh that outlives a sign-out. */
  close(): Promise<void>;
}

const MAX_STORED_EVENT_KEYS = 500;

export function createNotifier(
  { clock, push }: Pick<ClientServices, 'clock' | 'push'>,
  storage: KeyValueStorage,
): Notifier {
  const preferences = createNoticePreferenceStore(storage);
  const permission = createStore<boolean | null>(() => null);
  const storedEventKeys = createStoredValue<string[]>(storage, 'announcedEvents');
  const runSerially = createSerialRunner();
  let isClosed = false;

  /** Tasks run one at a time, because the app and a background sync can report the same event. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    return isClosed ? Promise.resolve() : runSerially(task);
  }

  async function showIfNew({ eventKeys, notice }: Announcement): Promise<void> {
    // The events stay new, so a sync in the morning reports those that still hold.
    if (isQuietTime(clock.now())) return;
    const knownKeys = (await storedEventKeys.read()) ?? [];
    const newKeys = eventKeys.filter((key) => !knownKeys.includes(key));
    if (newKeys.length === 0) return;
    if ((await preferences.read())[notice.kind]) await push.show(notice);
    await storedEventKeys.write([...knownKeys, ...newKeys].slice(-MAX_STORED_EVENT_KEYS));
  }

  function replaceSchedule(kind: NoticeKind, notices: readonly ScheduledNotice[]): Promise<void> {
    return enqueueTask(async () => {
      const isEnabled = (await preferences.read())[kind];
      await push.replaceSchedule(kind, isEnabled ? notices : []);
    });
  }

  return {
    preferences,
    permission,
    replaceSchedule,
    async announce(announcement) {
      if (announcement) await enqueueTask(() => showIfNew(announcement));
    },
    dismiss: (notice) => enqueueTask(() => push.dismiss(notice)),
    async refreshPermission() {
      permission.setState(await push.isAllowed());
    },
    async requestPermission() {
      permission.setState(await push.register());
      await preferences.update({ hasRequestedPermission: true });
    },
    async setKindEnabled(kind, isEnabled) {
      await preferences.update({ [kind]: isEnabled });
      if (!isEnabled) await replaceSchedule(kind, []);
    },
    close() {
      const cancellation = enqueueTask(() => push.cancelAll());
      isClosed = true;
      return cancellation;
    },
  };
}
