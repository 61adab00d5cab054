import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { IconTile } from '@/components/Icon';
import { usePalette } from '@/theme';

const SIZE = 64;
const PARTICLE_COUNT = 36;
const BURST_TIMING = { duration: 2200, easing: Easing.out(Easing.cubic) };
const FALL_DISTANCE = 90;
/** In radians. It spreads any number of particles evenly, without random numbers. */
const GOLDEN_ANGLE = 2.4;

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const palette = usePalette();
  const radius = 60 + index * 4;
  const endX = radius * Math.cos(index * GOLDEN_ANGLE);
  const endY = radius * Math.sin(index * GOLDEN_ANGLE) * 0.6;
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: fraction === 0 ? 0 : 1 - fraction ** 6,
      transform: [
        { translateX: endX * fraction },
        { translateY: endY * fraction + FALL_DISTANCE * fraction ** 3 },
        { rotate: `${index * 40 * fraction}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, { backgroundColor: palette.onAccent }, motionStyle]} />
  );
}

function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, BURST_TIMING));
  }, [progress]);
  return (
    <View testID="confetti" style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

/** For a hero card. When `isCelebrating` turns true, it springs and scatters confetti. */
export function Trophy({ isCelebrating }: { isCelebrating: boolean }): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isCelebrating)
      scale.set(
        withSequence(withTiming(1.35), withSpring(1, { damping: 8, stiffness: 160, mass: 0.8 })),
      );
  }, [isCelebrating, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View aria-hidden>
      {isCelebrating && <Confetti />}
      <Animated.View style={scaleStyle}>
        <IconTile name="trophy" tone="onAccent" size={SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: SIZE / 2, left: SIZE / 2, pointerEvents: 'none' },
  particle: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
