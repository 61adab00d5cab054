import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Flex';

/** A small labelled figure on a hero card. */
export function HeroFigure({ label, figure }: { label: string; figure: string }): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${figure}`}>
      <AppText variant="figureSmall" tone="onAccent">
        {figure}
      </AppText>
      <AppText variant="note" tone="onAccent">
        {label}
      </AppText>
    </Column>
  );
}
