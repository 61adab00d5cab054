import type { Season } from '@wayfellow/core/contracts/seasons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useJourneyList } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';

/** Leads to the group's next scheduled journey. `seasons` are latest start first. */
export function ScheduledJourneyLink({
  seasons,
}: {
  seasons: readonly Season[];
}): ReactElement | null {
  const { t } = useTranslation('weight');
  const today = useLocalDate();
  const journeys = useJourneyList().data;
  const season = seasons
    .filter(({ type, startDate }) => type === 'weight_journey' && startDate > today)
    .at(-1);
  if (!season) return null;

  const hasGoal = journeys?.some(({ seasonId }) => seasonId === season.id);
  return (
    <MenuGroup>
      <MenuLink
        icon="lock-closed"
        tone="private"
        label={t(hasGoal ? 'shortcut.openScheduled' : 'shortcut.joinScheduled')}
        detail={t('shortcut.scheduledDetail', { date: formatDate(season.startDate, 'medium') })}
        onPress={() => router.navigate(`/journey/${season.id}`)}
      />
    </MenuGroup>
  );
}
