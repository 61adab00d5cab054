import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { DayBars } from './DayBars';
import type { DayHistory } from './history';
import { HistoryCalendar } from './HistoryCalendar';

export function HistorySections({ history }: { history: DayHistory }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <>
      <Section index={1} title={t('bars.title')}>
        <DayBars history={history} />
      </Section>
      <Section index={2} title={t('calendar.title')}>
        <HistoryCalendar history={history} />
      </Section>
    </>
  );
}
