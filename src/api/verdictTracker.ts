import { evidenceRoutes, type Evidence } from '@wayfellow/core/contracts/evidence';
import { getBackoffDelayMs } from '@/lib/backoff';
import { createListeners } from '@/lib/listeners';
import type { Unsubscribe } from '@/services/clientServices';
import type { Api } from './api';
import { isRejection } from './requestError';
import type { SocketClient } from './socketClient';

/** Reports each verdict once, whether the socket or polling sees it first. */
export interface VerdictTracker {
  /** Resolves with the verdict, or with undefined if the account closes or the record is gone. */
  waitForVerdict(evidenceId: string): Promise<Evidence | undefined>;
  /** For a verdict that came in a response. */
  recordVerdict(evidence: Evidence): void;
  subscribe(listener: (evidence: Evidence) => unknown): Unsubscribe;
  stop(): void;
}

export function createVerdictTracker(api: Api, socket: SocketClient): VerdictTracker {
  const verdictListeners = createListeners<Evidence>();
  const knownVerdicts = new Map<string, Evidence>();
  let isStopped = false;

  function recordVerdict(evidence: Evidence): void {
    if (evidence.verdict === 'pending' || knownVerdicts.has(evidence.id)) return;
    knownVerdicts.set(evidence.id, evidence);
    void verdictListeners.emit(evidence);
  }

  function waitForEventOrTimeout(evidenceId: string, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWait, timeoutMs);
      const unsubscribe = verdictListeners.add(({ id }) => id === evidenceId && finishWait());
      function finishWait(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  socket.subscribe('verdict.ready', recordVerdict);

  return {
    async waitForVerdict(evidenceId) {
      for (let pollCount = 1; !knownVerdicts.has(evidenceId); pollCount += 1) {
        await waitForEventOrTimeout(evidenceId, getBackoffDelayMs(pollCount));
        if (isStopped || knownVerdicts.has(evidenceId)) break;
        try {
          recordVerdict(await api.call(evidenceRoutes.getEvidence, { params: { id: evidenceId } }));
        } catch (error) {
          if (isRejection(error)) break;
        }
      }
      return knownVerdicts.get(evidenceId);
    },
    recordVerdict,
    subscribe: verdictListeners.add,
    stop() {
      isStopped = true;
    },
  };
}
