import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { radii, usePalette, type Tone } from '@/theme';

interface MeterProps {
  /** 0 to 1; more shows as full. */
  fraction: number;
  tone?: Tone | 'onAccent';
}

/** A horizontal bar that grows to its value. Decorative: put the figure in text beside it. */
export function Meter({ fraction, tone = 'accent' }: MeterProps): ReactElement {
  const palette = usePalette();
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(Math.min(1, Math.max(0, fraction)) * 100, { duration: 600 }));
  }, [percent, fraction]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        { backgroundColor: tone === 'onAccent' ? palette.onAccentFill : palette.border },
      ]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: palette[tone] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.capsule, overflow: 'hidden' },
});
