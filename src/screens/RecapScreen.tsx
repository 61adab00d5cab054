import type { Group } from '@wayfellow/core/contracts/groups';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Pager } from '@/components/Pager';
import { QueryView } from '@/components/QueryView';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { RecapDetails } from '@/features/motivation/recap/RecapDetails';
import { ShareRecapButton } from '@/features/motivation/recap/ShareRecapButton';
import { formatWeek } from '@/features/motivation/summaries';
import { useRecap } from '@/hooks/queries';

function RecapPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const [pastWeek, setPastWeek] = useState<IsoDate>();
  const latestWeek = useRecap(group.id).data?.weekStart;
  const recapQuery = useRecap(group.id, pastWeek);
  const visibleWeek = pastWeek ?? latestWeek;
  const openWeek = (week: IsoDate): void => setPastWeek(week === latestWeek ? undefined : week);

  return (
    <Page
      title={t('recap.title')}
      subtitle={group.name}
      actions={
        recapQuery.data && <ShareRecapButton groupName={group.name} recap={recapQuery.data} />
      }
    >
      {visibleWeek !== undefined && (
        <Pager
          title={formatWeek(visibleWeek)}
          previous={{
            label: t('recap.earlier'),
            isDisabled: !recapQuery.data?.hasEarlierWeek,
            onPress: () => openWeek(addDays(visibleWeek, -7)),
          }}
          next={{
            label: t('recap.later'),
            isDisabled: pastWeek === undefined,
            onPress: () => openWeek(addDays(visibleWeek, 7)),
          }}
        />
      )}
      <QueryView query={recapQuery}>
        {(recap) =>
          recap ? (
            <RecapDetails recap={recap} />
          ) : (
            <EmptyState icon="calendar" title={t('recap.emptyTitle')} message={t('recap.empty')} />
          )
        }
      </QueryView>
    </Page>
  );
}

export function RecapScreen(): ReactElement {
  return <GroupGuard>{(group) => <RecapPage group={group} />}</GroupGuard>;
}
