import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { DailyCard } from './DailyCard';
import { openProgress, openReceipt } from './navigation';
import { PointsPanel } from './PointsPanel';
import { useChallenges } from './queries';
import { RejectionNotice } from './RejectionNotice';
import { WeeklyCard } from './WeeklyCard';

export function GroupChallenges({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <QueryView query={useChallenges(groupId)}>
      {(challenges) => (
        <>
          <Section>
            <DailyCard challenges={challenges} />
          </Section>
          <RejectionNotice groupId={groupId} today={challenges.date} />
          <Section index={1}>
            <WeeklyCard challenges={challenges} />
          </Section>
          <Section index={2} title={t('points.titleToday')}>
            <PointsPanel challenges={challenges} />
          </Section>
          <Section index={3}>
            <MenuGroup>
              <MenuLink
                icon="stats-chart"
                label={t('links.progress')}
                detail={t('links.progressDetail')}
                onPress={() => openProgress(groupId)}
              />
              <MenuLink
                icon="receipt"
                tone="distance"
                label={t('links.receipt')}
                detail={t('links.receiptDetail')}
                onPress={() => openReceipt(groupId, challenges.date)}
              />
            </MenuGroup>
          </Section>
        </>
      )}
    </QueryView>
  );
}
