import { reportReasonSchema, type ReportDetails } from '@wayfellow/core/contracts/safety';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { corner, getTint, space, usePalette } from '@/theme';

export function ReasonPicker({ control }: { control: Control<ReportDetails> }): ReactElement {
  const { t } = useTranslation('safety');
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const selectedStyle = { backgroundColor: getTint(palette.accent), borderColor: palette.accent };

  return (
    <Column gap={space.x2}>
      <Column role="radiogroup" aria-label={t('report.reasonLabel')} gap={space.x2}>
        {reportReasonSchema.options.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <Tappable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(reason)}
              style={[styles.option, isSelected ? selectedStyle : { borderColor: palette.edge }]}
            >
              <Row gap={space.x3}>
                <Column fills>
                  <AppText variant="smallStrong">{t(`reasons.${reason}.label`)}</AppText>
                  <AppText variant="note" tone="inkSoft">
                    {t(`reasons.${reason}.detail`)}
                  </AppText>
                </Column>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={isSelected ? 'accent' : 'inkFaint'}
                  size={24}
                />
              </Row>
            </Tappable>
          );
        })}
      </Column>
      {fieldState.error && (
        <AppText variant="note" tone="danger" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: corner.field,
    borderWidth: 1.5,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
  },
});
