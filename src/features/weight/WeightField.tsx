import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';
import { useUser } from '@/hooks/appContext';

/** A field in the member's units. Stones need a space, which the decimal keypad lacks. */
export function WeightField<Values extends FieldValues, Output>(
  props: Parameters<typeof FormField<Values, Output>>[0],
): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  return (
    <FormField
      suffix={t(`input.suffix.${units}`)}
      keyboardType={units === 'st' ? 'numbers-and-punctuation' : 'decimal-pad'}
      placeholder={units === 'st' ? t('input.stonesExample') : undefined}
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
