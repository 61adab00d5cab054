import { addDays, type IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { useLocalDate } from '@/lib/datedQuery';
import { formatDate } from '@/lib/format';
import { corner, usePalette } from '@/theme';

interface DayPagerProps {
  date: IsoDate;
  firstDate: IsoDate;
  onChange(date: IsoDate): void;
}

/** Steps through the days from `firstDate` to today. */
export function DayPager({ date, firstDate, onChange }: DayPagerProps): ReactElement {
  const { t } = useTranslation('challenges');
  const palette = usePalette();
  const today = useLocalDate();
  return (
    <Row style={{ backgroundColor: palette.well, borderRadius: corner.capsule }}>
      <IconButton
        icon="arrow-back"
        label={t('receipt.previousDay')}
        isPlain
        isDisabled={date <= firstDate}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Column fills aria-live="polite">
        <AppText variant="smallStrong" isCentered>
          {date === today ? t('receipt.today') : formatDate(date, 'long')}
        </AppText>
      </Column>
      <IconButton
        icon="arrow-forward"
        label={t('receipt.nextDay')}
        isPlain
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}
