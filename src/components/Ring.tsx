import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme';
import { Column } from './Flex';

interface RingProps {
  /** 0 to 1; more shows as full. */
  fraction: number;
  size: number;
  /** The spoken summary, which replaces the children for screen readers. */
  label: string;
  tone?: Tone | 'onAccent';
  children?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that draws to its value, around a figure or an icon. */
export function Ring({
  fraction,
  size,
  label,
  tone = 'accent',
  children,
}: RingProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const strokeWidth = Math.min(16, Math.max(5, size * 0.1));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const [startColor, endColor] =
    tone === 'accent' ? palette.accentGradient : [palette[tone], palette[tone]];

  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(Math.min(1, Math.max(0, fraction)), { duration: 700 }));
  }, [drawnFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Circle
            {...circle}
            stroke={tone === 'onAccent' ? palette.onAccentFill : palette.border}
          />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={`url(#${gradientId})`}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}
