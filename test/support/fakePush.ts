import type { Notice, NoticeKey, NoticeKind, ScheduledNotice } from '@/services/pushService';

/** A PushService that records what it is asked to show and schedule. It reports no permission. */
export function createFakePush() {
  const push = {
    shown: [] as Notice[],
    scheduled: [] as ScheduledNotice[],
    register: async () => false,
    isAllowed: async () => false,
    onReceive: () => () => undefined,
    async openSettings() {},
    show: async (notice: Notice) => void push.shown.push(notice),
    async replaceSchedule(kind: NoticeKind, notices: ScheduledNotice[]) {
      push.scheduled = [...push.scheduled.filter((notice) => notice.kind !== kind), ...notices];
    },
    async dismiss({ id }: NoticeKey) {
      push.shown = push.shown.filter((notice) => notice.id !== id);
    },
    async cancelAll() {
      push.shown = [];
      push.scheduled = [];
    },
  };
  return push;
}
