import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/HeroCard';
import { QueryView } from '@/components/QueryView';
import { useChallenges } from '@/hooks/queries';
import { formatPoints } from '@/lib/format';
import { DailySummary } from './DailySummary';

/** The Groups tab's hero card: today's ring, points and streak. */
export function TodayHero({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('challenges');
  const query = useChallenges(group.id);
  // The tab has its own "last updated" label, so QueryView is used only until there is data.
  if (!query.data) return <QueryView query={query}>{() => null}</QueryView>;
  return (
    <HeroCard>
      <DailySummary
        challenges={query.data}
        eyebrow={t('todayIn', { group: group.name })}
        fact={{ icon: 'star', label: formatPoints(query.data.points.total) }}
      />
    </HeroCard>
  );
}
