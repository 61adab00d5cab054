import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRejection, RequestError } from '@/api/requestError';
import { getBackoffDelayMs } from '@/lib/backoff';
import { createListeners } from '@/lib/listeners';
import { createSerialRunner } from '@/lib/serialRunner';
import type { Unsubscribe } from '@/services/clientServices';
import type { UnsentStorage } from '../unsentStorage';
import type { WriteContext, WriteKind } from './writeKind';
import {
  writeKinds,
  type QueuedWrite,
  type WriteKindName,
  type WritePayload,
  type WriteResult,
} from './writeKinds';

export interface WriteQueue {
  store: StoreApi<{ writes: QueuedWrite[] }>;
  /** Resolves with the write's id once it is stored, which is before it is sent. */
  enqueue<Name extends WriteKindName>(kind: Name, payload: WritePayload<Name>): Promise<string>;
  retry(writeId: string): Promise<void>;
  discard(writeId: string): Promise<void>;
  discardAll(): Promise<void>;
  /** The listener settles before the write leaves the store, so a screen never shows a gap. */
  subscribeToSent<Name extends WriteKindName>(
    kind: Name,
    listener: (result: WriteResult<Name>, payload: WritePayload<Name>) => unknown,
  ): Unsubscribe;
  /** Sends what can be sent now, in order. */
  flush(): Promise<void>;
  stop(): void;
}

const MAX_LOCAL_ERROR_COUNT = 3;
const LOCAL_FAILURE = { code: 'local_error' };

function getWriteKind(write: QueuedWrite): WriteKind<unknown, unknown> {
  return writeKinds[write.kind];
}

/** Sends nothing before the first `flush`, so that the caller can subscribe first. */
export async function createWriteQueue(
  context: WriteContext,
  unsentStorage: UnsentStorage,
): Promise<WriteQueue> {
  const { services } = context;
  const storedWrites = unsentStorage.createValue<QueuedWrite[]>('writeQueue');
  const initialWrites = (await storedWrites.read()) ?? [];
  const store = createStore(() => ({ writes: initialWrites }));
  const sentListeners = createListeners<{ write: QueuedWrite; result: unknown }>();
  const runUpdate = createSerialRunner();
  const runFlush = createSerialRunner();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromNetwork: Unsubscribe | undefined;
  let failureCount = 0;
  let localErrorCount = 0;
  let rateLimitedUntil = 0;
  let isStopped = false;

  /** Updates reach the store only after they have reached storage. Resolves with the old writes. */
  function updateWrites(update: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<QueuedWrite[]> {
    return runUpdate(async () => {
      const previousWrites = store.getState().writes;
      const writes = update(previousWrites);
      await storedWrites.write(writes);
      store.setState({ writes });
      return previousWrites;
    });
  }

  async function setFailure(writeId: string, failure: QueuedWrite['failure']): Promise<void> {
    await updateWrites((writes) =>
      writes.map((write) => (write.id === writeId ? { ...write, failure } : write)),
    );
  }

  async function removeWrite(writeId: string): Promise<void> {
    const previousWrites = await updateWrites((writes) =>
      writes.filter(({ id }) => id !== writeId),
    );
    const write = previousWrites.find(({ id }) => id === writeId);
    if (!write) return;
    // A file that cannot be deleted must not stop later writes, or an account's erasure.
    await getWriteKind(write)
      .release?.(context, write.payload)
      .catch(() => undefined);
  }

  /** Null for a retryable error. */
  function toFailure(error: unknown): QueuedWrite['failure'] {
    if (isRejection(error)) return { code: error.code, params: error.params };
    if (error instanceof RequestError) return null;
    // A persistent local error, such as a missing photo, would block every later write.
    localErrorCount += 1;
    return localErrorCount < MAX_LOCAL_ERROR_COUNT ? null : LOCAL_FAILURE;
  }

  async function sendWrite(write: QueuedWrite): Promise<void> {
    let result: unknown;
    try {
      await context.reportTimeZone();
      result = await getWriteKind(write).send(context, write.payload, write.id);
    } catch (error) {
      const failure = toFailure(error);
      if (!failure || isStopped) throw error;
      return setFailure(write.id, failure);
    }
    if (!isStopped) await sentListeners.emit({ write, result });
    // After a stop, storage may belong to a newer queue, which resends the write harmlessly.
    if (!isStopped) await removeWrite(write.id);
  }

  async function sendPendingWrites(): Promise<void> {
    // A new write or a change of network cancels a backoff, but not the server's Retry-After.
    if (services.clock.now() < rateLimitedUntil) return;
    clearTimeout(retryTimer);
    while (!isStopped && services.network.isOnline()) {
      const write = store.getState().writes.find(({ failure }) => !failure);
      if (!write) return;
      try {
        await sendWrite(write);
        failureCount = 0;
        localErrorCount = 0;
      } catch (error) {
        return scheduleRetry(error);
      }
    }
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    failureCount += 1;
    const retryAfterMs = error instanceof RequestError ? error.retryAfterMs : 0;
    rateLimitedUntil = services.clock.now() + retryAfterMs;
    const delayMs = Math.max(retryAfterMs, getBackoffDelayMs(failureCount));
    retryTimer = setTimeout(() => {
      rateLimitedUntil = 0;
      void flush();
    }, delayMs);
  }

  function flush(): Promise<void> {
    if (isStopped) return Promise.resolve();
    unsubscribeFromNetwork ??= services.network.subscribe(() => {
      failureCount = 0;
      void flush();
    });
    return runFlush(sendPendingWrites);
  }

  return {
    store,
    flush,
    async enqueue(kind, payload) {
      const id = services.createId();
      const write = { id, kind, payload, queuedAt: services.clock.now(), failure: null };
      await updateWrites((writes) => [...writes, write as QueuedWrite]);
      void flush();
      return id;
    },
    async retry(writeId) {
      await setFailure(writeId, null);
      void flush();
    },
    discard: removeWrite,
    async discardAll() {
      for (const { id } of store.getState().writes) await removeWrite(id);
    },
    subscribeToSent: (kind, listener) =>
      sentListeners.add(({ write, result }) =>
        write.kind === kind ? listener(result as never, write.payload as never) : undefined,
      ),
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork?.();
    },
  };
}
