import type { Season } from '@wayfellow/core/contracts/seasons';
import { findTeamRace } from '@wayfellow/core/teams/teamScore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { useAccount } from '@/hooks/appContext';
import { useStandings } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { describeTeamRace } from '@/lib/teamLabels';
import { TeamBar } from './TeamBar';

/** Renders nothing for a season without teams. */
export function TeamRacePanel({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation('teams');
  const { userId } = useAccount();
  const isRunning = useLocalDate() <= season.endDate;
  const teams = useStandings(season.groupId, season.id).data?.teams;
  if (!teams?.length) return null;
  const race = findTeamRace(teams, userId);
  const percent = race?.ownTeam.members.find((member) => member.userId === userId)?.sharePercent;

  return (
    <Panel>
      <Column gap={2}>
        <AppText variant="eyebrow" tone="accent">
          {t('race.title')}
        </AppText>
        {race && isRunning && (
          <AppText variant="bodyStrong">{describeTeamRace(race.ownTeam, race.rival)}</AppText>
        )}
      </Column>
      {teams.map((team) => (
        <TeamBar key={team.name} team={team} teams={teams} isOwn={team === race?.ownTeam} />
      ))}
      {percent ? (
        <AppText variant="note" tone="textMuted">
          {t('race.ownShare', { percent })}
        </AppText>
      ) : null}
    </Panel>
  );
}
