import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

const { regular, strong, heavy } = fontFamilies;
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeStyles = {
  display: { fontFamily: heavy, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: strong, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  small: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  smallStrong: { fontFamily: strong, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  note: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  noteStrong: { fontFamily: strong, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: strong, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  figureLarge: { ...tabular, fontFamily: heavy, fontSize: 48, lineHeight: 54, letterSpacing: -1.6 },
  figure: { ...tabular, fontFamily: heavy, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  figureSmall: { ...tabular, fontFamily: heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
} satisfies Record<string, TextStyle>;

/** The limit on system text scaling for large styles and for text in a fixed width. */
export const COMPACT_MAX_FONT_SCALE = 1.25;

export type TypeStyleName = keyof typeof typeStyles;
