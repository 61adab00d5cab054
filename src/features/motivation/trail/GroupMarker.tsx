import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { radii, fixedColors, usePalette } from '@/theme';
import type { Point } from './mapGeometry';

const SIZE = 38;
const PULSE_COUNT = 4;

/** The group's position on the map. It pulses when it appears and when it moves. */
export function GroupMarker({
  position: { x, y },
  isFinished,
}: {
  position: Point;
  isFinished: boolean;
}): ReactElement {
  const palette = usePalette();
  const pulse = useSharedValue(0);
  useEffect(() => {
    pulse.set(0);
    pulse.set(withRepeat(withTiming(1, { duration: 1400 }), PULSE_COUNT));
  }, [pulse, x, y]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - pulse.get()),
    transform: [{ scale: 1 + pulse.get() }],
  }));

  return (
    <View aria-hidden style={[styles.disc, { left: x - SIZE / 2, top: y - SIZE / 2 }]}>
      <Animated.View style={[styles.disc, { backgroundColor: palette.accent }, pulseStyle]} />
      <GradientFill style={[styles.disc, styles.face]}>
        <Icon name={isFinished ? 'flag' : 'walk'} tone="onAccent" />
      </GradientFill>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: radii.capsule },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: fixedColors.white,
  },
});
