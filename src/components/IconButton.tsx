import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  tone?: Tone | 'onAccent';
  /** Drops the round panel, for use inside a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const panelStyle = {
    // Opaque in every palette, because the button also sits on gradients and photos.
    backgroundColor: palette.raisedPanel,
    borderColor: palette.border,
    borderWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[{ alignItems: 'center', borderRadius: radii.capsule }, !isPlain && panelStyle]}
    >
      <Icon name={icon} tone={tone} size={21} />
    </Tappable>
  );
}
