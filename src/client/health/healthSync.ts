import type { HealthAccess } from '@wayfellow/core/contracts/accounts';
import { evidenceRoutes, type Evidence, type SyncState } from '@wayfellow/core/contracts/evidence';
import {
  addDays,
  SECOND_MS,
  toIsoInstant,
  type DayWindow,
  type IsoDate,
} from '@wayfellow/core/dates';
import type { DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { getSpan } from '@wayfellow/core/evidence/sample';
import {
  ACTIVITY_HISTORY_MS,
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
import { createEvidenceUploader } from './evidenceUploader';
import type { HealthSettings } from './healthSettings';
import { prepareUpload } from './prepareUpload';

interface SyncSummary {
  lastSyncedAt: number | null;
  /** The open days as the server last gave them, oldest first. */
  days: DayWindow[];
  /** What `prepareDay` excluded from the upload. */
  exclusionsByDate: Record<IsoDate, DayExclusions>;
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

export interface HealthSync {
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
  const { services, api, storage, profile, settings } = context;
  const { clock } = services;
  const uploader = createEvidenceUploader(context, settings.getState().installationId);
  const storedSummary = createStoredValue<SyncSummary>(storage, 'healthSync');
  const summary = (await storedSummary.read()) ?? {
    lastSyncedAt: null,
    days: [],
    exclusionsByDate: {},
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
    const { lastSyncedAt, days, exclusionsByDate } = store.getState();
    await storedSummary.write({ lastSyncedAt, days, exclusionsByDate });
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

  /** Also reads without a group, to tell the member whether steps arrive. */
  async function readHealthStore(syncState: SyncState): Promise<HealthRead> {
    const now = Date.parse(syncState.now);
    const days = [...syncState.closedDays, ...syncState.days].map(toDayWindow);
    const today = days.at(-1) ?? getLocalDay(now);
    const interval = getSpan([...days, { start: now - ACTIVITY_HISTORY_MS, end: today.end }]);
    const { includesPushes } = settings.getState();
    const read = await addTimeout(
      services.health.readRecords(interval, { includesPushes }),
      HEALTH_STORE_TIMEOUT_MS,
    );
    store.setState({
      activity: summarizeSourceActivity(read.records, today, now),
      missingPermissions: read.missingPermissions,
    });
    return read;
  }

  async function fetchSyncState(access: HealthAccessState): Promise<SyncState> {
    try {
      await context.reportTimeZone();
      await profile.updateField('healthAccess', REPORTED_ACCESS[access]);
      return await api.call(evidenceRoutes.listOpenDays);
    } catch (error) {
      // Without the server, the member can still see the steps that are waiting.
      if (access === 'granted')
        await readHealthStore({ now: toIsoInstant(clock.now()), days: [], closedDays: [] });
      throw error;
    }
  }

  async function syncDays(onUpload: () => void): Promise<Evidence[]> {
    const access = await readAccess();
    const syncState = await fetchSyncState(access);
    await saveSummary({ days: syncState.days.map(toDayWindow) });
    if (access !== 'granted') return [];
    const days = prepareUpload(syncState, await readHealthStore(syncState));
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
    await saveSummary({ lastSyncedAt: clock.now(), exclusionsByDate });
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

  return { store, settings, requestAccess, sync };
}
