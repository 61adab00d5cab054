import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { Tappable } from '@/components/Tappable';
import { formatDate } from '@/lib/format';
import { radii, GUTTER, space, usePalette } from '@/theme';

interface StartDatePickerProps {
  dates: readonly IsoDate[];
  today: IsoDate;
  value: IsoDate;
  onChange(date: IsoDate): void;
}

/** A strip of days that scrolls sideways. */
export function StartDatePicker({
  dates,
  today,
  value,
  onChange,
}: StartDatePickerProps): ReactElement {
  const { t } = useTranslation('seasons');
  const palette = usePalette();
  return (
    <Column gap={6}>
      <AppText variant="noteStrong" tone="textMuted">
        {t('create.startDate')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('create.startDate')}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {dates.map((date) => {
          const isSelected = date === value;
          return (
            <Tappable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'long')}
              onPress={() => onChange(date)}
              style={[styles.day, { backgroundColor: isSelected ? palette.accent : palette.fill }]}
            >
              <AppText variant="note" tone={isSelected ? 'onAccent' : 'textMuted'}>
                {date === today ? t('create.today') : formatDate(date, 'weekday')}
              </AppText>
              <AppText variant="smallStrong" tone={isSelected ? 'onAccent' : 'textPrimary'}>
                {formatDate(date, 'short')}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  stripContent: { paddingHorizontal: GUTTER, gap: space.x2 },
  day: { minWidth: 72, alignItems: 'center', borderRadius: radii.field, padding: 10 },
});
