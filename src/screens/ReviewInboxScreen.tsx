import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { CaseCard } from '@/features/safety/CaseCard';
import { useReviewInbox } from '@/hooks/queries';

function ReviewInbox({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('safety');
  const groupId = group.id;
  const inboxQuery = useReviewInbox(groupId);
  return (
    <Page title={t('review.title')} subtitle={group.name}>
      <QueryView query={inboxQuery}>
        {({ openCases, hiddenCases }) => (
          <>
            {openCases.length === 0 ? (
              <EmptyState
                icon="shield-checkmark"
                tone="done"
                title={t('review.emptyTitle')}
                message={t('review.emptyMessage')}
              />
            ) : (
              <Section title={t('review.openTitle')}>
                <AppText variant="small" tone="textMuted">
                  {t('review.intro')}
                </AppText>
                {openCases.map((reportCase) => (
                  <CaseCard key={reportCase.id} groupId={groupId} reportCase={reportCase} isOpen />
                ))}
              </Section>
            )}
            {hiddenCases.length > 0 && (
              <Section title={t('review.hiddenTitle')} index={1}>
                {hiddenCases.map((reportCase) => (
                  <CaseCard
                    key={reportCase.id}
                    groupId={groupId}
                    reportCase={reportCase}
                    isOpen={false}
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function ReviewInboxScreen(): ReactElement {
  return <GroupGuard>{(group) => <ReviewInbox group={group} />}</GroupGuard>;
}
