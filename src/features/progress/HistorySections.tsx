import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { DayBars } from './DayBars';
import type { DayHistory } from './history';
import { HistoryCalendar } from './HistoryCalendar';
import { LateDayLinks } from './LateDayLinks';

interface HistorySectionsProps {
  history: DayHistory;
  onOpenReceipt?(date: IsoDate): void;
}

export function HistorySections({ history, onOpenReceipt }: HistorySectionsProps): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <>
      <Section index={1} title={t('bars.title')}>
        <DayBars history={history} />
        {onOpenReceipt && <LateDayLinks history={history} onOpenReceipt={onOpenReceipt} />}
      </Section>
      <Section index={2} title={t('calendar.title')}>
        <HistoryCalendar history={history} />
      </Section>
    </>
  );
}
