import { reportReasonSchema, type ReportDetails } from '@wayfellow/core/contracts/safety';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/FieldError';
import { Column } from '@/components/Flex';
import { RadioRow } from '@/components/RadioRow';
import { space } from '@/theme';

export function ReasonPicker({ control }: { control: Control<ReportDetails> }): ReactElement {
  const { t } = useTranslation('safety');
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Column gap={space.x2}>
      <Column role="radiogroup" aria-label={t('report.reasonLabel')} gap={space.x2}>
        {reportReasonSchema.options.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`reasons.${reason}.label`)}
            detail={t(`reasons.${reason}.detail`)}
            isSelected={reason === field.value}
            onSelect={() => field.onChange(reason)}
          />
        ))}
      </Column>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
