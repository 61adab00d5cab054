import { QueriesObserver } from '@tanstack/query-core';
import { sumBy } from '@wayfellow/core/collections';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wayfellow/core/dates';
import type { Account } from '@/client/account';
import { toLocalDate } from '@/lib/format';
import {
  createBadgesQuery,
  createMostImprovedQuery,
  createRecapQuery,
  createTrailQuery,
} from '@/queries/motivation';
import { createOverviewQuery } from '@/queries/overview';
import type { QueryDefinition } from '@/queries/queryContext';
import { createLeaderboardQuery } from '@/queries/scores';
import { createWalkRecords } from '../../dev/walkRecords';
import { createGroup } from './testGroups';
import { sendChat } from './testMessages';
import { createTestPhone, type TestPhone } from './testPhone';
import type { TestServer } from './testServer';
import { openNodeSocket } from './testSocket';

export const REQUEST_TARGETS = { launch: 5, oneSync: 55, idleViewer: 30 };
export const GROUP_SIZE = 50;
export const STEPS_PER_WALK = 1000;

/** From the scenario's start: two earlier walks, one that evening and one the next morning. */
const WALK_OFFSETS_MS = [-200 * MINUTE_MS, -3 * HOUR_MS, 4 * HOUR_MS, 17 * HOUR_MS];

/** Covers every coalescing delay, and ends before the idle prefetch starts. */
const SETTLE_MS = 2 * SECOND_MS;
/** Longer than any pause within the idle prefetch. */
const PREFETCH_GAP_MS = 5 * SECOND_MS;

/** Lets the apps' timers run for `durationMs`, in real or in fake time. */
export type AdvanceTime = (durationMs: number, isBusy: () => boolean) => Promise<void>;

/** What each screen observes beyond the account's own queries. `homeRequests.test.tsx` checks Home's. */
const SCREEN_QUERIES = {
  home: (account: Account, today: string) => [createOverviewQuery(account, today)],
  leaderboard: (account: Account, today: string, groupId: string) => [
    createLeaderboardQuery(account, groupId, 'today', today),
    createRecapQuery(account, groupId),
    createMostImprovedQuery(account, groupId),
    createTrailQuery(account, groupId),
  ],
};

