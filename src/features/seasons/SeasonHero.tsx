import type { Season } from '@wayfellow/core/contracts/seasons';
import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { HeroFigure } from '@/components/HeroFigure';
import { Icon } from '@/components/Icon';
import { useAccount } from '@/hooks/appContext';
import { useStandings } from '@/hooks/queries';
import { formatCount } from '@/lib/format';
import { formatSeasonDates, formatSeasonPhase } from '@/lib/seasonLabels';
import { space } from '@/theme';
import { FinaleHero } from './finale/FinaleHero';
import { SEASON_SYMBOLS } from './seasonSymbols';
import { WeekTrack } from './WeekTrack';

export function SeasonHero({ season, today }: { season: Season; today: IsoDate }): ReactElement {
  const { t } = useTranslation('seasons');
  const { userId } = useAccount();
  const { icon, tone } = SEASON_SYMBOLS[season.type];
  const status = getSeasonStatus(season, today);
  const standings = useStandings(season.groupId, season.id).data;
  if (season.type === 'championship' && standings?.season.isFinal)
    return <FinaleHero standings={standings} today={today} />;

  const rows = standings?.rows;
  const viewerRow = status === 'scheduled' ? undefined : rows?.find((row) => row.userId === userId);
  const hasWon =
    season.isFinal && viewerRow?.rank === 1 && viewerRow.points > 0 && rows?.length !== 1;
  const remainingDayCount = countDaysBetween(today, season.endDate) + 1;

  return (
    <HeroCard tone={tone}>
      <Column gap={space.x1}>
        <Row gap={space.x2}>
          <Icon name={icon} tone="onAccent" size={16} />
          <AppText variant="eyebrow" tone="onAccent" style={{ flexShrink: 1 }}>
            {t(`types.${season.type}`)}
          </AppText>
        </Row>
        {season.name && (
          <AppText variant="heading" tone="onAccent">
            {season.name}
          </AppText>
        )}
        <AppText variant="title" tone="onAccent">
          {hasWon ? t('hero.won') : formatSeasonPhase(season, today)}
        </AppText>
        <AppText variant="smallStrong" tone="onAccent">
          {formatSeasonDates(season, today)}
        </AppText>
        {season.prize && (
          <AppText variant="small" tone="onAccent">
            {t('prize', { prize: season.prize })}
          </AppText>
        )}
      </Column>
      <WeekTrack season={season} today={today} tone="onAccent" />
      {(viewerRow || status === 'active') && (
        <Row wraps style={{ columnGap: space.x6, rowGap: space.x2 }}>
          {viewerRow && <HeroFigure label={t('hero.rank')} figure={formatCount(viewerRow.rank)} />}
          {viewerRow && (
            <HeroFigure label={t('hero.points')} figure={formatCount(viewerRow.points)} />
          )}
          {status === 'active' && (
            <HeroFigure
              label={t('hero.daysLeft', { count: remainingDayCount })}
              figure={formatCount(remainingDayCount)}
            />
          )}
        </Row>
      )}
    </HeroCard>
  );
}
