import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, space, usePalette } from '@/theme';

/** The standard card: a hairline edge, with its children 12 apart. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.panel,
    borderColor: palette.border,
    boxShadow: palette.panelShadow,
  };
  return <View style={[styles.panel, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.panel,
    borderWidth: StyleSheet.hairlineWidth,
    padding: space.x4,
    gap: space.x3,
  },
});
