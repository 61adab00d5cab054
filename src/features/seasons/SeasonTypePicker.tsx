import type { SeasonType } from '@wayfellow/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Flex';
import { RadioRow } from '@/components/RadioRow';
import { space } from '@/theme';
import { SEASON_SYMBOLS } from './seasonSymbols';

interface SeasonTypePickerProps {
  value: SeasonType;
  onChange(type: SeasonType): void;
}

const SEASON_TYPES: readonly SeasonType[] = ['championship', 'weight_journey'];

export function SeasonTypePicker({ value, onChange }: SeasonTypePickerProps): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <Column role="radiogroup" aria-label={t('create.type')} gap={space.x2}>
      {SEASON_TYPES.map((type) => (
        <RadioRow
          key={type}
          {...SEASON_SYMBOLS[type]}
          label={t(`types.${type}`)}
          detail={t(`typeDetails.${type}`)}
          isSelected={type === value}
          onSelect={() => onChange(type)}
        />
      ))}
    </Column>
  );
}
