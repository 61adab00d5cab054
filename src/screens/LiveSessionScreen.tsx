import { useEffect, type ReactElement } from 'react';
import { ActiveSession } from '@/features/liveSession/ActiveSession';
import { SessionStart } from '@/features/liveSession/SessionStart';
import { SessionSummary } from '@/features/liveSession/SessionSummary';
import { useLiveSessionState, useSessionController } from '@/hooks/useLiveSession';

export function LiveSessionScreen(): ReactElement {
  const controller = useSessionController();
  const session = useLiveSessionState((state) => state.session);
  const outcome = useLiveSessionState((state) => state.outcome);

  // Unmounting clears `outcome`, so that the next visit starts a new walk.
  useEffect(() => controller.dismissOutcome, [controller]);

  if (session) return <ActiveSession session={session} />;
  return outcome ? <SessionSummary outcome={outcome} /> : <SessionStart />;
}
