import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { space } from '@/theme';

interface CountPickerProps {
  count: number;
  min: number;
  max: number;
  labels: Record<'title' | 'count' | 'decrease' | 'increase', string>;
  onChange(count: number): void;
}

export function CountPicker({ count, min, max, labels, onChange }: CountPickerProps): ReactElement {
  return (
    <Row gap={space.x2}>
      <Column fills>
        <AppText variant="noteStrong" tone="textMuted">
          {labels.title}
        </AppText>
        <AppText variant="figureSmall" aria-live="polite">
          {labels.count}
        </AppText>
      </Column>
      <IconButton
        icon="remove"
        label={labels.decrease}
        isDisabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <IconButton
        icon="add"
        label={labels.increase}
        isDisabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
