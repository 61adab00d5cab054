import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, radii, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';

interface CountBadgeProps extends ViewProps {
  text: string;
  tone: Tone;
}

export function CountBadge({ text, tone, style, ...viewProps }: CountBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[tone] }, style]} {...viewProps}>
      <AppText
        variant="tiny"
        tone="onAccent"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isCentered
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 3, borderRadius: radii.capsule },
});
