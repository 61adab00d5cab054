import type { Group } from '@wayfellow/core/contracts/groups';
import type { IsoDate } from '@wayfellow/core/dates';
import { getFinalizationTime, getSeasonStatus } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedSeasons } from '@/hooks/queries';
import { describeFinalization } from '@/lib/seasonLabels';
import { ResultCard } from './ResultCard';

interface ProvisionalResultCardProps {
  group: Group;
  today: IsoDate;
}

/** The group's championship on Home, from its end until its result is final. Otherwise renders nothing. */
export function ProvisionalResultCard({
  group,
  today,
}: ProvisionalResultCardProps): ReactElement | null {
  const { t } = useTranslation('seasons');
  const championship = useCachedSeasons(group.id).find(
    (season) =>
      season.type === 'championship' &&
      !season.isFinal &&
      getSeasonStatus(season, today) === 'ended',
  );
  if (!championship) return null;

  return (
    <ResultCard
      group={group}
      seasonId={championship.id}
      seasonName={championship.name}
      icon="hourglass"
      tone="accent"
      title={t('provisional')}
      detail={describeFinalization(championship)}
      expiresAt={getFinalizationTime(championship.endDate)}
    />
  );
}
