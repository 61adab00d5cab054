import type { Standings } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { listChampions } from '@wayfellow/core/motivation/finale';
import { findTeamResult } from '@wayfellow/core/teams/teamScore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { HeroFigure } from '@/components/HeroFigure';
import { useAccount } from '@/hooks/appContext';
import { useCelebration } from '@/hooks/useCelebration';
import { formatCount } from '@/lib/format';
import { formatSeasonDates } from '@/lib/seasonLabels';
import { space } from '@/theme';
import { describeOutcome, describeTopScorers } from './describeOutcome';
import { Trophy } from './Trophy';

interface FinaleHeroProps {
  standings: Standings;
  today: IsoDate;
}

/** Leads a championship whose results are final. A winner's card has its own colour. */
export function FinaleHero({
  standings: { season, rows, teams = [] },
  today,
}: FinaleHeroProps): ReactElement {
  const { t } = useTranslation('seasons');
  const { userId } = useAccount();
  const champions = listChampions(rows);
  const teamResult = findTeamResult(teams, userId);
  const hasWon = teamResult?.hasOwnTeamWon || champions.some((row) => row.userId === userId);
  const viewerRow = rows.find((row) => row.userId === userId);
  const isCelebrating = useCelebration(hasWon ? `championship.${season.id}` : null);

  return (
    <HeroCard tone={hasWon ? 'done' : 'accent'}>
      <Column align="center" gap={space.x1}>
        <Trophy isCelebrating={isCelebrating} />
        <AppText variant="eyebrow" tone="onAccent" isCentered style={{ marginTop: space.x2 }}>
          {season.name ?? t('types.championship')}
        </AppText>
        <AppText variant={hasWon ? 'display' : 'heading'} role="heading" tone="onAccent" isCentered>
          {describeOutcome({ champions, memberCount: rows.length, teamResult }, userId)}
        </AppText>
        {teamResult && champions.length > 0 && (
          <AppText variant="bodyStrong" tone="onAccent" isCentered>
            {describeTopScorers(champions, userId)}
          </AppText>
        )}
        <AppText variant="smallStrong" tone="onAccent" isCentered>
          {formatSeasonDates(season, today)}
        </AppText>
        {season.prize && (
          <AppText variant="small" tone="onAccent" isCentered>
            {t('prize', { prize: season.prize })}
          </AppText>
        )}
      </Column>
      {viewerRow && rows.length > 1 && (
        <Row justify="center" wraps style={{ columnGap: space.x8, rowGap: space.x2 }}>
          <HeroFigure label={t('hero.rank')} figure={formatCount(viewerRow.rank)} isCentered />
          <HeroFigure label={t('hero.points')} figure={formatCount(viewerRow.points)} isCentered />
        </Row>
      )}
    </HeroCard>
  );
}
