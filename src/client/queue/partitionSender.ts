import { createApi } from '@/api/api';
import { isRejection, RequestError } from '@/api/requestError';
import { getBackoffDelayMs } from '@/lib/backoff';
import type { CodedError } from '@/lib/describeError';
import { createSerialRunner } from '@/lib/serialRunner';
import type { WriteContext } from './writeKind';
import { getWriteKind, type QueuedWrite } from './writeKinds';

export type SendOutcome =
  | { type: 'sent'; result: unknown }
  | { type: 'failed'; failure: CodedError }
  | { type: 'obsolete' };

interface Partition {
  findNextWrite(): QueuedWrite | undefined;
  applyOutcome(write: QueuedWrite, outcome: SendOutcome): Promise<void>;
}

export interface PartitionSender {
  /** Cancels a backoff, but not the server's Retry-After. */
  flush(): Promise<void>;
  /** Ends the requests or the wait of the write that is being sent, if it is this one. */
  cancel(writeId: string): void;
  stop(): void;
}

/** A write that fails this often for a reason of its own would block the later ones for ever. */
const MAX_ERROR_COUNTS = { local: 3, server: 5 };

/** The attempts to send one write. */
interface Delivery {
  writeId: string | undefined;
  abortController: AbortController;
  attemptCount: number;
  /** The attempts that failed on the phone or with a 500. */
  errorCount: number;
  rateLimitedUntil: number;
}

function createDelivery(writeId?: string): Delivery {
  return {
    writeId,
    abortController: new AbortController(),
    attemptCount: 0,
    errorCount: 0,
    rateLimitedUntil: 0,
  };
}

/** Sends one partition's writes in order, and retries the first with backoff. */
export function createPartitionSender(
  context: WriteContext,
  partition: Partition,
): PartitionSender {
  const { clock, network } = context.services;
  const runSerially = createSerialRunner();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let delivery = createDelivery();
  let isStopped = false;

  /** Throws an error that is worth a retry. */
  function toOutcome(write: QueuedWrite, error: unknown): SendOutcome {
    if (!(error instanceof RequestError)) {
      delivery.errorCount += 1;
      if (delivery.errorCount < MAX_ERROR_COUNTS.local) throw error;
      return { type: 'failed', failure: { code: 'local_error' } };
    }
    const { status, code, params } = error;
    if (status === 500) delivery.errorCount += 1;
    if (getWriteKind(write).isObsolete?.(error)) return { type: 'obsolete' };
    // Waiting for the photo quota would block the feed's later messages for up to a day.
    const isOverPhotoQuota = write.kind === 'message' && params.reason === 'daily_quota';
    const isFinal = isRejection(error) || isOverPhotoQuota;
    if (!isFinal && delivery.errorCount < MAX_ERROR_COUNTS.server) throw error;
    return { type: 'failed', failure: { code, params } };
  }

  async function sendWrite(write: QueuedWrite): Promise<SendOutcome> {
    const { signal } = delivery.abortController;
    const api = createApi((config) => context.api.sendRequest({ ...config, signal }));
    try {
      await context.reportTimeZone();
      return {
        type: 'sent',
        result: await getWriteKind(write).send({ ...context, api }, write.payload, write.id),
      };
    } catch (error) {
      return signal.aborted ? { type: 'obsolete' } : toOutcome(write, error);
    }
  }

  async function sendPendingWrites(): Promise<void> {
    if (clock.now() < delivery.rateLimitedUntil) return;
    clearTimeout(retryTimer);
    while (!isStopped && network.isOnline()) {
      const write = partition.findNextWrite();
      if (!write) return;
      if (write.id !== delivery.writeId) delivery = createDelivery(write.id);
      try {
        await partition.applyOutcome(write, await sendWrite(write));
        delivery = createDelivery();
      } catch (error) {
        return scheduleRetry(error);
      }
    }
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    delivery.attemptCount += 1;
    const retryAfterMs = error instanceof RequestError ? error.retryAfterMs : 0;
    delivery.rateLimitedUntil = clock.now() + retryAfterMs;
    retryTimer = setTimeout(
      () => {
        delivery.rateLimitedUntil = 0;
        void runSerially(sendPendingWrites);
      },
      Math.max(retryAfterMs, getBackoffDelayMs(delivery.attemptCount)),
    );
  }

  return {
    flush: () => runSerially(sendPendingWrites),
    cancel(writeId) {
      if (writeId !== delivery.writeId) return;
      delivery.abortController.abort();
      delivery.rateLimitedUntil = 0;
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
