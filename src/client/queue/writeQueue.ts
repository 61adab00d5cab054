import { createStore, type StoreApi } from 'zustand/vanilla';
import { createListeners } from '@/lib/listeners';
import { createSerialRunner } from '@/lib/serialRunner';
import type { Unsubscribe } from '@/services/clientServices';
import type { UnsentStorage } from '../unsentStorage';
import { createPartitionSender, type PartitionSender, type SendOutcome } from './partitionSender';
import type { WriteContext } from './writeKind';
import {
  getPartitionKey,
  getWriteKind,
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
  /** Also cancels a write that is being sent, unless the server already has it. */
  discard(writeId: string): Promise<void>;
  discardAll(): Promise<void>;
  /** The listener settles before the write leaves the store, so a screen never shows a gap. */
  subscribeToSent<Name extends WriteKindName>(
    kind: Name,
    listener: (result: WriteResult<Name>, payload: WritePayload<Name>) => unknown,
  ): Unsubscribe;
  /** Sends what can be sent now, each partition in order. */
  flush(): Promise<void>;
  stop(): void;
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
  const sendersByKey = new Map<string, PartitionSender>();
  let unsubscribeFromNetwork: Unsubscribe | undefined;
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

  async function applyOutcome(write: QueuedWrite, outcome: SendOutcome): Promise<void> {
    if (outcome.type === 'sent' && !isStopped)
      await sentListeners.emit({ write, result: outcome.result });
    // After a stop, storage may belong to a newer queue, which resends the write harmlessly.
    if (isStopped) return;
    await (outcome.type === 'failed'
      ? setFailure(write.id, outcome.failure)
      : removeWrite(write.id));
  }

  function getSender(key: string): PartitionSender {
    const findNextWrite = (): QueuedWrite | undefined =>
      store.getState().writes.find((write) => !write.failure && getPartitionKey(write) === key);
    const sender =
      sendersByKey.get(key) ?? createPartitionSender(context, { findNextWrite, applyOutcome });
    sendersByKey.set(key, sender);
    return sender;
  }

  async function flush(): Promise<void> {
    if (isStopped) return;
    unsubscribeFromNetwork ??= services.network.subscribe(flush);
    const keys = new Set(store.getState().writes.map(getPartitionKey));
    await Promise.all([...keys].map((key) => getSender(key).flush()));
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
    async discard(writeId) {
      for (const sender of sendersByKey.values()) sender.cancel(writeId);
      await removeWrite(writeId);
      void flush();
    },
    async discardAll() {
      for (const { id } of store.getState().writes) await removeWrite(id);
    },
    subscribeToSent: (kind, listener) =>
      sentListeners.add(({ write, result }) =>
        write.kind === kind ? listener(result as never, write.payload as never) : undefined,
      ),
    stop() {
      isStopped = true;
      for (const sender of sendersByKey.values()) sender.stop();
      unsubscribeFromNetwork?.();
    },
  };
}
