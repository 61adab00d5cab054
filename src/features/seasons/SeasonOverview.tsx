import type { Season } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useLocalDate } from '@/hooks/useNow';
import { formatSeasonDates } from '@/lib/seasonLabels';
import { space } from '@/theme';
import { partitionSeasons } from './partitionSeasons';
import { SeasonHero } from './SeasonHero';
import { SeasonPanel } from './SeasonPanel';
import { SEASON_SYMBOLS } from './seasonSymbols';
import { TeamRacePanel } from './teams/TeamRacePanel';

interface SeasonLinksProps {
  title: string;
  seasons: readonly Season[];
  today: IsoDate;
  index: number;
}

function openStandings({ id, groupId }: Season): void {
  router.navigate(`/seasons/${id}?groupId=${groupId}`);
}

function SeasonLinks({ title, seasons, today, index }: SeasonLinksProps): ReactElement | null {
  const { t } = useTranslation('seasons');
  if (seasons.length === 0) return null;
  return (
    <Section title={title} index={index}>
      <MenuGroup>
        {seasons.map((season) => (
          <MenuLink
            key={season.id}
            {...SEASON_SYMBOLS[season.type]}
            label={t(`types.${season.type}`)}
            detail={formatSeasonDates(season, today)}
            onPress={() => openStandings(season)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}

/** The Season tab's content for a group that has at least one season. */
export function SeasonOverview({ seasons }: { seasons: readonly Season[] }): ReactElement {
  const { t } = useTranslation('seasons');
  const today = useLocalDate();
  const { active, scheduled, latestResults, past } = partitionSeasons(seasons, today);
  const featuredSeason = active[0] ?? scheduled[0] ?? latestResults[0];

  return (
    <>
      {featuredSeason && <SeasonHero season={featuredSeason} today={today} />}
      {[...active, ...latestResults].map((season, index) => (
        <Section
          key={season.id}
          title={t(season === featuredSeason ? 'standings.title' : `types.${season.type}`)}
          index={index}
          accessory={
            <Button
              label={t('standings.seeAll')}
              accessibilityLabel={t('standings.seeAllLabel', { type: t(`types.${season.type}`) })}
              variant="plain"
              isCompact
              onPress={() => openStandings(season)}
              style={{ marginHorizontal: -space.x4, marginVertical: -space.x2 }}
            />
          }
        >
          <TeamRacePanel season={season} />
          <SeasonPanel season={season} today={today} showsDates={season !== featuredSeason} />
        </Section>
      ))}
      <SeasonLinks title={t('upcoming')} seasons={scheduled} today={today} index={2} />
      <SeasonLinks title={t('past')} seasons={past} today={today} index={3} />
    </>
  );
}
