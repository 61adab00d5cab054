import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { feedRoutes, MAX_FEED_PAGE_SIZE } from '@wayfellow/core/contracts/feed';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { homeRoutes, type GroupOverview } from '@wayfellow/core/contracts/home';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { getWeekEnd } from '@wayfellow/core/dates';
import { listMostActiveFriends, rankViewer } from '@wayfellow/core/overview';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import type { AddFakeRoute, FakeState, ReadFakeRoute } from './fakeState';

/** Composed from the other routes' handlers, so a test that replaces one of those changes Home too. */
export function addHomeRoutes(
  addRoute: AddFakeRoute,
  readRoute: ReadFakeRoute,
  state: FakeState,
  getBlockedIds: (userId: string) => string[],
) {
  function getGroupOverview(groupId: string, viewer: User): GroupOverview {
    const request = { viewer, params: { id: groupId } };
    const listRows = (period: string) =>
      readRoute(scoreRoutes.getLeaderboard, { ...request, query: { period } })!.rows;
    const challenges = readRoute(scoreRoutes.getChallenges, request)!;
    const season = [...state.seasons.values()].find(
      (candidate) =>
        candidate.groupId === groupId &&
        candidate.type === 'championship' &&
        getSeasonStatus(candidate, state.getToday()) === 'active',
    );
    const rankedRows = listRows(season ? 'season' : 'week');
    const members = listRows('today').map((row) => ({
      ...row,
      points: rankedRows.find(({ userId }) => userId === row.userId)?.points ?? 0,
      isBlocked: getBlockedIds(viewer.id).includes(row.userId),
    }));
    const { messages } = readRoute(feedRoutes.listMessages, {
      ...request,
      query: { limit: MAX_FEED_PAGE_SIZE },
    })!;
    return {
      groupId,
      challenges,
      standing: {
        season: season ? { id: season.id, name: season.name ?? null } : null,
        endDate: season?.endDate ?? getWeekEnd(state.getToday()),
        ...rankViewer(members, viewer.id),
      },
      friends: listMostActiveFriends(members, viewer.id, challenges.daily.metric),
      recentResult: null,
      latestMessage: messages.find(({ hidden }) => !hidden) ?? null,
    };
  }

  addRoute(homeRoutes.getOverview, ({ viewer }) => ({
    date: state.getToday(),
    readAt: state.getNow(),
    goal: readRoute(goalRoutes.getStepGoal, { viewer })!,
    groups: [...state.groups.values()]
      .filter(({ joinedAtByUserId }) => joinedAtByUserId.has(viewer.id))
      .map(({ id }) => getGroupOverview(id, viewer)),
  }));
  addRoute(imageRoutes.listProfilePhotos, () => ({ photos: [] }));
  addRoute(homeRoutes.getHome, (request) => ({
    user: readRoute(accountRoutes.getMe, request)!,
    groups: readRoute(groupRoutes.listGroups, request)!.groups,
    feeds: readRoute(feedRoutes.listFeedSummaries, request)!.feeds,
    cheers: readRoute(cheerRoutes.getCheers, request) ?? { received: [], cheeredUserIds: [] },
    photos: readRoute(imageRoutes.listProfilePhotos, request)!.photos,
    overview: readRoute(homeRoutes.getOverview, request)!,
  }));
}
