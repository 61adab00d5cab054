import type { User } from '@wayfellow/core/contracts/accounts';
import { RequestError } from '@/api/requestError';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { setPushWording } from '@/locales/setUpTranslations';
import { createOverviewQuery } from '@/queries/overview';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';
import { startBadgeRefresh } from './badgeRefresh';
import { startReadMarkerUpload } from './feed/readMarkers';
import { startIdlePrefetch } from './idlePrefetch';
import { startLanguageReport } from './languageReport';
import { startNotifications } from './notifications/startNotifications';
import { startPrefetching } from './prefetch';
import { hasFullAccess } from './profile';
import { startRecovery } from './recovery';
import { startWeightPrefetch } from './weightPrefetch';

/** Keeps the user record current, so that a suspension or a change on another phone applies here. */
function startProfileRefresh(
  { foreground }: ClientServices,
  { profile, session }: Account,
): Unsubscribe {
  function reloadUser(): void {
    // While offline, the stored record stays in use.
    profile.reload().catch(() => undefined);
  }

  if (foreground.isActive()) reloadUser();
  return combineSubscriptions([
    foreground.subscribe((isActive) => isActive && reloadUser()),
    session.subscribeToErrors((error) => {
      if (error instanceof RequestError && error.code === 'suspended') reloadUser();
    }),
  ]);
}

/** Connects and refreshes on each return to the foreground. A headless launch does none of this. */
function startForegroundWork(services: ClientServices, account: Account): Unsubscribe {
  const { clock, foreground, network } = services;
  const { socket, healthSync, notifier, liveSession, queryClient } = account;
  let stopPrefetching: Unsubscribe | undefined;

  function refreshData(): void {
    void healthSync.sync();
    void queryClient.prefetchQuery(createOverviewQuery(account, toLocalDate(clock.now())));
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  function handleForeground(): void {
    stopPrefetching ??= combineSubscriptions([
      startPrefetching(services, account),
      startIdlePrefetch(services, account),
      startWeightPrefetch(services, account),
      startBadgeRefresh(account),
    ]);
    socket.connect();
    refreshData();
    // Both permissions can change in the system's settings. A failed read keeps the last value.
    void Promise.allSettled([notifier.refreshPermission(), liveSession.refreshAccess()]);
  }

  if (foreground.isActive()) handleForeground();
  return combineSubscriptions([
    foreground.subscribe((isActive) => isActive && handleForeground()),
    network.subscribe((isOnline) => isOnline && foreground.isActive() && refreshData()),
    () => stopPrefetching?.(),
    socket.disconnect,
  ]);
}

export function startWording({ healthSync: { settings } }: Account): Unsubscribe {
  setPushWording(settings.getState().includesPushes);
  return combineSubscriptions([
    settings.subscribe(({ includesPushes }) => setPushWording(includesPushes)),
    () => setPushWording(false),
  ]);
}

/** Runs the account's work for as long as the user is past the gates and not suspended. */
export function startLifecycle(services: ClientServices, account: Account): Unsubscribe {
  let stopMemberWork: Unsubscribe | undefined;

  function applyUser(user: User): void {
    if (hasFullAccess(user)) {
      stopMemberWork ??= combineSubscriptions([
        account.liveSession.open(),
        startReadMarkerUpload(account),
        startNotifications(account, services.clock),
        startRecovery(services, account),
        startLanguageReport(services, account),
        startForegroundWork(services, account),
      ]);
    } else if (stopMemberWork) {
      stopMemberWork();
      stopMemberWork = undefined;
      void services.push.cancelAll();
    }
  }

  // First, so that its reload joins the `GET /home` of the foreground work.
  const stopProfileRefresh = startProfileRefresh(services, account);
  applyUser(account.profile.store.getState());
  return combineSubscriptions([
    account.profile.store.subscribe(applyUser),
    stopProfileRefresh,
    () => stopMemberWork?.(),
  ]);
}
