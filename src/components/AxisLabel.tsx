import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { AppText } from './AppText';

interface AxisLabelProps {
  tone?: Tone;
  children: string;
}

/** Chart text. It has a fixed cell to fit, so it scales little with the system's text size. */
export function AxisLabel({ tone = 'textFaint', children }: AxisLabelProps): ReactElement {
  return (
    <AppText variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {children}
    </AppText>
  );
}
