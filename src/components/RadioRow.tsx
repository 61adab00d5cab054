import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, getTint, space, usePalette } from '@/theme';
import { Icon } from './Icon';
import { MenuRow, type MenuLabelProps } from './Menu';
import { Tappable } from './Tappable';

interface RadioRowProps extends MenuLabelProps {
  isSelected: boolean;
  onSelect(): void;
}

/** One outlined option of a `radiogroup`. */
export function RadioRow({
  isSelected,
  onSelect,
  tone = 'accent',
  ...labelProps
}: RadioRowProps): ReactElement {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: getTint(palette[tone]), borderColor: palette[tone] };
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected ? selectedStyle : { borderColor: palette.border }]}
    >
      <MenuRow tone={tone} {...labelProps}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? tone : 'textFaint'}
          size={24}
        />
      </MenuRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1.5, borderRadius: radii.field, paddingHorizontal: space.x3 },
});
