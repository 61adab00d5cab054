import type { Season, Standings } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { useAccount } from '@/hooks/appContext';
import { useStandings } from '@/hooks/queries';
import { formatSeasonDates, formatSeasonPhase } from '@/lib/seasonLabels';
import { space } from '@/theme';
import { JourneyButton } from './JourneyButton';
import { RematchButton } from './RematchButton';
import { SeasonResult } from './SeasonResult';
import { SEASON_SYMBOLS } from './seasonSymbols';
import { StandingList } from './StandingList';
import { WeekTrack } from './WeekTrack';

interface SeasonPanelProps {
  season: Season;
  today: IsoDate;
  showsDates: boolean;
}

const LEADER_COUNT = 3;

/** A season in brief: its leaders and the viewer, or its podium once it has ended. */
export function SeasonPanel({ season, today, showsDates }: SeasonPanelProps): ReactElement {
  const { userId } = useAccount();
  const query = useStandings(season.groupId, season.id);
  const hasEnded = getSeasonStatus(season, today) === 'ended';

  function renderStandings(standings: Standings): ReactElement {
    if (hasEnded) return <SeasonResult standings={standings} />;
    const rows = standings.rows.filter(
      (row, index) => index < LEADER_COUNT || row.userId === userId,
    );
    return <StandingList type={season.type} rows={rows} />;
  }

  return (
    <Panel>
      {showsDates && (
        <Column gap={space.x2}>
          <Row justify="space-between" wraps>
            <AppText variant="smallStrong">{formatSeasonPhase(season, today)}</AppText>
            <AppText variant="note" tone="textMuted">
              {formatSeasonDates(season, today)}
            </AppText>
          </Row>
          <WeekTrack season={season} today={today} tone={SEASON_SYMBOLS[season.type].tone} />
        </Column>
      )}
      {/* The tab shows one "last updated" label, so QueryView only stands in for missing data. */}
      {query.data ? renderStandings(query.data) : <QueryView query={query}>{() => null}</QueryView>}
      {season.type === 'weight_journey' && (
        <JourneyButton seasonId={season.id} hasEnded={hasEnded} />
      )}
      {hasEnded && <RematchButton season={season} today={today} />}
    </Panel>
  );
}
