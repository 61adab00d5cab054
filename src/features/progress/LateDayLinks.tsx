import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useUser } from '@/hooks/appContext';
import { formatDate, formatOwnValue } from '@/lib/format';
import type { DayHistory } from './history';

interface LateDayLinksProps {
  history: DayHistory;
  onOpenReceipt(date: IsoDate): void;
}

const LISTED_DAY_COUNT = 28;
const COLLAPSED_ROW_COUNT = 2;

/** A link to the receipt of each recent day with late activity, latest first. */
export function LateDayLinks({ history, onOpenReceipt }: LateDayLinksProps): ReactElement | null {
  const { t } = useTranslation(['progress', 'challenges']);
  const { distanceUnits } = useUser();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const firstDate = addDays(history.today, 1 - LISTED_DAY_COUNT);
  const days = history.days.filter((day) => day.date >= firstDate && day.lateValue > 0).reverse();
  if (days.length === 0) return null;

  return (
    <MenuGroup>
      {days.slice(0, rowCount).map(({ date, lateValue, metric }) => (
        <MenuLink
          key={date}
          label={formatDate(date, 'medium')}
          detail={t('challenges:receipt.leftOut.late', {
            amount: formatOwnValue(lateValue, metric, distanceUnits),
          })}
          onPress={() => onOpenReceipt(date)}
        />
      ))}
      {days.length > rowCount && (
        <Button
          label={t('bars.showLateDays', { total: days.length })}
          variant="plain"
          isCompact
          onPress={() => setRowCount(LISTED_DAY_COUNT)}
        />
      )}
    </MenuGroup>
  );
}
