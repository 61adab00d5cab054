import type { HealthAccess } from '@wayfellow/core/contracts/accounts';
import type { Evidence, SyncState } from '@wayfellow/core/contracts/evidence';
import { addDays, SECOND_MS, type DayWindow, type IsoDate } from '@wayfellow/core/dates';
import type { DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import type { Interval } from '@wayfellow/core/evidence/sample';
import {
  summarizeSourceActivity,
  type SourceActivity,
} from '@wayfellow/core/evidence/sourceActivity';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLocalDay, toLocalDate } from '@/lib/format';
import { createSerialRunner } from '@/lib/serialRunner';
import { createStoredValue } from '@/lib/storedValue';
import { addTimeout } from '@/lib/timeout';
import type { KeyValueStorage } from '@/services/clientServices';
import type {
  HealthAccessState,
  HealthRead,
  HealthReadOptions,
  OptionalPermission,
} from '@/services/healthSource';
import type { Profile } from '../profile';
import type { WriteContext } from '../queue/writeKind';
import { createEvidenceUploader, type EvidenceUploader, type LocalDay } from './evidenceUploader';
import type { HealthSettings } from './healthSettings';
import { prepareLocalDay, prepareUpload } from './prepareUpload';
import { getReadInterval, predictOpenDays, predictReadInterval } from './readWindows';

interface SyncSummary {
  lastSyncedAt: number | null;
  /** The open days as the server last gave them, oldest first. */
  days: DayWindow[];
  /** What `prepareDay` excluded from the upload. */
  exclusionsByDate: Record<IsoDate, DayExclusions>;
  /** The `localChecksum` of each day that the last successful sync covered. */
  syncedChecksums: number[];
}

export interface HealthSyncState extends SyncSummary {
  /** `verifying` means that records are on their way, and their verdicts are pending. */
  status: 'idle' | 'syncing' | 'verifying' | 'failed';
  /** A RequestError, or whatever the health store threw. */
  error: unknown;
  access: HealthAccessState | null;
  /** Records of the latest sync that the server rejected. */
  rejections: Evidence[];
  /** What the latest read found; null until there has been one, and without access. */
  activity: SourceActivity | null;
  missingPermissions: OptionalPermission[];
}

export interface HealthSync extends Pick<EvidenceUploader, 'findBadges'> {
  store: StoreApi<HealthSyncState>;
  settings: StoreApi<HealthSettings>;
  /** Shows the system's prompt, if it has one left, and records the account's consent. */
  requestAccess(options?: HealthReadOptions): Promise<void>;
  /** Resolves once the verdicts are in. Never rejects: a failure goes to the store. */
  sync(): Promise<void>;
}

// The range of dates for which the progress calendar opens receipts.
const EXCLUSION_HISTORY_DAYS = 84;

const HEALTH_STORE_TIMEOUT_MS = 30 * SECOND_MS;

const REPORTED_ACCESS: Record<HealthAccessState, HealthAccess> = {
  granted: 'granted',
  notRequested: 'unknown',
  denied: 'denied',
  possiblyDenied: 'denied',
  unavailable: 'denied',
  updateRequired: 'denied',
};

export function isSyncRunning(status: HealthSyncState['status']): boolean {
  return status === 'syncing' || status === 'verifying';
}