/** Counts the HTTP requests of the real client, without React, against the real server. */
export function createRequestScenarios(server: TestServer, advanceTime: AdvanceTime) {
  const startTime = server.clock.now();
  const accounts: Account[] = [];
  let pendingCount = 0;
  let sentCount = 0;

  const waitFor = (durationMs: number) => advanceTime(durationMs, () => pendingCount > 0);

  async function waitForPrefetch() {
    for (let previousCount = -1; previousCount !== sentCount;) {
      previousCount = sentCount;
      await waitFor(PREFETCH_GAP_MS);
    }
  }

  /** Returns the requests since the previous call. */
  const takeRequests = (phone: TestPhone) =>
    phone.requests.splice(0).map(({ method, url }) => `${method!.toUpperCase()} ${url}`);

  function openSocket(url: string, token: string) {
    pendingCount += 1;
    const socket = openNodeSocket(url, token);
    void new Promise((resolve) => socket.once('message', resolve).once('close', resolve)).then(
      () => (pendingCount -= 1),
    );
    return socket;
  }

  function setWalkCount(phone: TestPhone, walkCount: number) {
    const records = WALK_OFFSETS_MS.slice(0, walkCount).map((offsetMs) => {
      const start = startTime + offsetMs;
      return createWalkRecords('Phone', { start, end: start + 10 * MINUTE_MS }, STEPS_PER_WALK);
    });
    phone.setHealthRecords(records.flat());
  }

  async function createPhone(name: string) {
    const phone = await createTestPhone({ ...server, openSocket }, name);
    // Reminders need data too.
    phone.services.push.isAllowed = async () => true;
    phone.setInterceptor((config, send) => {
      pendingCount += 1;
      sentCount += 1;
      return send(config).finally(() => (pendingCount -= 1));
    });
    setWalkCount(phone, 1);
    return phone;
  }

  async function openApp(phone: TestPhone, screen: keyof typeof SCREEN_QUERIES, groupId = '') {
    phone.setForeground(true);
    const account = await phone.launchApp();
    accounts.push(account);
    const today = toLocalDate(server.clock.now());
    const queries = SCREEN_QUERIES[screen](account, today, groupId) as QueryDefinition<unknown>[];
    const observer = new QueriesObserver(account.queryClient, queries);
    observer.subscribe(() => undefined);
    return { phone, account, getShownData: () => observer.getCurrentResult()[0]!.data };
  }

  /**
   * Five launches: without a cache, after a walk and a message in each group, with nothing new,
   * hours later, and the next morning with new steps on both days.
   */
  async function measureLaunches(groupCount: number) {
    const [phone, friend] = [await createPhone('Ana'), await createPhone('Ben')];
    const groups = [];
    for (let index = 0; index < groupCount; index += 1)
      groups.push(await createGroup(phone, [friend], `Group ${index}`));

    async function measureLaunch() {
      takeRequests(phone);
      const { account, getShownData } = await openApp(phone, 'home');
      await waitFor(SETTLE_MS);
      const launch = { requests: takeRequests(phone), shownData: getShownData() };
      await waitForPrefetch();
      await account.saveQueryCache();
      account.stop();
      const badges = account.queryClient.getQueryData(createBadgesQuery(account).queryKey);
      return { ...launch, badges, prefetchRequests: takeRequests(phone) };
    }

    const first = await measureLaunch();
    setWalkCount(phone, 2);
    for (const { id } of groups) await sendChat(friend, id, 'Morning!');
    const [changed, unchanged] = [await measureLaunch(), await measureLaunch()];
    server.clock.setTime(startTime + 2 * HOUR_MS);
    const expiredToken = await measureLaunch();
    server.clock.setTime(startTime + 18 * HOUR_MS);
    setWalkCount(phone, 4);
    return { first, changed, unchanged, expiredToken, nextMorning: await measureLaunch() };
  }

  /** A full group in which the owner's app is open on `screen`. */
  async function openFullGroup(screen: keyof typeof SCREEN_QUERIES) {
    const phones = await Promise.all(
      Array.from({ length: GROUP_SIZE }, (_, index) => createPhone(`Walker${index}`)),
    );
    const { id } = await createGroup(phones[0]!, phones.slice(1));
    const viewer = await openApp(phones[0]!, screen, id);
    return { viewer, friendPhones: phones.slice(1) };
  }

  async function measureOneSync() {
    const { viewer, friendPhones } = await openFullGroup('home');
    const friends = await Promise.all(friendPhones.map((phone) => openApp(phone, 'home')));
    const takeCount = () => sumBy([viewer, ...friends], ({ phone }) => takeRequests(phone).length);
    await waitForPrefetch();
    takeCount();

    setWalkCount(viewer.phone, 2);
    await viewer.account.healthSync.sync();
    await waitFor(10 * SECOND_MS);
    return { requestCount: takeCount(), shownData: friends.map((app) => app.getShownData()) };
  }

  /** The count includes the refetches that follow the minute. */
  async function measureIdleViewer(screen: keyof typeof SCREEN_QUERIES) {
    const { viewer, friendPhones } = await openFullGroup(screen);
    for (const phone of friendPhones) setWalkCount(phone, 2);
    const friendAccounts = await Promise.all(friendPhones.map((phone) => phone.launchApp()));
    accounts.push(...friendAccounts);
    await waitForPrefetch();
    takeRequests(viewer.phone);

    for (const { healthSync } of friendAccounts)
      await Promise.all([healthSync.sync(), waitFor(MINUTE_MS / friendAccounts.length)]);
    await waitFor(10 * SECOND_MS);
    return { requestCount: takeRequests(viewer.phone).length, shownData: viewer.getShownData() };
  }

  return {
    measureLaunches,
    measureOneSync,
    measureIdleViewer,
    stopApps: () => accounts.forEach((account) => account.stop()),
  };
}
