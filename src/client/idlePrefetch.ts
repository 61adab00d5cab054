import type { Group } from '@wayfellow/core/contracts/groups';
import { HOUR_MS, SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { createLatestExportQuery } from '@/queries/exports';
import { createStepGoalQuery } from '@/queries/goals';
import {
  createMembersQuery,
  createTargetsQuery,
  getCachedGroups,
  subscribeToGroups,
} from '@/queries/groups';
import {
  createBadgesQuery,
  createMostImprovedQuery,
  createRecapQuery,
  createRecordsQuery,
  createTrailQuery,
} from '@/queries/motivation';
import { createPinnedMessageQuery } from '@/queries/pinnedMessage';
import type { QueryDefinition } from '@/queries/queryContext';
import { createBlocksQuery, createReviewInboxQuery } from '@/queries/safety';
import {
  createChallengesQuery,
  createLeaderboardQuery,
  createProgressQuery,
  createReceiptQuery,
  LEADERBOARD_PERIODS,
} from '@/queries/scores';
import { createSeasonsQuery, createStandingsQuery, getCachedSeasons } from '@/queries/seasons';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import { systemClock } from '@/services/systemClock';
import type { Account } from './account';
import { isFeedBehindSummary } from './feed/unreadState';

/** The pause before each group, which leaves the network and the request limit to the open screen. */
export const IDLE_DELAY_MS = 3 * SECOND_MS;
/** A screen refreshes its own data when it opens, so the offline copy can be this old. */
const MAX_COPY_AGE_MS = 6 * HOUR_MS;

/** The latest seasons, which include every scheduled and running one. */
const MAX_SEASON_COUNT = 6;

/** TanStack Query stamps its data with the system's clock, which is the default for `now`. */
export function isCopyOutdated(updatedAt: number, now = systemClock.now()): boolean {
  return now - updatedAt >= MAX_COPY_AGE_MS;
}

/** A generator, because the later queries depend on the responses to the earlier ones. */
function* listGroupQueries(
  account: Account,
  { id, role }: Group,
  today: IsoDate,
): Generator<unknown> {
  yield createTargetsQuery(account, id, today);
  yield createChallengesQuery(account, id, today);
  for (const period of LEADERBOARD_PERIODS)
    yield createLeaderboardQuery(account, id, period, today);
  yield createMembersQuery(account, id);
  yield createPinnedMessageQuery(account, id);
  yield createSeasonsQuery(account, id);
  for (const season of getCachedSeasons(account, id).slice(0, MAX_SEASON_COUNT))
    yield createStandingsQuery(account, id, season.id);
  yield createProgressQuery(account, id, today);
  yield createReceiptQuery(account, id, today);
  yield createTrailQuery(account, id);
  yield createMostImprovedQuery(account, id);
  yield createRecapQuery(account, id);
  if (role === 'owner') yield createReviewInboxQuery(account, id);
}

function listAccountQueries(account: Account, today: IsoDate): unknown[] {
  return [
    createStepGoalQuery(account, today),
    createBadgesQuery(account),
    createRecordsQuery(account),
    createBlocksQuery(account),
    createLatestExportQuery(account),
  ];
}

/** Fetches, one request at a time, what each screen needs in order to open without a connection. */
export function startIdlePrefetch(
  { clock, foreground, network }: ClientServices,
  account: Account,
): Unsubscribe {
  const { queryClient } = account;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentBatches: Iterable<unknown>[] = [];

  async function fetchNextBatch(batches: Iterable<unknown>[]): Promise<void> {
    for (const query of (batches.shift() ?? []) as Iterable<QueryDefinition<unknown>>) {
      if (batches !== currentBatches) return;
      const { dataUpdatedAt = 0 } = queryClient.getQueryState(query.queryKey) ?? {};
      if (!isCopyOutdated(dataUpdatedAt)) continue;
      await queryClient.prefetchQuery(query);
      if (!account.isServerReachable.getState()) return;
    }
    if (batches === currentBatches && batches.length > 0)
      timer = setTimeout(fetchNextBatch, IDLE_DELAY_MS, batches);
  }

  async function startRun(groups: readonly Group[], batches: Iterable<unknown>[]): Promise<void> {
    for (const { id } of groups) {
      const feed = account.feeds.getFeed(id);
      feed.watchCopy();
      const { updatedAt } = feed.store.getState();
      if (isFeedBehindSummary(account, id) || isCopyOutdated(updatedAt ?? 0, clock.now()))
        await feed.sync();
      if (batches !== currentBatches || !account.isServerReachable.getState()) return;
    }
    await fetchNextBatch(batches);
  }

  function stopRun(): void {
    clearTimeout(timer);
    currentBatches = [];
  }

  function restartRun(): void {
    stopRun();
    if (!foreground.isActive() || !network.isOnline()) return;
    const today = toLocalDate(clock.now());
    const groups = getCachedGroups(account) ?? [];
    currentBatches = [
      ...groups.map((group) => listGroupQueries(account, group, today)),
      listAccountQueries(account, today),
    ];
    timer = setTimeout(startRun, IDLE_DELAY_MS, groups, currentBatches);
  }

  return combineSubscriptions([
    subscribeToGroups(account, restartRun),
    foreground.subscribe(restartRun),
    network.subscribe(restartRun),
    account.isServerReachable.subscribe((isReachable) => isReachable && restartRun()),
    stopRun,
  ]);
}
