import type { Journey } from '@wayfellow/core/contracts/weight';
import { getLaterDate } from '@wayfellow/core/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotFound } from '@/api/requestError';
import { EmptyState } from '@/components/EmptyState';
import { PageBody } from '@/components/Page';
import { PageFrame, PageHeader } from '@/components/PageFrame';
import { QueryView } from '@/components/QueryView';
import { JoinJourney } from '@/features/weight/JoinJourney';
import { JourneyOverview } from '@/features/weight/JourneyOverview';
import { useAppSwitcherCover } from '@/features/weight/useAppSwitcherCover';
import { useJourney } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';

function JourneyContent({ cachedJourney }: { cachedJourney: Journey }): ReactElement {
  const { t } = useTranslation('weight');
  // A cached `today` falls behind offline; the phone's date falls behind after travelling west.
  const today = getLaterDate(cachedJourney.today, useLocalDate());
  const journey = { ...cachedJourney, today };

  if (journey.goal) return <JourneyOverview journey={journey} goal={journey.goal} />;
  if (today <= journey.endDate) return <JoinJourney journey={journey} />;
  return (
    <PageBody>
      <EmptyState
        icon="flag"
        tone="private"
        title={t('join.endedTitle')}
        message={t('join.endedMessage')}
      />
    </PageBody>
  );
}

export function JourneyScreen(): ReactElement {
  const { t } = useTranslation(['weight', 'common']);
  const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
  const query = useJourney(seasonId);
  useAppSwitcherCover();
  const content = (
    <QueryView query={query} notFoundText={t('common:seasonGone', { returnObjects: true })}>
      {(journey) => <JourneyContent cachedJourney={journey} />}
    </QueryView>
  );
  return (
    <PageFrame>
      <PageHeader title={t('title')} subtitle={query.data?.group?.name} />
      {query.data && !isNotFound(query.error) ? content : <PageBody>{content}</PageBody>}
    </PageFrame>
  );
}
