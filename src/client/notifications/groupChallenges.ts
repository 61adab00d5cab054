import type { Group } from '@wayfellow/core/contracts/groups';
import type { Overview } from '@wayfellow/core/contracts/home';
import type { Challenges } from '@wayfellow/core/contracts/scores';

export interface GroupChallenges extends Pick<Challenges, 'date' | 'daily' | 'weekly'> {
  groupName: string;
}

export function listGroupChallenges(
  overview: Overview,
  groups: readonly Group[],
): GroupChallenges[] {
  return groups.flatMap(({ id, name }) => {
    const challenges = overview.groups.find(({ groupId }) => groupId === id)?.challenges;
    return challenges ? [{ ...challenges, groupName: name }] : [];
  });
}
