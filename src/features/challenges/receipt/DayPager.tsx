import { addDays, type IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pager } from '@/components/Pager';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';

interface DayPagerProps {
  date: IsoDate;
  firstDate: IsoDate;
  onChange(date: IsoDate): void;
}

/** Steps through the days from `firstDate` to today. */
export function DayPager({ date, firstDate, onChange }: DayPagerProps): ReactElement {
  const { t } = useTranslation('challenges');
  const today = useLocalDate();
  return (
    <Pager
      title={date === today ? t('receipt.today') : formatDate(date, 'long')}
      previous={{
        label: t('receipt.previousDay'),
        isDisabled: date <= firstDate,
        onPress: () => onChange(addDays(date, -1)),
      }}
      next={{
        label: t('receipt.nextDay'),
        isDisabled: date >= today,
        onPress: () => onChange(addDays(date, 1)),
      }}
    />
  );
}
