import type { Group } from '@wayfellow/core/contracts/groups';
import type { MostImproved } from '@wayfellow/core/contracts/motivation';
import { MIN_BASELINE_STEPS } from '@wayfellow/core/motivation/improvement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { ImprovementRow } from '@/features/motivation/improved/ImprovementRow';
import { OwnImprovementHero } from '@/features/motivation/improved/OwnImprovementHero';
import { useMostImproved } from '@/hooks/queries';
import { formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';

function ImprovementList({
  groupId,
  mostImproved,
}: {
  groupId: string;
  mostImproved: MostImproved;
}): ReactElement {
  const { t } = useTranslation('motivation');
  const { rows, finishedDayCount } = mostImproved;
  if (rows.length === 0) {
    const reason = finishedDayCount === 0 ? 'monday' : 'empty';
    return (
      <EmptyState
        icon="trending-up"
        tone="done"
        title={t(`improved.${reason}Title`)}
        message={t(`improved.${reason}`)}
      />
    );
  }
  return (
    <Section
      title={t('improved.listTitle')}
      accessory={
        <Tag tone="textMuted" label={t('improved.finishedDays', { count: finishedDayCount })} />
      }
      index={1}
    >
      <Panel style={{ gap: space.x4, paddingRight: space.x2 }}>
        {rows.map((row) => (
          <ImprovementRow key={row.userId} groupId={groupId} row={row} />
        ))}
      </Panel>
    </Section>
  );
}

function MostImprovedPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const mostImprovedQuery = useMostImproved(group.id);
  return (
    <Page title={t('improved.title')} subtitle={group.name}>
      <QueryView query={mostImprovedQuery}>
        {(mostImproved) => (
          <>
            <OwnImprovementHero mostImproved={mostImproved} />
            <ImprovementList groupId={group.id} mostImproved={mostImproved} />
            <AppText variant="note" tone="textMuted" isCentered>
              {t('improved.rules', { steps: formatOwnSteps(MIN_BASELINE_STEPS) })}
            </AppText>
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function MostImprovedScreen(): ReactElement {
  return <GroupGuard>{(group) => <MostImprovedPage group={group} />}</GroupGuard>;
}
