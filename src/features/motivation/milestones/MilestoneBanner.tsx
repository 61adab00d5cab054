import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { Rosette } from '@/components/Rosette';
import { useAccount } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playSuccessHaptic } from '@/hooks/useCelebration';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { getGlow, GUTTER, space, usePalette } from '@/theme';
import { useNextMilestone, type Milestone } from './useNextMilestone';

const DURATION_MS = 4500;
const ENTRANCE_SPRING = { duration: 700, dampingRatio: 0.45 };

function MilestoneCard({ milestone }: { milestone: Milestone }): ReactElement {
  const { id, icon, tone, eyebrow, title } = milestone;
  const { celebrations } = useAccount();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const rosetteStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 90}deg` }],
  }));
  useAnnouncement(`${eyebrow}: ${title}`);

  useEffect(() => {
    progress.set(withSpring(1, ENTRANCE_SPRING));
    if (!isMotionReduced) playSuccessHaptic();
    const timer = setTimeout(() => celebrations.setState({ [id]: '' }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebrations, id, isMotionReduced, progress]);

  const cardStyle = {
    top: insets.top + space.x3,
    backgroundColor: palette.raisedPanel,
    borderColor: palette[tone],
    boxShadow: getGlow(palette[tone]),
  };

  return (
    <Panel role="status" style={[styles.card, cardStyle]}>
      <Animated.View style={rosetteStyle}>
        <Rosette icon={icon} tone={tone} size={56} />
      </Animated.View>
      <Column fills gap={2}>
        <AppText variant="eyebrow" tone={tone} numberOfLines={2}>
          {eyebrow}
        </AppText>
        <AppText variant="subheading">{title}</AppText>
      </Column>
    </Panel>
  );
}

/** Shows each new badge and waypoint once, over whichever screen is open. */
export function MilestoneBanner(): ReactElement | null {
  const milestone = useNextMilestone();
  const isVisible = useIsScreenVisible();
  return milestone && isVisible ? <MilestoneCard key={milestone.id} milestone={milestone} /> : null;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
