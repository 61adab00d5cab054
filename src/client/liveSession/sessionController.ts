import type { Clock } from '@wayfellow/core/clock';
import { SECOND_MS } from '@wayfellow/core/dates';
import {
  reduceSession,
  startSession,
  type DatedTotals,
  type LiveSession,
  type SessionEvent,
} from '@wayfellow/core/live/session';
import type { VerdictTracker } from '@/api/verdictTracker';
import { addTimeout } from '@/lib/timeout';
import type { Unsubscribe } from '@/services/clientServices';
import type { LiveSensors } from '@/services/liveSensors';
import type { SentWalk } from '../queue/liveSessionWrites';
import type { WriteQueue } from '../queue/writeQueue';
import { createLiveSessionStore, type LiveSessionStore } from './liveSessionStore';
import { createSensorSubscriptions } from './sensorSubscriptions';
import { createSessionPersistence } from './sessionPersistence';
import type { SessionStorage } from './sessionRepository';

interface ControllerOptions {
  services: { liveSensors: LiveSensors; clock: Clock; createId(): string };
  account: SessionStorage & { queue: WriteQueue; verdicts: VerdictTracker };
}

/** Connects the state machine to the sensors, the phone's storage and the write queue. */
export interface SessionController {
  store: LiveSessionStore;
  /** Restores a stored session. The returned function saves it and stops every sensor. */
  open(): Unsubscribe;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  finish(): Promise<void>;
  /** Rereads the permissions, which can change in the system's settings. */
  refreshAccess(): Promise<void>;
  reportVerifiedTotals(totals: DatedTotals): void;
  dismissOutcome(): void;
}

const SAVE_INTERVAL_MS = 15 * SECOND_MS;
/** A backlog from a locked screen is saved at once. */
const MAX_UNSAVED_STEPS = 100;

/** After this long without a reading, the pedometer may hold a backlog from a locked screen. */
const BACKLOG_SILENCE_MS = 30 * SECOND_MS;
const BACKLOG_TIMEOUT_MS = 3 * SECOND_MS;

function isSaveDue(session: LiveSession, savedSession: LiveSession | null): boolean {
  return (
    session.status !== savedSession?.status ||
    session.updatedAt - savedSession.updatedAt >= SAVE_INTERVAL_MS ||
    session.steps - savedSession.steps > MAX_UNSAVED_STEPS
  );
}

export function createSessionController({
  services,
  account,
}: ControllerOptions): SessionController {
  const { liveSensors, clock } = services;
  const store = createLiveSessionStore();
  const persistence = createSessionPersistence(store, account);
  const sensors = createSensorSubscriptions({
    liveSensors,
    clock,
    dispatch,
    onLocationFailure: () => store.setState({ locationAccess: 'failed' }),
  });
  let savedSession: LiveSession | null = null;

  function saveSession(): void {
    savedSession = store.getState().session;
    persistence.saveSession().then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  }

  function dispatch(event: SessionEvent): void {
    const previous = store.getState().session;
    if (!previous) return;
    const session = reduceSession(previous, event);
    store.setState({ session });
    if (!isSaveDue(session, savedSession)) return;
    saveSession();
    // While the screen is locked, the pedometer emits no events and must be queried.
    if (session.status === 'running') void sensors.flushSteps();
  }

  async function changeStatus(type: 'pause' | 'resume' | 'finish'): Promise<void> {
    await sensors.flushSteps();
    dispatch({ type, at: clock.now() });
  }

  /** Android delivers a backlog shortly after the screen wakes, and it cannot be queried. */
  async function waitForBacklog(): Promise<void> {
    await sensors.flushSteps();
    const { session } = store.getState();
    const isWatchingSteps = session?.status === 'running' || session?.status === 'paused';
    if (!isWatchingSteps || clock.now() - session.stepTiming.lastReadingAt < BACKLOG_SILENCE_MS)
      return;

    let unsubscribe: Unsubscribe | undefined;
    const backlog = new Promise<void>((resolve) => {
      unsubscribe = store.subscribe((state) => {
        if ((state.session?.steps ?? 0) - session.steps > MAX_UNSAVED_STEPS) resolve();
      });
    });
    await addTimeout(backlog, BACKLOG_TIMEOUT_MS).catch(() => undefined);
    unsubscribe?.();
  }

  /** Resolves with whether steps can be counted. Location is optional. */
  async function requestAccess(): Promise<boolean> {
    const motionAccess = await liveSensors.requestMotionAccess();
    store.setState({ motionAccess });
    if (motionAccess !== 'granted') return false;
    store.setState({ locationAccess: await liveSensors.requestLocationAccess() });
    return true;
  }

  async function collectVerdicts(sessionId: string, sentWalk: SentWalk): Promise<void> {
    const results = await Promise.all(sentWalk.evidenceIds.map(account.verdicts.waitForVerdict));
    const records = results.filter((record) => record !== undefined);
    const { outcome } = store.getState();
    if (outcome?.sessionId !== sessionId || records.length < results.length) return;
    const verdicts = { records, hasUnsentSteps: sentWalk.hasUnsentSteps };
    store.setState({ outcome: { ...outcome, verdicts } });
  }

  return {
    store,
    open() {
      const unsubscribeFromStore = store.subscribe(({ session, locationAccess }) =>
        sensors.update(session?.status, locationAccess === 'granted'),
      );
      const unsubscribeFromQueue = account.queue.subscribeToSent(
        'liveSession',
        (sentWalk, walk) => {
          // Not awaited: later writes must not wait for the verdict.
          void collectVerdicts(walk.sessionId, sentWalk);
        },
      );
      persistence
        .restoreSession()
        .catch(() => store.setState({ hasSaveFailed: true }))
        .finally(() => store.setState({ isRestored: true }));

      return () => {
        unsubscribeFromStore();
        unsubscribeFromQueue();
        sensors.update(undefined, false);
        dispatch({ type: 'interrupt' });
      };
    },
    async start() {
      if (!(await requestAccess()) || store.getState().session) return;
      store.setState({ session: startSession(services.createId(), clock.now()), outcome: null });
      saveSession();
    },
    pause: () => changeStatus('pause'),
    async resume() {
      // A permission can lapse while the app is closed.
      const isInterrupted = store.getState().session?.status === 'interrupted';
      if (!isInterrupted || (await requestAccess())) await changeStatus('resume');
    },
    async finish() {
      await waitForBacklog();
      await changeStatus('finish');
      await persistence.enqueueFinishedSession();
    },
    async refreshAccess() {
      const { motionAccess, session } = store.getState();
      if (motionAccess === 'denied') {
        store.setState({ motionAccess: await liveSensors.getMotionAccess() });
      }
      if (session) store.setState({ locationAccess: await liveSensors.getLocationAccess() });
    },
    reportVerifiedTotals: (totals) => dispatch({ type: 'dayVerified', totals }),
    dismissOutcome: () => store.setState({ outcome: null }),
  };
}
