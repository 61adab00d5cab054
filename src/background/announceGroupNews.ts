import { feedRoutes } from '@wayfellow/core/contracts/feed';
import type { Group } from '@wayfellow/core/contracts/groups';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import type { Account } from '@/client/account';
import {
  buildChatAnnouncement,
  buildSeasonAnnouncement,
} from '@/features/notices/groupAnnouncements';
import { getNotifier, type NoticeServices } from '@/features/notices/notifier';

/** Reports unread chat and new seasons in the groups that the member has not muted. */
export async function announceGroupNews(
  services: NoticeServices,
  account: Account,
  groups: readonly Group[],
): Promise<void> {
  const { api } = account;
  const notifier = getNotifier(services, account);
  const { feeds } = await api.call(feedRoutes.listFeedSummaries);
  const unmutedGroups = groups.flatMap((group) => {
    const feed = feeds.find(({ groupId }) => groupId === group.id);
    return feed && !feed.muted ? [{ ...group, ...feed }] : [];
  });

  await notifier.announce(buildChatAnnouncement(unmutedGroups));
  for (const group of unmutedGroups) {
    const { seasons } = await api.call(seasonRoutes.listSeasons, { params: { id: group.id } });
    for (const season of seasons) {
      await notifier.announce(buildSeasonAnnouncement(group, season, services.clock.now()));
    }
  }
}
