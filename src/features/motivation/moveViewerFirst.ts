/** Keeps the viewer visible in a list that may be cut short. */
export function moveViewerFirst<Member extends { userId: string }>(
  members: readonly Member[],
  viewerId: string,
): Member[] {
  return [
    ...members.filter((member) => member.userId === viewerId),
    ...members.filter((member) => member.userId !== viewerId),
  ];
}
