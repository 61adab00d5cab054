import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Flex';

/** Hidden from screen readers, which read the chart's own summary. */
export function ChartLegend({
  entries,
}: {
  entries: { label: string; style: ViewStyle }[];
}): ReactElement {
  return (
    <Row aria-hidden wraps style={styles.legend}>
      {entries.map(({ label, style }) => (
        <Row key={label} gap={space.x1}>
          <View style={[styles.swatch, style]} />
          <AppText variant="note" tone="textMuted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.x3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
