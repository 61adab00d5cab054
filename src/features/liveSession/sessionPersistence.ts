import { summarizeWalk } from '@wayfellow/core/live/finishedWalk';
import { reduceSession } from '@wayfellow/core/live/session';
import type { Account } from '@/client/account';
import { createSerialRunner } from '@/client/serialRunner';
import type { LiveSessionStore } from './liveSessionStore';
import { createSessionArchive } from './sessionArchive';

/** The operations run one at a time, each on the session as it is when its turn comes. */
interface SessionPersistence {
  restore(): Promise<void>;
  save(): Promise<void>;
  /** Moves a finished session into the write queue. Repeating it after a failure is harmless. */
  enqueueFinished(): Promise<void>;
}

export function createSessionPersistence(
  store: LiveSessionStore,
  { storage, queue }: Pick<Account, 'storage' | 'queue'>,
): SessionPersistence {
  const archive = createSessionArchive(storage);
  const runSerially = createSerialRunner();

  async function save(): Promise<void> {
    let { session } = store.getState();
    while (session?.recording.fullChunks[0]) {
      await archive.writeChunk(session.recording.storedChunkCount, session.recording.fullChunks[0]);
      const latestSession = store.getState().session;
      session = latestSession && reduceSession(latestSession, { type: 'chunkStored' });
      store.setState({ session });
    }
    if (session) await archive.writeSession(session);
  }

  async function enqueueFinished(): Promise<void> {
    // Stored as finished first: a resumed session would reuse ids that the server already has.
    await save();
    const { session } = store.getState();
    if (session?.status !== 'finished') return;

    const walk = await archive.readWalk(session);
    const summary = summarizeWalk(walk);
    const isQueued = summary.steps > 0 || summary.tooFastMs > 0;
    if (isQueued) await queue.enqueue('liveSession', walk);
    store.setState({ outcome: { sessionId: session.id, summary, isQueued, verdicts: null } });
    await archive.removeSession(session);
    store.setState({ session: null });
  }

  async function restore(): Promise<void> {
    const storedSession = await archive.readSession();
    if (!storedSession) return;
    store.setState({ session: reduceSession(storedSession, { type: 'interrupt' }) });
    if (storedSession.status === 'finished') await enqueueFinished();
  }

  return {
    restore: () => runSerially(restore),
    save: () => runSerially(save),
    enqueueFinished: () => runSerially(enqueueFinished),
  };
}
