import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette, type Gradient } from '@/theme';

interface GradientFillProps {
  /** Defaults to the accent gradient. */
  colors?: Gradient;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A view with a diagonal gradient. */
export function GradientFill({ colors, style, children }: GradientFillProps): ReactElement {
  const palette = usePalette();
  const gradient = colors ?? palette.accentGradient;
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: gradient[0] }, style]}
    >
      {children}
    </LinearGradient>
  );
}
