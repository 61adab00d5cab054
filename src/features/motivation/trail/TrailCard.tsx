import type { Group } from '@wayfellow/core/contracts/groups';
import type { Trail } from '@wayfellow/core/contracts/motivation';
import { getTrailLengthM } from '@wayfellow/core/motivation/trailCatalog';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';
import { useUser } from '@/hooks/appContext';
import { describeTrailPosition, describeTrailProgress } from '../summaries';
import { PanoramaCard } from './PanoramaCard';

export const TrailCard = memo(function TrailCard({
  group,
  trail,
}: {
  group: Group;
  trail: Trail | null;
}): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const openTrail = (): void => router.navigate(`/group/${group.id}/trail`);

  if (!trail) {
    return (
      <PanoramaCard
        trailKey="pacific_crest_trail"
        title={t('trail.invitation')}
        detail={t(group.role === 'owner' ? 'trail.ownerPrompt' : 'trail.memberPrompt')}
        onPress={openTrail}
      />
    );
  }
  const { trailKey, walkedM, finishedDate } = trail;
  return (
    <PanoramaCard
      trailKey={trailKey}
      title={t(`trails.${trailKey}.name`)}
      detail={describeTrailPosition(trailKey, walkedM, distanceUnits)}
      onPress={openTrail}
    >
      <Meter
        fraction={walkedM / getTrailLengthM(trailKey)}
        tone={finishedDate ? 'done' : 'accent'}
      />
      <AppText variant="note" tone="textMuted">
        {describeTrailProgress(trailKey, walkedM, distanceUnits)}
      </AppText>
    </PanoramaCard>
  );
});
