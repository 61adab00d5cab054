import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackoffDelayMs } from '../backoff';
import { createListeners } from '../listeners';
import { isRefusal, RequestError } from '../requestError';
import type { Unsubscribe } from '../services';
import { createStoredValue } from '../storedValue';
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

function getWriteKind(write: QueuedWrite): WriteKind<unknown, unknown> {
  return writeKinds[write.kind];
}

export async function createWriteQueue(context: WriteContext): Promise<WriteQueue> {
  const { services, storage } = context;
  const storedWrites = createStoredValue<QueuedWrite[]>(storage, 'writeQueue');
  const initialWrites = (await storedWrites.read()) ?? [];
  const store = createStore(() => ({ writes: initialWrites }));
  const sentListeners = createListeners<{ write: QueuedWrite; result: unknown }>();
  let previousUpdate: Promise<unknown> = Promise.resolve();
  let previousFlush: Promise<void> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  /** Updates run one at a time, and reach the store only after they have reached storage. */
  function updateWrites(update: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
    async function applyUpdate(): Promise<void> {
      const writes = update(store.getState().writes);
      await storedWrites.write(writes);
      store.setState({ writes });
    }
    const result = previousUpdate.then(applyUpdate, applyUpdate);
    previousUpdate = result;
    return result;
  }

  function setFailure(writeId: string, failure: QueuedWrite['failure']): Promise<void> {
    return updateWrites((writes) =>
      writes.map((write) => (write.id === writeId ? { ...write, failure } : write)),
    );
  }

  async function removeWrite(writeId: string): Promise<void> {
    const write = store.getState().writes.find(({ id }) => id === writeId);
    await updateWrites((writes) => writes.filter(({ id }) => id !== writeId));
    if (write) await getWriteKind(write).release?.(context, write.payload);
  }

  async function sendWrite(write: QueuedWrite): Promise<void> {
    let result: unknown;
    try {
      result = await getWriteKind(write).send(context, write.payload, write.id);
    } catch (error) {
      if (!isRefusal(error) || isStopped) throw error;
      return setFailure(write.id, { code: error.code, message: error.message });
    }
    // After a stop, storage may belong to a newer queue, which resends the write harmlessly.
    if (isStopped) return;
    await sentListeners.emit({ write, result });
    await removeWrite(write.id);
  }

  async function sendPendingWrites(): Promise<void> {
    clearTimeout(retryTimer);
    while (!isStopped && services.network.isOnline()) {
      const write = store.getState().writes.find(({ failure }) => !failure);
      if (!write) return;
      try {
        await sendWrite(write);
        failureCount = 0;
      } catch (error) {
        return scheduleRetry(error);
      }
    }
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    failureCount += 1;
    const retryAfterMs = error instanceof RequestError ? error.retryAfterMs : 0;
    retryTimer = setTimeout(flush, Math.max(retryAfterMs, getBackoffDelayMs(failureCount)));
  }

  function flush(): Promise<void> {
    previousFlush = previousFlush.then(sendPendingWrites);
    return previousFlush;
  }

  const unsubscribeFromNetwork = services.network.subscribe(flush);
  void flush();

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
      unsubscribeFromNetwork();
    },
  };
}
