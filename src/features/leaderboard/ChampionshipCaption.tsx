import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { useSeasons } from '@/features/seasons/queries';
import { formatSeasonDates, formatSeasonPhase } from '@/features/seasons/seasonLabels';
import { useLocalDate } from '@/lib/datedQuery';

/** Says which championship the Season board ranks: the latest one that has begun. */
export function ChampionshipCaption({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const today = useLocalDate();
  const seasonsNewestFirst = useSeasons(groupId).data;
  const championship = seasonsNewestFirst?.find(
    (season) => season.type === 'championship' && season.startDate <= today,
  );
  if (!championship) return null;
  return (
    <AppText variant="note" tone="textMuted" isCentered>
      {t('championshipCaption', {
        dates: formatSeasonDates(championship, today),
        phase: formatSeasonPhase(championship, today),
      })}
    </AppText>
  );
}
