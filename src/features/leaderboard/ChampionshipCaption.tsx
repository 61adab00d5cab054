import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { useSeasons } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { formatSeasonDates, formatSeasonPhase } from '@/lib/seasonLabels';

const MIN_WIDTH = 120;

/** Says which championship the Season leaderboard ranks: the latest one that has begun. */
export function ChampionshipCaption({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const today = useLocalDate();
  const seasonsNewestFirst = useSeasons(groupId).data;
  const championship = seasonsNewestFirst?.find(
    (season) => season.type === 'championship' && season.startDate <= today,
  );
  if (!championship) return null;
  return (
    <AppText variant="note" tone="textMuted" style={{ flexGrow: 1, flexBasis: MIN_WIDTH }}>
      {t('championshipCaption', {
        dates: formatSeasonDates(championship, today),
        phase: formatSeasonPhase(championship, today),
      })}
    </AppText>
  );
}
