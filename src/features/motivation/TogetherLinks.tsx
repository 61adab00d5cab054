import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '@/components/Menu';
import { useUser } from '@/hooks/appContext';
import { useMostImproved, useRecap, useTrailState } from '@/hooks/queries';
import { formatCount, formatGroupSteps } from '@/lib/format';
import { describeTrailPosition } from './summaries';

interface LinkProps {
  groupId: string;
}

export function RecapLink({ groupId }: LinkProps): ReactElement {
  const { t } = useTranslation('motivation');
  const recap = useRecap(groupId).data;
  const summary = recap
    ? t('recap.summary', { steps: formatGroupSteps(recap.steps) })
    : t('recap.pending');
  return (
    <MenuLink
      icon="calendar"
      label={t('recap.title')}
      detail={recap === undefined ? undefined : summary}
      onPress={() => router.navigate(`/group/${groupId}/recap`)}
    />
  );
}

export function MostImprovedLink({ groupId }: LinkProps): ReactElement {
  const { t } = useTranslation('motivation');
  const leader = useMostImproved(groupId).data?.rows[0];
  const summary = leader
    ? t('improved.summary', { name: leader.displayName, value: formatCount(leader.gainPercent) })
    : t('improved.invitation');
  return (
    <MenuLink
      icon="trending-up"
      tone="done"
      label={t('improved.title')}
      detail={summary}
      onPress={() => router.navigate(`/group/${groupId}/most-improved`)}
    />
  );
}

export function TrailLink({ groupId }: LinkProps): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const trail = useTrailState(groupId).data?.trail;
  return (
    <MenuLink
      icon="trail-sign"
      tone="distance"
      label={t('trail.title')}
      detail={
        trail
          ? describeTrailPosition(trail.trailKey, trail.walkedM, distanceUnits)
          : t('trail.invitation')
      }
      onPress={() => router.navigate(`/group/${groupId}/trail`)}
    />
  );
}
