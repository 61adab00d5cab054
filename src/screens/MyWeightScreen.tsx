import { calculateTrend } from '@wayfellow/core/weight/trend';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageFrame, PageHeader } from '@/components/PageFrame';
import { QueryView } from '@/components/QueryView';
import { HistoryOverview } from '@/features/weight/HistoryOverview';
import { omitDeletedEntries } from '@/features/weight/queuedWeighIns';
import { useAppSwitcherCover } from '@/features/weight/useAppSwitcherCover';
import { WeighInEditor } from '@/features/weight/WeighInEditor';
import { useHistoryEntries } from '@/features/weight/weighInHooks';
import { useWeightHistory } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';

export function MyWeightScreen(): ReactElement {
  const { t } = useTranslation('weight');
  const query = useWeightHistory();
  const today = useLocalDate();
  const entries = useHistoryEntries();
  const trend = useMemo(() => calculateTrend(omitDeletedEntries(entries)), [entries]);
  useAppSwitcherCover();
  return (
    <PageFrame>
      <PageHeader title={t('history.title')} />
      <WeighInEditor today={today} entries={trend}>
        {(openSheet) => (
          <QueryView query={query}>
            {() => (
              <HistoryOverview entries={entries} trend={trend} today={today} onEdit={openSheet} />
            )}
          </QueryView>
        )}
      </WeighInEditor>
    </PageFrame>
  );
}
