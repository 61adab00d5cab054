import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, getGlow, space, usePalette } from '@/theme';
import { GradientFill } from './GradientFill';

interface HeroCardProps {
  tone?: 'accent' | 'private' | 'done';
  /** Text and icons inside take the `onAccent` tone. */
  children: ReactNode;
}

const CONTOUR_LINES =
  'M10 0c0 44 46 44 66 76s44 70 124 64M56 0c2 28 34 30 50 54s36 46 94 44M104 0c2 14 20 16 32 32s24 26 64 24';

/** A screen's one glowing gradient card, with map contours in its corner. */
export function HeroCard({ tone = 'accent', children }: HeroCardProps): ReactElement {
  const palette = usePalette();
  const colors = palette[`${tone}Gradient`];
  return (
    <View style={{ borderRadius: radii.hero, boxShadow: getGlow(colors[0]) }}>
      <GradientFill colors={colors} style={styles.card}>
        <View style={styles.contours} aria-hidden>
          <Svg width={200} height={150}>
            <Path
              d={CONTOUR_LINES}
              fill="none"
              stroke={palette.onAccent}
              strokeOpacity={0.13}
              strokeWidth={1.5}
            />
          </Svg>
        </View>
        {children}
      </GradientFill>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, padding: space.x5, gap: space.x4, overflow: 'hidden' },
  contours: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