export async function createHealthSync(
  context: WriteContext & {
    profile: Profile;
    storage: KeyValueStorage;
    settings: StoreApi<HealthSettings>;
  },
): Promise<HealthSync> {
  const { services, storage, profile, settings } = context;
  const { clock } = services;
  const uploader = createEvidenceUploader(context, settings.getState().installationId);
  const storedSummary = createStoredValue<SyncSummary>(storage, 'healthSync');
  const summary: SyncSummary = {
    lastSyncedAt: null,
    days: [],
    exclusionsByDate: {},
    syncedChecksums: [],
    ...(await storedSummary.read()),
  };
  const store = createStore<HealthSyncState>(() => ({
    ...summary,
    status: 'idle',
    error: null,
    access: null,
    rejections: [],
    activity: null,
    missingPermissions: [],
  }));
  const runSerially = createSerialRunner();
  let latestSyncNumber = 0;

  async function saveSummary(changes: Partial<SyncSummary>): Promise<void> {
    store.setState(changes);
    const { lastSyncedAt, days, exclusionsByDate, syncedChecksums } = store.getState();
    await storedSummary.write({ lastSyncedAt, days, exclusionsByDate, syncedChecksums });
  }

  async function readAccess(): Promise<HealthAccessState> {
    const systemAccess = await addTimeout(services.health.getAccess(), HEALTH_STORE_TIMEOUT_MS);
    const hasHealthStore = systemAccess !== 'unavailable' && systemAccess !== 'updateRequired';
    const access =
      hasHealthStore && settings.getState().consent !== 'granted' ? 'notRequested' : systemAccess;
    store.setState(
      access === 'granted' ? { access } : { access, activity: null, missingPermissions: [] },
    );
    return access;
  }

  function readHealthStore(interval: Interval): Promise<HealthRead> {
    const { includesPushes } = settings.getState();
    return addTimeout(
      services.health.readRecords(interval, { includesPushes }),
      HEALTH_STORE_TIMEOUT_MS,
    );
  }

  function storeActivity(read: HealthRead, now: number, today = getLocalDay(now)): void {
    store.setState({
      activity: summarizeSourceActivity(read.records, today, now),
      missingPermissions: read.missingPermissions,
    });
  }

  async function fetchSyncState(
    access: HealthAccessState,
    unchangedDays?: readonly LocalDay[],
  ): Promise<SyncState> {
    await context.reportTimeZone();
    await profile.updateField('healthAccess', REPORTED_ACCESS[access]);
    const syncState = await uploader.fetchSyncState(unchangedDays);
    await saveSummary({ days: syncState.days.map(toDayWindow) });
    return syncState;
  }

  /**
   * Reads the health store first, so that one request gets the open days and the samples of those
   * that differ. Also reads without a group, to tell the member whether steps arrive.
   */
  async function readBothCopies(): Promise<{ syncState: SyncState; read: HealthRead }> {
    const now = clock.now();
    const { days: previousDays, syncedChecksums } = store.getState();
    const predictedDays = predictOpenDays(previousDays, now);
    const predictedInterval = predictReadInterval(predictedDays, now);
    let read = await readHealthStore(predictedInterval).catch(async (error: unknown) => {
      // The zone, the access and the open days do not depend on the read.
      await fetchSyncState('granted');
      throw error;
    });
    // Any other checksum could disclose steps that no group or goal covers.
    const unchangedDays = predictedDays
      .map((day) => prepareLocalDay(read.records, day, now))
      .filter(({ localChecksum }) => syncedChecksums.includes(localChecksum));
    const syncState = await fetchSyncState('granted', unchangedDays).catch((error: unknown) => {
      // Without the server, the member can still see the steps that are waiting.
      storeActivity(read, now);
      throw error;
    });

    // The server's days reach further after a long absence, or with another clock or zone.
    const interval = getReadInterval(syncState);
    if (interval.start < predictedInterval.start || interval.end > predictedInterval.end)
      read = await readHealthStore(interval);
    storeActivity(read, Date.parse(syncState.now), store.getState().days.at(-1));
    return { syncState, read };
  }

  async function syncDays(onUpload: () => void): Promise<Evidence[]> {
    const access = await readAccess();
    if (access !== 'granted') {
      await fetchSyncState(access);
      return [];
    }
    const { syncState, read } = await readBothCopies();
    const days = prepareUpload(syncState, read);
    if (days.length === 0) return [];

    const records = (await Promise.all(days.map(uploader.listChanges))).flat();
    if (records.length > 0) onUpload();
    const evidence = await uploader.sendChanges(records);

    const oldestKeptDate = addDays(toLocalDate(syncState.now), -EXCLUSION_HISTORY_DAYS);
    const exclusionsByDate = Object.fromEntries([
      ...Object.entries(store.getState().exclusionsByDate).filter(
        ([date]) => date >= oldestKeptDate,
      ),
      ...days.map((day) => [day.date, day.exclusions] as const),
    ]);
    const syncedChecksums = days.map(({ localChecksum }) => localChecksum);
    await saveSummary({ lastSyncedAt: clock.now(), exclusionsByDate, syncedChecksums });
    return evidence;
  }

  async function sync(): Promise<void> {
    latestSyncNumber += 1;
    const syncNumber = latestSyncNumber;
    function setStatus(status: HealthSyncState['status'], error: unknown = null): void {
      if (syncNumber === latestSyncNumber) store.setState({ status, error });
    }

    store.setState({ status: 'syncing', error: null, rejections: [] });
    try {
      // Serial, so that an older reading never overwrites a newer one.
      const evidence = await runSerially(() => syncDays(() => setStatus('verifying')));
      const rejections = evidence.filter(
        ({ verdict, steps }) => verdict === 'rejected' && steps > 0,
      );
      if (rejections.length > 0) store.setState({ rejections });
      setStatus('idle');
    } catch (error) {
      setStatus('failed', error);
    }
  }

  async function requestAccess(
    { includesPushes }: HealthReadOptions = settings.getState(),
  ): Promise<void> {
    await services.health.requestAccess({ includesPushes });
    settings.setState({ consent: 'granted', includesPushes });
  }

  return { store, settings, requestAccess, sync, findBadges: uploader.findBadges };
}
