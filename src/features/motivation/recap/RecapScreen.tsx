import type { Group } from '@wayfellow/core/contracts/groups';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { corner, usePalette } from '@/theme';
import { useRecap } from '../queries';
import { formatWeek } from '../summaries';
import { RecapDetails } from './RecapDetails';

function RecapPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const palette = usePalette();
  const [pastWeek, setPastWeek] = useState<IsoDate>();
  const latestWeek = useRecap(group.id).data?.weekStart;
  const recapQuery = useRecap(group.id, pastWeek);
  const visibleWeek = pastWeek ?? latestWeek;
  const openWeek = (week: IsoDate): void => setPastWeek(week === latestWeek ? undefined : week);

  return (
    <Page title={t('recap.title')} subtitle={group.name}>
      {visibleWeek !== undefined && (
        <Row style={{ backgroundColor: palette.well, borderRadius: corner.capsule }}>
          <IconButton
            icon="arrow-back"
            label={t('recap.earlier')}
            isPlain
            isDisabled={!recapQuery.data?.hasEarlierWeek}
            onPress={() => openWeek(addDays(visibleWeek, -7))}
          />
          <Column fills>
            <AppText variant="bodyStrong" isCentered aria-live="polite">
              {formatWeek(visibleWeek)}
            </AppText>
          </Column>
          <IconButton
            icon="arrow-forward"
            label={t('recap.later')}
            isPlain
            isDisabled={pastWeek === undefined}
            onPress={() => openWeek(addDays(visibleWeek, 7))}
          />
        </Row>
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
