import { groupBy } from '@wayfellow/core/collections';
import type { Standings } from '@wayfellow/core/contracts/seasons';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import { findMemberTeam } from '@wayfellow/core/teams/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PODIUM_SIZE } from '@/components/Podium';
import { SharePictureButton } from '@/components/sharePicture/SharePictureButton';
import { useUser } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { formatCount, formatDistance, formatPoints } from '@/lib/format';
import { formatSeasonDates } from '@/lib/seasonLabels';
import { listSeasonAwards } from './listSeasonAwards';

interface ShareResultButtonProps {
  groupName: string;
  standings: Standings;
}

const MAX_PICTURE_ROWS = 5;

/** Shares an ended championship's podium, with the viewer's rank and awards. Renders nothing for any other season. */
export function ShareResultButton({
  groupName,
  standings,
}: ShareResultButtonProps): ReactElement | null {
  const { t } = useTranslation(['finale', 'seasons', 'teams']);
  const { id: viewerId, distanceUnits } = useUser();
  const today = useLocalDate();
  const { season, rows, finale, teams = [] } = standings;
  const listedRows = rows.filter(
    ({ rank, points, userId }) => points > 0 && (rank <= PODIUM_SIZE || userId === viewerId),
  );
  const hasEnded = getSeasonStatus(season, today) === 'ended';
  if (season.type !== 'championship' || !hasEnded || listedRows.length === 0) return null;

  const rankRows = Array.from(
    groupBy(listedRows, (row) => row.rank),
    ([rank, members]) => ({
      title: rank === 1 ? t('share.winner') : t('share.rank', { rank }),
      value: formatPoints(members[0]?.points ?? 0),
      members,
    }),
  );
  const ownTeam = findMemberTeam(teams, viewerId);
  const teamRows = teams
    .filter((team) => team.points > 0 && (team.rank === 1 || team === ownTeam))
    .map((team) => ({
      title:
        team.rank === 1
          ? t('teams:result.winningTeam')
          : t('teams:result.rank', { rank: team.rank }),
      value: formatPoints(team.points),
      team,
    }));
  const ownAwards = (finale ? listSeasonAwards(finale) : []).filter(({ members }) =>
    members.some(({ userId }) => userId === viewerId),
  );
  return (
    <SharePictureButton
      label={t('share.result')}
      fileName="wayfellow-result.png"
      content={{
        groupName,
        title: season.name ?? t('seasons:types.championship'),
        dates: formatSeasonDates(season, today),
        isProvisional: !season.isFinal,
        total: finale && {
          figure: formatCount(finale.steps),
          label: t('share.totalWithDistance', {
            distance: formatDistance(finale.distanceM, distanceUnits, 0),
          }),
        },
        rows: [...teamRows, ...rankRows, ...ownAwards].slice(0, MAX_PICTURE_ROWS),
      }}
    />
  );
}
