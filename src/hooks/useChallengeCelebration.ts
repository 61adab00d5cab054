import type { Challenge } from '@wayfellow/core/contracts/scores';
import { useCelebration } from './useCelebration';
import { useCountUp } from './useCountUp';

/** `challenge`, with a `verifiedValue` that counts up when the member first sees it completed. */
export function useChallengeCelebration(challenge: Challenge): Challenge {
  const { groupId, period, status, endsAt, verifiedValue } = challenge;
  const isCelebrating = useCelebration(
    status === 'completed' ? `${period}.${groupId}` : null,
    endsAt,
  );
  return { ...challenge, verifiedValue: useCountUp(verifiedValue, isCelebrating) };
}
