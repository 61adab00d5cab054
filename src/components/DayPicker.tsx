import type { IsoDate } from '@wayfellow/core/dates';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { formatDate } from '@/lib/format';
import { radii, GUTTER, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Tappable } from './Tappable';

interface DayPickerProps {
  label: string;
  dates: readonly IsoDate[];
  today: IsoDate;
  value: IsoDate;
  onChange(date: IsoDate): void;
}

/** A strip of days that scrolls sideways. */
export function DayPicker({ label, dates, today, value, onChange }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const stripRef = useRef<ScrollView>(null);

  function revealDay({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    stripRef.current?.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });
  }

  return (
    <Column gap={6}>
      <AppText variant="noteStrong" tone="textMuted">
        {label}
      </AppText>
      <ScrollView
        ref={stripRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={label}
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
              onLayout={(event) => isSelected && revealDay(event)}
              style={[styles.day, { backgroundColor: isSelected ? palette.accent : palette.fill }]}
            >
              <AppText variant="note" tone={isSelected ? 'onAccent' : 'textMuted'}>
                {date === today ? t('today') : formatDate(date, 'weekday')}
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
