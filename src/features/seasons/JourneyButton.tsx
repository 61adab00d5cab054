import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useJourneyList } from '@/hooks/queries';

interface JourneyButtonProps {
  seasonId: string;
  hasEnded: boolean;
}

/** Opens the viewer's private journey, or offers to join while that is still possible. */
export function JourneyButton({ seasonId, hasEnded }: JourneyButtonProps): ReactElement | null {
  const { t } = useTranslation('seasons');
  const hasGoal = useJourneyList().data?.some((journey) => journey.seasonId === seasonId);
  if (hasEnded && !hasGoal) return null;
  return (
    <Button
      label={t(hasGoal ? 'journey.open' : 'journey.join')}
      icon="lock-closed"
      tone="private"
      variant={hasEnded ? 'tinted' : 'filled'}
      onPress={() => router.navigate(`/journey/${seasonId}`)}
    />
  );
}
