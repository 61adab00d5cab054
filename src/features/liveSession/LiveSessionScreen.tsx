import { useEffect, type ReactElement } from 'react';
import { ActiveSession } from './ActiveSession';
import { useLiveSessionState, useSessionController } from './liveSessionContext';
import { SessionStart } from './SessionStart';
import { SessionSummary } from './SessionSummary';

export function LiveSessionScreen(): ReactElement {
  const controller = useSessionController();
  const session = useLiveSessionState((state) => state.session);
  const outcome = useLiveSessionState((state) => state.outcome);

  // Unmounting clears `outcome`, so that the next visit starts a new walk.
  useEffect(() => controller.dismissOutcome, [controller]);

  if (session) return <ActiveSession session={session} />;
  return outcome ? <SessionSummary outcome={outcome} /> : <SessionStart />;
}
