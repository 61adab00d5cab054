import type { ReactElement } from 'react';
import { radii, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

interface PagerAction {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

interface PagerProps {
  title: string;
  previous: PagerAction;
  next: PagerAction;
}

/** The current day or week between a previous and a next button. */
export function Pager({ title, previous, next }: PagerProps): ReactElement {
  const palette = usePalette();
  return (
    <Row style={{ backgroundColor: palette.fill, borderRadius: radii.capsule }}>
      <IconButton icon="arrow-back" isPlain {...previous} />
      <Column fills aria-live="polite">
        <AppText variant="smallStrong" isCentered>
          {title}
        </AppText>
      </Column>
      <IconButton icon="arrow-forward" isPlain {...next} />
    </Row>
  );
}
