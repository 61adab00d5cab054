import type { Award } from '@wayfellow/core/contracts/motivation';
import { t } from 'i18next';
import { formatList } from './format';
import { getStandingName } from './seasonLabels';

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

/** Names the first two and counts the rest. */
export function formatNames(names: readonly string[]): string {
  if (names.length <= 2) return formatList(names);
  const others = t('motivation:names.others', { count: names.length - 2 });
  return formatList([...names.slice(0, 2), others]);
}

export function formatMemberNames(members: Award['members'], viewerId: string): string {
  return formatNames(moveViewerFirst(members, viewerId).map(getStandingName));
}
