import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { DayBars } from '@/features/progress/DayBars';
import { FriendsToday } from '@/features/progress/FriendsToday';
import { HistoryCalendar } from '@/features/progress/HistoryCalendar';
import { StreakHero } from '@/features/progress/StreakHero';
import { useProgress } from '@/hooks/queries';

function ProgressPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('progress');
  const query = useProgress(group.id);
  return (
    <Page title={t('title')} subtitle={group.name}>
      <QueryView query={query}>
        {(progress) => (
          <>
            <StreakHero progress={progress} />
            <Section index={1} title={t('bars.title')}>
              <DayBars progress={progress} />
            </Section>
            <Section index={2} title={t('calendar.title')}>
              <HistoryCalendar progress={progress} />
            </Section>
            <Section index={3} title={t('friends.title')}>
              <FriendsToday progress={progress} />
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function ProgressScreen(): ReactElement {
  return <GroupGuard>{(group) => <ProgressPage group={group} />}</GroupGuard>;
}
