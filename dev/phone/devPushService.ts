import { SECOND_MS } from '@wayfellow/core/dates';
import type { Notice, PushService, ScheduledNotice } from '@/services/pushService';
import { devClock } from './devClock';
import { defineDeviceState } from './deviceState';

type NoticePermission = 'notRequested' | 'granted' | 'denied';

const noticePermissionState = defineDeviceState<NoticePermission>(
  'noticePermission',
  'notRequested',
);
/** Newest first. */
export const shownNoticesState = defineDeviceState<Notice[]>('shownNotices', []);
export const scheduledNoticesState = defineDeviceState<ScheduledNotice[]>('scheduledNotices', []);
const tappedNoticeState = defineDeviceState<Notice | null>('tappedNotice', null);

function listOtherShownNotices(notice: Notice): Notice[] {
  return shownNoticesState.get().filter(({ id }) => id !== notice.id);
}

function showNotice(notice: Notice): void {
  if (noticePermissionState.get() !== 'granted') return;
  shownNoticesState.set([notice, ...listOtherShownNotices(notice)]);
}

function showDueNotices(): void {
  const now = devClock.now();
  const dueNotices = scheduledNoticesState.get().filter(({ showAt }) => showAt <= now);
  if (dueNotices.length === 0) return;
  scheduledNoticesState.set(scheduledNoticesState.get().filter(({ showAt }) => showAt > now));
  dueNotices.forEach(showNotice);
}

export function tapNotice(notice: Notice): void {
  shownNoticesState.set(listOtherShownNotices(notice));
  tappedNoticeState.set(notice);
}

export const devPushService: PushService = {
  async register() {
    if (noticePermissionState.get() === 'notRequested') noticePermissionState.set('granted');
    return devPushService.isAllowed();
  },
  isAllowed: async () => noticePermissionState.get() === 'granted',
  onReceive(handler) {
    function deliverTap(): void {
      const notice = tappedNoticeState.get();
      if (!notice) return;
      tappedNoticeState.set(null);
      handler(notice);
    }
    deliverTap();
    const unsubscribe = tappedNoticeState.subscribe(deliverTap);
    // Stands in for the system's alarms, on the dev clock.
    const alarmTimer = setInterval(showDueNotices, SECOND_MS);
    return () => {
      unsubscribe();
      clearInterval(alarmTimer);
    };
  },
  show: async (notice) => showNotice(notice),
  async replaceSchedule(kind, notices) {
    showDueNotices();
    const otherNotices = scheduledNoticesState.get().filter((notice) => notice.kind !== kind);
    scheduledNoticesState.set(
      [...otherNotices, ...notices].sort((first, second) => first.showAt - second.showAt),
    );
  },
  async dismiss({ kind, id }) {
    shownNoticesState.set(
      shownNoticesState.get().filter((notice) => notice.kind !== kind || notice.id !== id),
    );
  },
  async cancelAll() {
    shownNoticesState.set([]);
    scheduledNoticesState.set([]);
  },
  async openSettings() {
    noticePermissionState.set('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
