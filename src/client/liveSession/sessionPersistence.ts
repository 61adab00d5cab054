import { summarizeWalk } from '@wayfellow/core/live/finishedWalk';
import { reduceSession } from '@wayfellow/core/live/session';
import { createSerialRunner } from '@/lib/serialRunner';
import type { WriteQueue } from '../queue/writeQueue';
import type { LiveSessionStore } from './liveSessionStore';
import { createSessionRepository, type SessionStorage } from './sessionRepository';

/** The operations run serially, each on the session that `store` holds when it starts. */
interface SessionPersistence {
  restoreSession(): Promise<void>;
  saveSession(): Promise<void>;
  /** Moves a finished session into the write queue. Safe to retry after a failure. */
  enqueueFinishedSession(): Promise<void>;
}

export function createSessionPersistence(
  store: LiveSessionStore,
  { queue, ...sessionStorage }: SessionStorage & { queue: WriteQueue },
): SessionPersistence {
  const repository = createSessionRepository(sessionStorage);
  const runSerially = createSerialRunner();

  async function saveSession(): Promise<void> {
    let { session } = store.getState();
    while (session?.recording.fullChunks[0]) {
      await repository.writeChunk(
        session.recording.storedChunkCount,
        session.recording.fullChunks[0],
      );
      const latestSession = store.getState().session;
      session = latestSession && reduceSession(latestSession, { type: 'chunkStored' });
      store.setState({ session });
    }
    if (session) await repository.writeSession(session);
  }

  async function enqueueFinishedSession(): Promise<void> {
    // Stored as finished first: a resumed session would reuse ids that the server already has.
    await saveSession();
    const { session } = store.getState();
    if (session?.status !== 'finished') return;

    const walk = await repository.readWalk(session);
    const summary = summarizeWalk(walk);
    const isQueued = summary.steps > 0 || summary.tooFastMs > 0;
    if (isQueued) await queue.enqueue('liveSession', walk);
    store.setState({ outcome: { sessionId: session.id, summary, isQueued, verdicts: null } });
    await repository.removeSession(session);
    store.setState({ session: null });
  }

  async function restoreSession(): Promise<void> {
    const storedSession = await repository.readSession();
    if (!storedSession) return;
    store.setState({ session: reduceSession(storedSession, { type: 'interrupt' }) });
    if (storedSession.status === 'finished') await enqueueFinishedSession();
  }

  return {
    restoreSession: () => runSerially(restoreSession),
    saveSession: () => runSerially(saveSession),
    enqueueFinishedSession: () => runSerially(enqueueFinishedSession),
  };
}
