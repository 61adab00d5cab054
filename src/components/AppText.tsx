import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  typeStyles,
  usePalette,
  type Tone,
  type TypeStyleName,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TypeStyleName;
  tone?: Tone | 'onAccent';
  isCentered?: boolean;
}

/** All text in the app. Large styles scale less with the system's text size than small ones. */
export function AppText({
  variant = 'body',
  tone = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const typeStyle = typeStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={typeStyle.fontSize >= 28 ? COMPACT_MAX_FONT_SCALE : 2}
      style={[typeStyle, { color: palette[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
