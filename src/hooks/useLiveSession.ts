import { useStore } from 'zustand';
import type { LiveSessionState } from '@/client/liveSession/liveSessionStore';
import type { SessionController } from '@/client/liveSession/sessionController';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import { useAccount } from './appContext';

export function useSessionController(): SessionController {
  return useAccount().liveSession;
}

export function useLiveSessionState<Value>(select: (state: LiveSessionState) => Value): Value {
  return useStore(useSessionController().store, select);
}

/** Finished walks that the server does not have yet, oldest first. */
export function useQueuedWalks(): QueuedWrite<'liveSession'>[] {
  const writes = useStore(useAccount().queue.store, (state) => state.writes);
  return writes.filter((write) => write.kind === 'liveSession');
}
