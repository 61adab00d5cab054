import { toFinishedWalk, type FinishedWalk } from '@wayfellow/core/live/finishedWalk';
import type { Chunk } from '@wayfellow/core/live/recording';
import type { LiveSession } from '@wayfellow/core/live/session';
import { createStoredValue, type StoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import { UNSENT_DATA_KEYS } from '../accountStorage';
import type { UnsentStorage } from '../unsentStorage';

interface SessionRepository {
  readSession(): Promise<LiveSession | undefined>;
  writeSession(session: LiveSession): Promise<void>;
  writeChunk(index: number, chunk: Chunk): Promise<void>;
  readWalk(session: LiveSession): Promise<FinishedWalk>;
  /** Removes the session, and keeps only when it ended. */
  removeSession(session: LiveSession): Promise<void>;
}

export interface SessionStorage {
  storage: KeyValueStorage;
  unsentStorage: UnsentStorage;
}

/** The stored form of the session in progress: one small value, and a value for each full chunk. */
export function createSessionRepository({
  storage,
  unsentStorage,
}: SessionStorage): SessionRepository {
  const storedSession = unsentStorage.createValue<LiveSession>('liveSession');
  const storedPreviousEnd = createStoredValue<number>(
    storage,
    `${UNSENT_DATA_KEYS.liveSession}.previousEnd`,
  );

  function getStoredChunk(index: number): StoredValue<Chunk> {
    return unsentStorage.createValue('liveSession', `chunk.${index}`);
  }

  function listStoredChunks({ recording }: LiveSession): StoredValue<Chunk>[] {
    return Array.from({ length: recording.storedChunkCount }, (_, index) => getStoredChunk(index));
  }

  return {
    readSession: storedSession.read,
    // Coordinates stay in memory.
    writeSession: (session) => storedSession.write({ ...session, track: null }),
    writeChunk: (index, chunk) => getStoredChunk(index).write(chunk),
    async readWalk(session) {
      const chunks = await Promise.all(listStoredChunks(session).map((chunk) => chunk.read()));
      const previousEnd = (await storedPreviousEnd.read()) ?? 0;
      return toFinishedWalk(
        session,
        chunks.filter((chunk) => chunk !== undefined),
        previousEnd,
      );
    },
    async removeSession(session) {
      await storedPreviousEnd.write(session.updatedAt);
      await storedSession.remove();
      await Promise.all(listStoredChunks(session).map((chunk) => chunk.remove()));
    },
  };
}
