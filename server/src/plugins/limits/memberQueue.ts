import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';

const THROTTLE_FACTOR = 5;
const MAX_THROTTLE_DELAY_MS = 250;

interface QueueLimits {
  maxRunningPerMember: number;
  maxWaitingPerMember: number;
  /** For all members together. Default: no limit. */
  maxRunning?: number;
  /** While a member has a backlog, each task is followed by a delay in proportion to its duration. */
  isThrottled?: boolean;
}

/** A task queue in which one member's backlog does not delay another member's tasks. */
export class MemberQueue {
  private readonly queueByUserId = new Map<string, PQueue>();
  private readonly sharedQueue: PQueue;

  constructor(private readonly limits: QueueLimits) {
    this.sharedQueue = new PQueue({ concurrency: limits.maxRunning ?? Infinity });
  }

  /** Returns false, and adds nothing, if the member's backlog is full. `runTask` must not reject. */
  addTask(userId: string, runTask: () => Promise<void>): boolean {
    const queue = this.queueByUserId.get(userId) ?? this.createQueue(userId);
    if (queue.size >= this.limits.maxWaitingPerMember) return false;
    void queue.add(async () => {
      const startedAt = performance.now();
      await this.sharedQueue.add(runTask);
      if (!this.limits.isThrottled || queue.size === 0) return;
      await sleep(
        Math.min(MAX_THROTTLE_DELAY_MS, THROTTLE_FACTOR * (performance.now() - startedAt)),
      );
    });
    return true;
  }

  private createQueue(userId: string): PQueue {
    const queue = new PQueue({ concurrency: this.limits.maxRunningPerMember });
    queue.once('idle', () => this.queueByUserId.delete(userId));
    this.queueByUserId.set(userId, queue);
    return queue;
  }
}
