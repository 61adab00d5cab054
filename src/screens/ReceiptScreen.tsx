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
import { DailyProgress } from '@/features/challenges/DailyProgress';
import { PointsPanel } from '@/features/challenges/PointsPanel';
import { DayPager } from '@/features/challenges/receipt/DayPager';
import { ExclusionsSection } from '@/features/challenges/receipt/ExclusionsSection';
import { LateCallout } from '@/features/challenges/receipt/LateCallout';
import { SourcesSection } from '@/features/challenges/receipt/SourcesSection';
import { TimelineSection } from '@/features/challenges/receipt/TimelineSection';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { useReceipt } from '@/hooks/queries';
import { NotFoundScreen } from './NotFoundScreen';

function DayReceipt({ groupId, date }: { groupId: string; date: IsoDate }): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <QueryView query={useReceipt(groupId, date)}>
      {(receipt) => (
        <>
          <TimelineSection receipt={receipt} />
          <HeroCard>
            <DailyProgress challenge={receipt.daily} />
          </HeroCard>
          <LateCallout receipt={receipt} />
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
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!dateSchema.safeParse(date).success) return <NotFoundScreen />;
  return (
    <GroupGuard>
      {(group) => (
        <Page title={t('receipt.title')} subtitle={group.name}>
          <DayPager
            date={date}
            firstDate={group.joinedDate}
            onChange={(selectedDate) => router.setParams({ date: selectedDate })}
          />
          <DayReceipt groupId={group.id} date={date} />
        </Page>
      )}
    </GroupGuard>
  );
}
