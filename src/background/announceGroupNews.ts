import type { Clock } from '@wayfellow/core/clock';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import type { Group } from '@wayfellow/core/contracts/groups';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import type { Account } from '@/client/account';
import {
  buildChatAnnouncement,
  buildSeasonAnnouncement,
  dismissReadChat,
  getNewSeasonCutoff,
} from '@/client/notifications/groupAnnouncements';

/** Reports unread chat and new seasons in the groups that the member has not muted. */
export async function announceGroupNews(
  { api, notifier }: Account,
  groups: readonly Group[],
  clock: Clock,
): Promise<void> {
  const { feeds } = await api.call(feedRoutes.listFeedSummaries);
  const unmutedGroups = groups.flatMap((group) => {
    const feed = feeds.find(({ groupId }) => groupId === group.id);
    return feed && !feed.muted ? [{ ...group, ...feed }] : [];
  });

  await dismissReadChat(notifier, feeds);
  await notifier.announce(buildChatAnnouncement(unmutedGroups));
  for (const group of unmutedGroups) {
    const { seasons } = await api.call(seasonRoutes.listSeasons, {
      params: { id: group.id },
      query: { startsAfter: getNewSeasonCutoff(clock.now()) },
    });
    for (const season of seasons) {
      await notifier.announce(buildSeasonAnnouncement(group, season, clock.now()));
    }
  }
}
