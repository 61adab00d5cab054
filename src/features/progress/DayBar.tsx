import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GradientFill } from '@/components/GradientFill';
import { space, usePalette } from '@/theme';
import { getDayLevel, getLevelColors } from './dayLevel';
import { getWalkedValue, type ProgressDay } from './history';

interface DayBarProps {
  /** Undefined for a date before the member joined. */
  day: ProgressDay | undefined;
  /** The height of a bar that exactly reaches its target. */
  targetHeight: number;
}

const MIN_BAR_HEIGHT = 4;

/** A vertical bar that grows to the day's share of its own target. */
export function DayBar({ day, targetHeight }: DayBarProps): ReactElement {
  const palette = usePalette();
  const level = getDayLevel(day);
  const fraction = day ? getWalkedValue(day) / day.target : 0;
  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    height.set(withTiming(Math.max(MIN_BAR_HEIGHT, fraction * targetHeight), { duration: 600 }));
  }, [height, fraction, targetHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: getLevelColors(palette)[level] }, heightStyle]}
    >
      {level === 'completed' && <GradientFill style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: space.x2, overflow: 'hidden' },
});
