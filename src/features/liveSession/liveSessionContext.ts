import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { QueuedWrite } from '@/client/queue/writeKinds';
import { useAccount } from '@/lib/appContext';
import type { LiveSessionState } from './liveSessionStore';
import type { SessionController } from './sessionController';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = use(SessionControllerContext);
  if (!controller) {
    throw new Error('SessionControllerContext is missing; render inside <LiveSessionProvider>');
  }
  return controller;
}

export function useLiveSessionState<Value>(select: (state: LiveSessionState) => Value): Value {
  return useStore(useSessionController().store, select);
}

/** Finished walks that the server does not have yet, oldest first. */
export function useQueuedWalks(): QueuedWrite<'liveSession'>[] {
  const writes = useStore(useAccount().queue.store, (state) => state.writes);
  return writes.filter((write) => write.kind === 'liveSession');
}
