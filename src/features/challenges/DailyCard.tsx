import type { Challenges } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useChallengeText } from '@/hooks/useChallengeText';
import { radii, space, usePalette } from '@/theme';
import { DailySummary } from './DailySummary';
import { openLiveSession } from './navigation';
import { useLiveButtonLabel } from './useLiveButtonLabel';

export function DailyCard({ challenges }: { challenges: Challenges }): ReactElement {
  const liveButtonLabel = useLiveButtonLabel();
  const palette = usePalette();
  const { timeLeft } = useChallengeText(challenges.daily);
  const isCompleted = challenges.daily.status === 'completed';
  const labelTone = isCompleted ? 'onAccent' : 'accent';
  const buttonColors = isCompleted
    ? { borderWidth: 1, borderColor: palette.onAccentFill }
    : { backgroundColor: palette.onAccent };

  return (
    <HeroCard tone={isCompleted ? 'done' : 'accent'}>
      <DailySummary challenges={challenges} fact={{ icon: 'time', label: timeLeft }} />
      <Tappable
        aria-label={liveButtonLabel}
        onPress={openLiveSession}
        style={[styles.liveButton, buttonColors]}
      >
        <Icon name="play" tone={labelTone} size={17} />
        <AppText variant="smallStrong" tone={labelTone} isCentered style={styles.liveLabel}>
          {liveButtonLabel}
        </AppText>
      </Tappable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  liveButton: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    borderRadius: radii.capsule,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
  },
  liveLabel: { flexShrink: 1 },
});
