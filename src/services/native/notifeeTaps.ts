import type * as Notifee from '@notifee/react-native';
import type { Clock } from '@wayfellow/core/clock';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { Notice, PushService } from '../pushService';

/** The tap that launches the app arrives both as an event and as the initial notification. */
const DUPLICATE_TAP_WINDOW_MS = 10 * SECOND_MS;

/** Keeps a tap until the app is ready to handle it. Notifee needs its listeners set at launch. */
export function listenForTaps(
  library: Pick<typeof Notifee, 'default' | 'EventType'>,
  clock: Clock,
): PushService['onReceive'] {
  const notifee = library.default;
  let handler: ((notice: Notice) => void) | undefined;
  let pendingNotice: Notice | undefined;
  let lastTap = { noticeJson: '', tappedAt: 0 };

  function deliverPendingNotice(): void {
    if (!handler || !pendingNotice) return;
    const notice = pendingNotice;
    pendingNotice = undefined;
    handler(notice);
  }

  function recordTap(notification: Notifee.Notification | undefined): void {
    const noticeJson = notification?.data?.notice;
    if (typeof noticeJson !== 'string') return;
    const tappedAt = clock.now();
    const isRecent = tappedAt - lastTap.tappedAt < DUPLICATE_TAP_WINDOW_MS;
    if (isRecent && noticeJson === lastTap.noticeJson) return;
    lastTap = { noticeJson, tappedAt };
    pendingNotice = JSON.parse(noticeJson) as Notice;
    deliverPendingNotice();
  }

  async function handleEvent({ type, detail }: Notifee.Event): Promise<void> {
    if (type === library.EventType.PRESS) recordTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  let hasReadInitialNotification = false;

  return (nextHandler) => {
    handler = nextHandler;
    // Android keeps returning the initial notification for as long as its activity lives.
    if (!hasReadInitialNotification && !pendingNotice) {
      void notifee.getInitialNotification().then((initial) => recordTap(initial?.notification));
    }
    hasReadInitialNotification = true;
    deliverPendingNotice();
    return () => {
      handler = undefined;
    };
  };
}
