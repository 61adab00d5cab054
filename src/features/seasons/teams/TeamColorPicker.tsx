import { TEAM_COLORS, type TeamColor } from '@wayfellow/core/teams/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { TEAM_SYMBOLS } from '@/components/teams/teamSymbols';
import { getTint, radii, space, usePalette } from '@/theme';

interface TeamColorPickerProps {
  label: string;
  value: TeamColor;
  onChange(color: TeamColor): void;
}

export function TeamColorPicker({ label, value, onChange }: TeamColorPickerProps): ReactElement {
  const { t } = useTranslation('teams');
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label={label} wraps gap={space.x2}>
      {TEAM_COLORS.map((color) => {
        const { icon, tone } = TEAM_SYMBOLS[color];
        const isSelected = color === value;
        const backgroundColor = isSelected ? palette[tone] : getTint(palette[tone]);
        return (
          <Tappable
            key={color}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colors.${color}`)}
            onPress={() => onChange(color)}
            style={[styles.option, { backgroundColor }]}
          >
            <Icon name={icon} tone={isSelected ? 'onAccent' : tone} />
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', borderRadius: radii.small },
});
