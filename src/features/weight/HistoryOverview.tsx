import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { findLatestMissedDate } from '@wayfellow/core/weight/history';
import type { TrendEntry } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { HistoryHero } from './HistoryHero';
import { HistorySettings } from './HistorySettings';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { PrivateSection } from './PrivateSection';
import type { WeighInEntry } from './queuedWeighIns';
import { TrendChart } from './TrendChart';
import { WeighInList } from './WeighInList';

interface HistoryOverviewProps {
  entries: readonly WeighInEntry[];
  trend: readonly TrendEntry[];
  today: IsoDate;
  onEdit(date: IsoDate): void;
}

export function HistoryOverview({
  entries,
  trend,
  today,
  onEdit,
}: HistoryOverviewProps): ReactElement {
  const { t } = useTranslation('weight');
  return (
    <>
      {trend.length === 0 ? (
        <EmptyState
          icon="lock-closed"
          tone="private"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      ) : (
        <>
          <HistoryHero trend={trend} />
          <PrivateSection title={t('chart.title')} index={0}>
            <TrendChart trend={trend} today={today} />
          </PrivateSection>
          <PrivateSection title={t('weighIns.title')} index={1}>
            <WeighInList
              entries={entries}
              today={today}
              missedDate={findLatestMissedDate(trend, addDays(today, -1))}
              onEdit={onEdit}
            />
          </PrivateSection>
        </>
      )}
      <HistorySettings hasEntries={entries.length > 0} />
      <MedicalDisclaimer />
    </>
  );
}
