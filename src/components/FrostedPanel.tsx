import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/theme';

/** A surface that floats over scrolling content. */
export function FrostedPanel({ style, children, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  // Android does not blur without a blur target, and text must not show through unblurred.
  const backgroundColor = Platform.OS === 'android' ? palette.raisedPanel : palette.blurOverlay;
  return (
    <View
      style={[styles.panel, { borderColor: palette.border, boxShadow: palette.panelShadow }, style]}
      {...viewProps}
    >
      <BlurView
        intensity={70}
        tint={palette.isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, { borderRadius: StyleSheet.flatten(style)?.borderRadius }]}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth },
});
