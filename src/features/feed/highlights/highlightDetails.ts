import type { Highlight } from '@wayfellow/core/contracts/highlights';
import { t } from 'i18next';
import {
  formatDate,
  formatGroupSteps,
  formatOwnSteps,
  formatSteps,
  formatWaypoint,
} from '@/lib/format';
import { formatNames } from '@/lib/memberNames';
import { getAuthorName } from '../messages/messageDetails';

/** `isOwn` is true for a highlight about the viewer. */
export function describeHighlight(
  { type, count = 0, date, name, teamNames }: Highlight,
  authorName: string | null,
  isOwn: boolean,
): string {
  const subject = name ?? t('feed:highlights.championship');
  if (teamNames) {
    return t(
      authorName === null ? 'feed:highlights.teamResult' : 'feed:highlights.teamAndMemberResult',
      {
        teams: formatNames(teamNames),
        member: getAuthorName({ authorName }),
        name: subject,
      },
    );
  }
  const formatMemberSteps = isOwn ? formatOwnSteps : formatSteps;
  return t(`highlights.${type === 'season_result' && authorName === null ? 'seasonEnded' : type}`, {
    ns: 'feed',
    count,
    member: getAuthorName({ authorName }),
    steps: type === 'recap' ? formatGroupSteps(count) : formatMemberSteps(count),
    date: date ? formatDate(date, 'medium') : '',
    name: type === 'waypoint' ? formatWaypoint(subject) : subject,
  });
}

/** The screen that a highlight is about, if it has one. */
export function getHighlightPath(
  { type, seasonId }: Highlight,
  groupId: string,
): string | undefined {
  if (seasonId) return `/seasons/${seasonId}?groupId=${groupId}`;
  if (type === 'waypoint') return `/group/${groupId}/trail`;
  return type === 'recap' ? `/group/${groupId}/recap` : undefined;
}
