import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** A vertical bar that grows to the day's share of its own target, with its late part on top. */
export function DayBar({ day, targetHeight }: DayBarProps): ReactElement {
  const levelColors = getLevelColors(usePalette());
  const level = getDayLevel(day);
  const lateFraction = day?.lateValue ? day.lateValue / getWalkedValue(day) : 0;
  const backgroundColor = levelColors[level === 'late' ? 'partial' : level];
  const fraction = day ? getWalkedValue(day) / day.target : 0;
  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    height.set(withTiming(Math.max(MIN_BAR_HEIGHT, fraction * targetHeight), { duration: 600 }));
  }, [height, fraction, targetHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]}>
      {level === 'completed' && <GradientFill style={StyleSheet.absoluteFill} />}
      {lateFraction > 0 && (
        <View style={{ height: `${lateFraction * 100}%`, backgroundColor: levelColors.late }} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: space.x2, overflow: 'hidden' },
});
