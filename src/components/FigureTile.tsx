import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { IconTile, type IconName } from './Icon';
import { Panel } from './Panel';

interface FigureTileProps {
  icon: IconName;
  tone?: Tone;
  figure: string;
  label: string;
  detail?: string;
}

/** One figure with its label. Two sit side by side in a stretched Row. */
export function FigureTile({ icon, tone, figure, label, detail }: FigureTileProps): ReactElement {
  return (
    <Panel accessible style={{ flex: 1 }}>
      <IconTile name={icon} tone={tone} size={36} />
      <Column>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {figure}
        </AppText>
        <AppText variant="note" tone="textMuted">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="tiny" tone="textFaint">
            {detail}
          </AppText>
        )}
      </Column>
    </Panel>
  );
}
