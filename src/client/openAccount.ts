import type { User } from '@wayfellow/core/contracts/accounts';
import type { Group } from '@wayfellow/core/contracts/groups';
import { SECOND_MS } from '@wayfellow/core/dates';
import { createStore } from 'zustand/vanilla';
import { holdHomeBatch } from '@/api/fetchHomePart';
import type { Session } from '@/api/session';
import { createSocketClient } from '@/api/socketClient';
import { createVerdictTracker } from '@/api/verdictTracker';
import { subscribeToGroups } from '@/queries/groups';
import { createRefreshScheduler } from '@/queries/refreshScheduler';
import { registerInvalidation } from '@/queries/registerInvalidation';
import { cacheWeighIn } from '@/queries/weightHistory';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';
import { createAccountStorage } from './accountStorage';
import { createFeedSync } from './feed/feedSync';
import { openHealthSettings } from './health/healthSettings';
import { createHealthSync, isSyncRunning } from './health/healthSync';
import { startLifecycle, startWording } from './lifecycle';
import { createSessionController } from './liveSession/sessionController';
import { openLocalStores } from './localStores';
import { createNotifier } from './notifications/notifier';
import { createProfile } from './profile';
import { openQueryCache } from './queryCache';
import { createWriteQueue } from './queue/writeQueue';
import { createTimeZoneReporter } from './timeZoneReporter';
import { openUnsentStorage } from './unsentStorage';

export type SessionOrigin = 'signIn' | 'restored';

const MAX_SYNC_WAIT_MS = 3 * SECOND_MS;

function saveGroupNames({ groupNames, queue }: Account, groups: readonly Group[]): void {
  const { writes } = queue.store.getState();
  const queuedEntries = Object.entries(groupNames.getState()).filter(([groupId]) =>
    writes.some(({ payload }) => 'groupId' in payload && payload.groupId === groupId),
  );
  groupNames.setState(
    Object.fromEntries([...queuedEntries, ...groups.map(({ id, name }) => [id, name])]),
    true,
  );
}

/** Connects the account's parts to each other. These subscriptions end with the parts. */
function connectParts(account: Account): void {
  const { socket, queue, feeds, profile, healthSync, liveOnly, refreshScheduler } = account;
  registerInvalidation(account);
  subscribeToGroups(account, (groups) => {
    const groupIds = groups.map(({ id }) => id);
    socket.setRooms(groupIds);
    void feeds.retainGroups(groupIds);
    saveGroupNames(account, groups);
  });
  // Saved before the write leaves the queue, so that the weigh-in is always in one of the two.
  queue.subscribeToSent('weighIn', (weighIn, change) => {
    cacheWeighIn(account, change.date, weighIn);
    return account.saveQueryCache();
  });
  // The server is reachable again, so the queue need not wait for its backoff.
  socket.subscribe('resync', queue.flush);
  socket.subscribe('rejected', (user) => profile.store.setState(user));
  // A sync may outdate the scores again, so one refetch follows it.
  healthSync.store.subscribe(({ status }, previous) => {
    if (status !== previous.status)
      refreshScheduler.pause(isSyncRunning(status) ? MAX_SYNC_WAIT_MS : 0);
  });
  // Granting access clears the choice, so that a later revocation shows the banner again.
  healthSync.store.subscribe(({ access }, previous) => {
    if (access === 'granted' && previous.access !== access)
      liveOnly.setState({ isLiveOnly: false });
  });
}

/** Restores the account's stored state without using the network. */
export async function openAccount(
  services: ClientServices,
  session: Session,
  user: User,
  origin: SessionOrigin,
): Promise<Account> {
  const { clock } = services;
  const { api } = session;
  const profile = createProfile(api, user);
  const { storage, eraseCache, eraseData, eraseAll } = createAccountStorage(
    services.storage,
    user.id,
  );
  // Each `await` is a round trip to the native storage, and the splash screen waits for all of them.
  const [unsentStorage, queryCache, settings] = await Promise.all([
    openUnsentStorage(storage, clock),
    openQueryCache(storage),
    // A restored session without settings is from phone store 1, where it was already syncing.
    openHealthSettings(storage, services.createId, origin === 'signIn' ? 'pending' : 'granted'),
  ]);
  const socket = createSocketClient(services, session);
  const verdicts = createVerdictTracker(api, socket);
  const writeContext = {
    services,
    api,
    verdicts,
    reportTimeZone: createTimeZoneReporter(services, storage, profile),
  };
  const [queue, localStores, healthSync] = await Promise.all([
    createWriteQueue(writeContext, unsentStorage),
    openLocalStores(storage, unsentStorage),
    createHealthSync({ ...writeContext, storage, profile, settings }),
  ]);
  const feeds = await createFeedSync({ api, storage, clock, socket, queue });
  // The first screen mounts before `start`, and its queries share one request with the account's.
  const sendHomeBatch = holdHomeBatch(api);
  let stopLifecycle: Unsubscribe | undefined;
  let canStart = true;

  const account: Account = {
    ...localStores,
    userId: user.id,
    api,
    session,
    isServerReachable: createStore<boolean>(() => true),
    profile,
    storage,
    unsentStorage,
    socket,
    verdicts,
    queue,
    feeds,
    healthSync,
    queryClient: queryCache.queryClient,
    refreshScheduler: createRefreshScheduler(queryCache.queryClient),
    saveQueryCache: queryCache.save,
    liveSession: createSessionController({
      services,
      account: { storage, unsentStorage, queue, verdicts },
    }),
    notifier: createNotifier(services, storage),
    start() {
      if (!canStart) return;
      canStart = false;
      stopLifecycle = startLifecycle(services, account);
      sendHomeBatch();
      void queue.flush();
    },
    stop() {
      canStart = false;
      stopWording();
      stopLifecycle?.();
      session.end();
      queue.stop();
      socket.disconnect();
      verdicts.stop();
      account.refreshScheduler.stop();
      queryCache.stop();
    },
    eraseCache,
    async erase({ keepsSettings }) {
      await queue.discardAll();
      await (keepsSettings ? eraseData() : eraseAll());
    },
  };

  connectParts(account);
  const stopWording = startWording(account);
  return account;
}
