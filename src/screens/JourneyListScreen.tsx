import type { JourneySummary } from '@wayfellow/core/contracts/weight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { FailedWeighIns } from '@/features/weight/FailedWeighIns';
import { useAppSwitcherCover } from '@/features/weight/useAppSwitcherCover';
import { useJourneyList } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { formatSeasonDates, formatSeasonPhase } from '@/lib/seasonLabels';

function JourneyLinks({ journeys }: { journeys: readonly JourneySummary[] }): ReactElement {
  const { t } = useTranslation('weight');
  const today = useLocalDate();

  if (journeys.length === 0) {
    return (
      <EmptyState
        icon="lock-closed"
        tone="private"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      >
        <Button
          label={t('list.emptyAction')}
          tone="private"
          onPress={() => router.dismissTo('/season')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Callout icon="lock-closed" tone="private" title={t('onlyYou')} message={t('list.note')} />
      <MenuGroup>
        {journeys.map((journey) => (
          <MenuLink
            key={journey.seasonId}
            icon="analytics"
            tone="private"
            label={journey.group?.name ?? t('list.formerGroup')}
            detail={t('list.detail', {
              phase: formatSeasonPhase(journey, today),
              dates: formatSeasonDates(journey, today),
            })}
            onPress={() => router.navigate(`/journey/${journey.seasonId}`)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

export function JourneyListScreen(): ReactElement {
  const { t } = useTranslation('weight');
  const query = useJourneyList();
  useAppSwitcherCover();
  return (
    <Page title={t('list.title')}>
      <FailedWeighIns />
      <QueryView query={query}>{(journeys) => <JourneyLinks journeys={journeys} />}</QueryView>
    </Page>
  );
}
