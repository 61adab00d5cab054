import type { FeedSummary } from '@wayfellow/core/contracts/feed';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { Season } from '@wayfellow/core/contracts/seasons';
import { addDays, DAY_MS, toUtcDate, type IsoDate } from '@wayfellow/core/dates';
import { t } from 'i18next';
import { formatDate, formatUnreadCount } from '@/lib/format';
import type { NoticeKey } from '@/services/pushService';
import type { Announcement, Notifier } from './notifier';

type GroupChat = Pick<Group, 'id' | 'name'> & Pick<FeedSummary, 'unreadCount' | 'latestUnreadAt'>;

/** An older season is not announced, for example to someone who has just joined the group. */
const MAX_SEASON_AGE_MS = 3 * DAY_MS;

/** Every season that is new at `now` starts after this date, whatever its owner's time zone. */
export function getNewSeasonCutoff(now: number): IsoDate {
  return addDays(toUtcDate(now - MAX_SEASON_AGE_MS), -2);
}

const CHAT_NOTICE_KEY: NoticeKey = { id: 'chat', kind: 'chat' };

/** Removes the chat notice once everything has been read, on this phone or on another. */
export async function dismissReadChat(
  notifier: Notifier,
  summaries: readonly FeedSummary[],
): Promise<void> {
  if (summaries.every(({ unreadCount, muted }) => unreadCount === 0 || muted))
    await notifier.dismiss(CHAT_NOTICE_KEY);
}

/** One notice for all groups. It quotes no message, since a lock screen is not private. */
export function buildChatAnnouncement(groups: readonly GroupChat[]): Announcement | undefined {
  const unreadGroups = groups.filter(({ unreadCount }) => unreadCount > 0);
  const [firstGroup] = unreadGroups;
  if (!firstGroup) return undefined;

  const count = firstGroup.unreadCount;
  const value = formatUnreadCount(count);
  const content =
    unreadGroups.length === 1
      ? {
          title: firstGroup.name,
          body: t('chat.oneGroup', { ns: 'notices', count, value }),
          path: `/group/${firstGroup.id}?tab=feed`,
        }
      : {
          title: t('chat.title', { ns: 'notices' }),
          body: t('chat.manyGroups', { ns: 'notices', count: unreadGroups.length }),
          path: '/',
        };
  return {
    eventKeys: unreadGroups.map(({ id, latestUnreadAt }) => `chat.${id}.${latestUnreadAt}`),
    notice: { ...CHAT_NOTICE_KEY, ...content },
  };
}

/** The owner set the season up, and gets no notice. */
export function buildSeasonAnnouncement(
  group: Pick<Group, 'id' | 'name' | 'role'>,
  season: Pick<Season, 'id' | 'status' | 'startDate' | 'createdAt'>,
  now: number,
): Announcement | undefined {
  const isNew = now - Date.parse(season.createdAt) < MAX_SEASON_AGE_MS;
  if (!isNew || group.role === 'owner') return undefined;
  const eventKey = `season.${season.id}`;
  return {
    eventKeys: [eventKey],
    notice: {
      id: eventKey,
      kind: 'newSeason',
      // The season's type stays off the lock screen, because it can be a Weight Journey.
      title: t('newSeason.title', { ns: 'notices', groupName: group.name }),
      body:
        season.status === 'scheduled'
          ? t('newSeason.starts', { ns: 'notices', date: formatDate(season.startDate, 'long') })
          : t('newSeason.started', { ns: 'notices' }),
      path: '/season',
      groupId: group.id,
    },
  };
}
