import { MINUTE_MS } from '@wayfellow/core/dates';
import { isTransient, isUnauthorized } from '@/api/requestError';
import { getBackoffDelayMs } from '@/lib/backoff';
import { combineSubscriptions } from '@/lib/listeners';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';

/** Repeats each read that failed for a passing reason. The write queue retries by itself. */
async function retryFailedWork({ queryClient, feeds, healthSync }: Account): Promise<void> {
  await Promise.all([
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => isTransient(state.error) },
      { cancelRefetch: false },
    ),
    feeds.retryFailed(),
    isTransient(healthSync.store.getState().error) && healthSync.sync(),
  ]);
}

/** After a transient error, probes the server with backoff, and retries failed work once it answers. */
export function startRecovery(
  { foreground, network }: ClientServices,
  account: Account,
): Unsubscribe {
  const { session, profile, queryClient, healthSync, isServerReachable } = account;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleProbe(minDelayMs = 0): void {
    if (timer !== undefined || isStopped || !foreground.isActive() || !network.isOnline()) return;
    failureCount += 1;
    timer = setTimeout(probeServer, Math.max(minDelayMs, getBackoffDelayMs(failureCount)));
  }

  function handleError(error: unknown): void {
    // A daily quota's Retry-After concerns one route, and must not delay the others for hours.
    if (isTransient(error) && !isUnauthorized(error))
      scheduleProbe(Math.min(error.retryAfterMs, MINUTE_MS));
  }

  async function probeServer(): Promise<void> {
    timer = undefined;
    try {
      await profile.reload();
    } catch (error) {
      isServerReachable.setState(false);
      return handleError(error);
    }
    isServerReachable.setState(true);
    await retryFailedWork(account);
    if (timer === undefined) failureCount = 0;
  }

  function restartProbing(): void {
    if (isServerReachable.getState()) return;
    clearTimeout(timer);
    timer = undefined;
    failureCount = 0;
    scheduleProbe();
  }

  return combineSubscriptions([
    session.subscribeToErrors(handleError),
    // These two also see a response that is not the contract's, which the session does not.
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        handleError(event.action.error);
    }),
    healthSync.store.subscribe(({ error }) => handleError(error)),
    foreground.subscribe(restartProbing),
    network.subscribe(restartProbing),
    account.socket.subscribe('resync', restartProbing),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ]);
}
