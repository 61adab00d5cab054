import type { Group } from '@wayfellow/core/contracts/groups';
import type { Standings } from '@wayfellow/core/contracts/seasons';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { CancelSeasonButton } from '@/features/seasons/CancelSeasonButton';
import { ChangeLengthButton } from '@/features/seasons/ChangeLengthButton';
import { FinaleDetails } from '@/features/seasons/finale/FinaleDetails';
import { ShareResultButton } from '@/features/seasons/finale/ShareResultButton';
import { JourneyButton } from '@/features/seasons/JourneyButton';
import { RematchButton } from '@/features/seasons/RematchButton';
import { SeasonHero } from '@/features/seasons/SeasonHero';
import { SeasonResult } from '@/features/seasons/SeasonResult';
import { SEASON_SYMBOLS } from '@/features/seasons/seasonSymbols';
import { StandingList } from '@/features/seasons/StandingList';
import { EditTeamsButton } from '@/features/seasons/teams/EditTeamsButton';
import { TeamStandings } from '@/features/seasons/teams/TeamStandings';
import { useSeasonGroupId, useStandings } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';

function SeasonDetails({ standings }: { standings: Standings }): ReactElement {
  const { t } = useTranslation('seasons');
  const { season, rows } = standings;
  const today = useLocalDate();
  const status = getSeasonStatus(season, today);

  return (
    <>
      <SeasonHero season={season} today={today} />
      {status === 'scheduled' && (
        <Callout {...SEASON_SYMBOLS[season.type]} message={t(`typeDetails.${season.type}`)} />
      )}
      <TeamStandings standings={standings} />
      <EditTeamsButton standings={standings} />
      {status === 'ended' && (
        <Panel>
          <SeasonResult standings={standings} />
          <RematchButton season={season} today={today} />
        </Panel>
      )}
      <FinaleDetails standings={standings} />
      {season.type === 'weight_journey' && (
        <JourneyButton seasonId={season.id} hasEnded={status === 'ended'} />
      )}
      <Section title={t(status === 'scheduled' ? 'standings.lineUp' : 'standings.title')}>
        <Panel>
          <StandingList type={season.type} rows={rows} />
        </Panel>
      </Section>
      <ChangeLengthButton season={season} />
      {status === 'scheduled' && <CancelSeasonButton season={season} />}
    </>
  );
}

function StandingsPage({ group, seasonId }: { group: Group; seasonId: string }): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const query = useStandings(group.id, seasonId);
  const title = query.data ? t(`types.${query.data.season.type}`) : t('title');
  return (
    <Page
      title={title}
      subtitle={group.name}
      actions={query.data && <ShareResultButton groupName={group.name} standings={query.data} />}
    >
      <QueryView query={query} notFoundText={t('common:seasonGone', { returnObjects: true })}>
        {(standings) => <SeasonDetails standings={standings} />}
      </QueryView>
    </Page>
  );
}

export function StandingsScreen(): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const { seasonId, groupId } = useLocalSearchParams<{ seasonId: string; groupId?: string }>();
  const groupIdQuery = useSeasonGroupId(seasonId, groupId);
  if (groupIdQuery.data) {
    return (
      <GroupGuard groupId={groupIdQuery.data}>
        {(group) => <StandingsPage group={group} seasonId={seasonId} />}
      </GroupGuard>
    );
  }
  return (
    <Page title={t('title')}>
      <QueryView
        query={groupIdQuery}
        notFoundText={t('common:seasonGone', { returnObjects: true })}
      >
        {() => null}
      </QueryView>
    </Page>
  );
}
