import type { ReactElement } from 'react';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Meter } from './Meter';

interface ComparisonBarsProps {
  /** A bar's `text` replaces its formatted value. */
  bars: readonly { label: string; value: number; text?: string }[];
  formatValue(value: number): string;
}

/** Labelled bars on one scale, for a hero card. */
export function ComparisonBars({ bars, formatValue }: ComparisonBarsProps): ReactElement {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Column gap={space.x3}>
      {bars.map(({ label, value, text }) => (
        <Column key={label} accessible gap={space.x1}>
          <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
            <AppText variant="note" tone="onAccent">
              {label}
            </AppText>
            <AppText variant="noteStrong" tone="onAccent">
              {text ?? formatValue(value)}
            </AppText>
          </Row>
          <Meter fraction={value / maxValue} tone="onAccent" />
        </Column>
      ))}
    </Column>
  );
}
