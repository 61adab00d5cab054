import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { ProgressLink } from '@/features/progress/ProgressLink';
import { DailyCard } from './DailyCard';
import { openReceipt } from './navigation';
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
              <ProgressLink groupId={groupId} />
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
