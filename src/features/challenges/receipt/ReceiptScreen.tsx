import { dateSchema } from '@wayfellow/core/contracts/common';
import type { IsoDate } from '@wayfellow/core/dates';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { HeroCard } from '@/components/HeroCard';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useGroup } from '@/features/groups/queries';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { DailyProgress } from '../DailyProgress';
import { PointsPanel } from '../PointsPanel';
import { useReceipt } from '../queries';
import { DayPager } from './DayPager';
import { ExclusionsSection } from './ExclusionsSection';
import { SourcesSection } from './SourcesSection';

function DayReceipt({ groupId, date }: { groupId: string; date: IsoDate }): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <QueryView query={useReceipt(groupId, date)}>
      {(receipt) => (
        <>
          <HeroCard>
            <DailyProgress challenge={receipt.daily} />
          </HeroCard>
          {receipt.pendingCount > 0 && (
            <Callout
              icon="hourglass"
              message={t('receipt.pending', { count: receipt.pendingCount })}
            />
          )}
          <SourcesSection receipt={receipt} />
          <ExclusionsSection receipt={receipt} />
          <Section index={3} title={t('points.title')}>
            <PointsPanel challenges={receipt} />
          </Section>
        </>
      )}
    </QueryView>
  );
}

/** What each device reported on one day, what counted, what was left out, and each point. */
export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { groupId, date } = useLocalSearchParams<{ groupId: string; date: string }>();
  const group = useGroup(groupId);
  if (!dateSchema.safeParse(date).success) return <NotFoundScreen />;
  return (
    <Page title={t('receipt.title')} subtitle={group?.name}>
      <DayPager
        date={date}
        firstDate={group?.joinedDate ?? date}
        onChange={(selectedDate) => router.setParams({ date: selectedDate })}
      />
      <DayReceipt groupId={groupId} date={date} />
    </Page>
  );
}
