import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { getTint, usePalette, type Tone } from '@/theme';
import { Column } from './Flex';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'onAccent';
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'textPrimary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}

/** An icon on a tinted square; `size` is the square's. */
export function IconTile({ name, size = 40, tone = 'accent' }: IconProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone === 'onAccent' ? palette.onAccentFill : getTint(palette[tone]);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </Column>
  );
}
