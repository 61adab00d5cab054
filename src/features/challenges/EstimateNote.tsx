import type { Challenges } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { useUser } from '@/hooks/appContext';
import { useReceipt } from '@/hooks/queries';
import { formatMetricValue, MIN_DISPLAYED_DISTANCE_M } from '@/lib/format';

/** Under a distance challenge, how much of today's distance no device measured. */
export function EstimateNote({ challenges }: { challenges: Challenges }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();
  const { date, daily, weekly } = challenges;
  const estimatedDistanceM = useReceipt(daily.groupId, date).data?.estimatedDistanceM ?? 0;
  const hasDistanceTarget = [daily, weekly].some(({ metric }) => metric === 'distance_m');
  if (!hasDistanceTarget || estimatedDistanceM < MIN_DISPLAYED_DISTANCE_M) return null;

  return (
    <AppText variant="note" tone="textMuted" isCentered>
      {t('estimated', {
        distance: formatMetricValue(estimatedDistanceM, 'distance_m', distanceUnits),
      })}
    </AppText>
  );
}
