import type { ServerContext } from '../../context';

export function publishMembersChanged({ events }: ServerContext, groupId: string): void {
  events.publish('group.changed', { groupId });
  events.publish('leaderboard.changed', { groupId });
}

export function publishMembershipEnded(
  context: ServerContext,
  groupId: string,
  userId: string,
): void {
  context.events.publish('membership.ended', { groupId, userId });
  publishMembersChanged(context, groupId);
}
