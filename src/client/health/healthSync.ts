import type { HealthAccess } from '@wayfellow/core/contracts/accounts';
import { evidenceRoutes, type Evidence } from '@wayfellow/core/contracts/evidence';
import { addDays, type DayWindow, type IsoDate } from '@wayfellow/core/dates';
import { prepareDay, type DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialRunner } from '@/lib/serialRunner';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import type { HealthAccessState } from '@/services/healthSource';
import type { Profile } from '../profile';
import type { WriteContext } from '../queue/writeKind';
import { createEvidenceUploader } from './evidenceUploader';

interface SyncSummary {
  lastSyncedAt: number | null;
  /** The open days as the server last gave them, oldest first. */
  days: DayWindow[];
  /** What `prepareDay` excluded from the upload. */
  exclusionsByDate: Record<IsoDate, DayExclusions>;
}

interface HealthSyncState extends SyncSummary {
  /** `verifying` means that all records are sent and verdicts are pending. */
  status: 'idle' | 'syncing' | 'verifying' | 'failed';
  /** A RequestError, or whatever the health store threw. */
  error: unknown;
  access: HealthAccessState | null;
  /** Records of the latest sync that the server rejected. */
  rejections: Evidence[];
}

export interface HealthSync {
  store: StoreApi<HealthSyncState>;
  /** Resolves once the verdicts are in. Never rejects: a failure goes to the store. */
  sync(): Promise<void>;
}

// The range of dates for which the progress calendar opens receipts.
const EXCLUSION_HISTORY_DAYS = 84;

const REPORTED_ACCESS: Record<HealthAccessState, HealthAccess> = {
  granted: 'granted',
  notRequested: 'unknown',
  denied: 'denied',
  possiblyDenied: 'denied',
  unavailable: 'denied',
  updateRequired: 'denied',
};

export async function createHealthSync(
  context: WriteContext & { profile: Profile; storage: KeyValueStorage },
): Promise<HealthSync> {
  const { services, api, storage, profile } = context;
  const uploader = createEvidenceUploader(context);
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
  }));
  const runSerially = createSerialRunner();
  let latestSyncNumber = 0;

  async function saveSummary(changes: Partial<SyncSummary>): Promise<void> {
    store.setState(changes);
    const { lastSyncedAt, days, exclusionsByDate } = store.getState();
    await storedSummary.write({ lastSyncedAt, days, exclusionsByDate });
  }

  async function reportDeviceState(access: HealthAccessState): Promise<void> {
    const user = profile.store.getState();
    const timeZone = services.getTimeZone();
    const healthAccess = REPORTED_ACCESS[access];
    if (user.timeZone !== timeZone || user.healthAccess !== healthAccess) {
      await profile.update({ timeZone, healthAccess });
    }
  }

  /** Returns the ids of the records that it sent. */
  async function uploadOpenDays(): Promise<string[]> {
    const access = await services.health.getAccess();
    store.setState({ access });
    await reportDeviceState(access);
    const days = (await api.call(evidenceRoutes.listOpenDays)).days.map(toDayWindow);
    await saveSummary({ days });

    const [firstDay] = days;
    const lastDay = days.at(-1);
    if (access !== 'granted' || !firstDay || !lastDay) return [];
    const records = await services.health.readRecords({ start: firstDay.start, end: lastDay.end });
    const now = services.clock.now();
    const preparedDays = days.map((day) => prepareDay(records, day, now));
    const evidenceIds = await uploader.uploadChanged(preparedDays.flatMap((day) => day.drafts));
    const oldestKeptDate = addDays(lastDay.date, -EXCLUSION_HISTORY_DAYS);
    const exclusionsByDate = Object.fromEntries([
      ...Object.entries(store.getState().exclusionsByDate).filter(
        ([date]) => date >= oldestKeptDate,
      ),
      ...preparedDays.map((day) => [day.date, day.exclusions] as const),
    ]);
    await saveSummary({ lastSyncedAt: now, exclusionsByDate });
    return evidenceIds;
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
      const evidenceIds = await runSerially(uploadOpenDays);
      if (evidenceIds.length > 0) setStatus('verifying');
      const rejections = await uploader.waitForRejections(evidenceIds);
      if (rejections.length > 0) store.setState({ rejections });
      setStatus('idle');
    } catch (error) {
      setStatus('failed', error);
    }
  }

  return { store, sync };
}
