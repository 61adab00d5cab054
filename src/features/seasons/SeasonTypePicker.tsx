import type { SeasonType } from '@wayfellow/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/Menu';
import { Tappable } from '@/components/Tappable';
import { corner, space, usePalette } from '@/theme';
import { SEASON_SYMBOLS } from './seasonLabels';

interface SeasonTypePickerProps {
  value: SeasonType;
  onChange(type: SeasonType): void;
}

const SEASON_TYPES: readonly SeasonType[] = ['championship', 'weight_journey'];

export function SeasonTypePicker({ value, onChange }: SeasonTypePickerProps): ReactElement {
  const { t } = useTranslation('seasons');
  const palette = usePalette();
  return (
    <Column role="radiogroup" aria-label={t('create.type')} gap={space.x2}>
      {SEASON_TYPES.map((type) => {
        const { icon, tone } = SEASON_SYMBOLS[type];
        const isSelected = type === value;
        return (
          <Tappable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, { borderColor: isSelected ? palette[tone] : palette.edge }]}
          >
            <MenuRow
              icon={icon}
              tone={tone}
              label={t(`types.${type}`)}
              detail={t(`typeDetails.${type}`)}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? tone : 'inkFaint'}
                size={22}
              />
            </MenuRow>
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1.5, borderRadius: corner.bubble, paddingHorizontal: space.x3 },
});
