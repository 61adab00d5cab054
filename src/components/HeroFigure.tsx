import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Flex';

interface HeroFigureProps {
  label: string;
  figure: string;
  isCentered?: boolean;
}

/** A small labelled figure on a hero card. */
export function HeroFigure({ label, figure, isCentered }: HeroFigureProps): ReactElement {
  return (
    <Column
      accessible
      role="group"
      align={isCentered ? 'center' : undefined}
      aria-label={`${label}: ${figure}`}
    >
      <AppText variant="figureSmall" tone="onAccent">
        {figure}
      </AppText>
      <AppText variant="note" tone="onAccent">
        {label}
      </AppText>
    </Column>
  );
}
