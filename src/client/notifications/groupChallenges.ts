import type { Group } from '@wayfellow/core/contracts/groups';
import { scoreRoutes, type Challenges } from '@wayfellow/core/contracts/scores';
import type { Api } from '@/api/api';

export interface GroupChallenges extends Pick<Challenges, 'date' | 'daily' | 'weekly'> {
  groupName: string;
}

export function fetchGroupChallenges(
  api: Api,
  groups: readonly Group[],
): Promise<GroupChallenges[]> {
  return Promise.all(
    groups.map(async ({ id, name }) => ({
      ...(await api.call(scoreRoutes.getChallenges, { params: { id } })),
      groupName: name,
    })),
  );
}
