import PQueue from 'p-queue';

interface QueueLimits {
  maxRunningPerMember: number;
  maxWaitingPerMember: number;
  /** For all members together. Default: no limit. */
  maxRunning?: number;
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
    void queue.add(() => this.sharedQueue.add(runTask));
    return true;
  }

  private createQueue(userId: string): PQueue {
    const queue = new PQueue({ concurrency: this.limits.maxRunningPerMember });
    queue.once('idle', () => this.queueByUserId.delete(userId));
    this.queueByUserId.set(userId, queue);
    return queue;
  }
}
