import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useChallenges } from '@/hooks/queries';
import { DailyCard } from './DailyCard';
import { EstimateNote } from './EstimateNote';
import { openReceipt } from './navigation';
import { PointsPanel } from './PointsPanel';
import { RejectionNotice } from './RejectionNotice';
import { WaitingSteps } from './WaitingSteps';
import { WeeklyCard } from './WeeklyCard';

interface GroupChallengesProps {
  groupId: string;
  /** Menu rows above the link to the receipt. */
  children: ReactNode;
}

export function GroupChallenges({ groupId, children }: GroupChallengesProps): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <QueryView query={useChallenges(groupId)}>
      {(challenges) => (
        <>
          <Section>
            <DailyCard challenges={challenges} />
            <WaitingSteps verifiedSteps={challenges.steps} />
            <EstimateNote challenges={challenges} />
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
              {children}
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
