import type * as Notifee from '@notifee/react-native';
import type { Clock } from '@wayfellow/core/clock';
import { t } from 'i18next';
import { activeLocale } from '@/locales/activeLocale';
import { palettes } from '@/theme';
import {
  NOTICE_KINDS,
  type Notice,
  type NoticeKey,
  type NoticeKind,
  type PushService,
} from '../pushService';
import { listenForTaps } from './notifeeTaps';

type NotifeeLibrary = Pick<
  typeof Notifee,
  'default' | 'AlarmType' | 'AndroidStyle' | 'AuthorizationStatus' | 'EventType' | 'TriggerType'
>;

/** The drawable that plugins/withNotificationIcon.ts adds. */
const SMALL_ICON = 'notification_icon';

function getNotificationId({ kind, id }: NoticeKey): string {
  return `${kind}:${id}`;
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

interface NotifeeOptions {
  library: NotifeeLibrary;
  clock: Clock;
  platform: string;
  openSettings(): Promise<void>;
}

/** Call once, at the top level of the entry file: it registers the background event handler. */
export function createNotifeePushService(options: NotifeeOptions): PushService {
  const { library, clock, platform, openSettings } = options;
  const { default: notifee, AlarmType, AndroidStyle, AuthorizationStatus, TriggerType } = library;

  function isAuthorized({ authorizationStatus }: Notifee.NotificationSettings): boolean {
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  async function isAllowed(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  /** Android renders a title and a body as HTML, and both can hold a group's name. */
  function toDisplayText(text: string): string {
    return platform === 'android' ? escapeHtml(text) : text;
  }

  function createChannel(kind: NoticeKind): Promise<string> {
    const name = t(`kinds.${kind}.label`, { ns: 'notices' });
    return notifee.createChannel({ id: kind, name, sound: 'default' });
  }

  /** Android's settings show the names. Creating a channel again renames it. */
  async function renameChannels(): Promise<void> {
    for (const { id } of await notifee.getChannels()) {
      const kind = NOTICE_KINDS.find((noticeKind) => noticeKind === id);
      if (kind) await createChannel(kind);
    }
  }

  function toNotification(notice: Notice): Notifee.Notification {
    const body = toDisplayText(notice.body);
    return {
      id: getNotificationId(notice),
      title: toDisplayText(notice.title),
      body,
      data: { notice: JSON.stringify(notice) },
      ios: { sound: 'default', threadId: notice.kind },
      android: {
        channelId: notice.kind,
        smallIcon: SMALL_ICON,
        color: palettes.light.accent,
        style: { type: AndroidStyle.BIGTEXT, text: body },
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    };
  }

  activeLocale.subscribe(() =>
    renameChannels().catch((error: unknown) => console.warn('Could not rename channels', error)),
  );

  return {
    register: async () => isAuthorized(await notifee.requestPermission()),
    isAllowed,
    onReceive: listenForTaps(library, clock),
    async show(notice) {
      // iOS rejects a notice that it has no permission to show.
      if (!(await isAllowed())) return;
      await createChannel(notice.kind);
      await notifee.displayNotification(toNotification(notice));
    },
    async replaceSchedule(kind, notices) {
      // Scheduling an id again replaces it, so only the others are cancelled.
      const keptIds = notices.map(getNotificationId);
      for (const id of await notifee.getTriggerNotificationIds()) {
        const isObsolete = id.startsWith(`${kind}:`) && !keptIds.includes(id);
        if (isObsolete) await notifee.cancelTriggerNotification(id);
      }
      if (notices.length === 0 || !(await isAllowed())) return;
      await createChannel(kind);
      for (const notice of notices) {
        await notifee.createTriggerNotification(toNotification(notice), {
          type: TriggerType.TIMESTAMP,
          timestamp: notice.showAt,
          // Fires while the phone dozes, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },
    dismiss: (notice) => notifee.cancelDisplayedNotification(getNotificationId(notice)),
    cancelAll: () => notifee.cancelAllNotifications(),
    openSettings,
  };
}
