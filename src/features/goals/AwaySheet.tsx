import { useMutation } from '@tanstack/react-query';
import { MAX_AWAY_DAYS, type Absence, type GoalStatus } from '@wayfellow/core/contracts/goals';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  listDates,
  type IsoDate,
} from '@wayfellow/core/dates';
import { findAbsence } from '@wayfellow/core/goals/absence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { DayPicker } from '@/components/DayPicker';
import { Column } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { replaceAbsence } from '@/queries/goals';

/** How far ahead the first day can be picked. */
const PLANNING_DAY_COUNT = 60;

interface AwaySheetProps {
  status: GoalStatus;
  /** The absence to change. Without one, the sheet adds one. */
  absence?: Absence;
  onClose(): void;
}

/** One day: the first that is not marked yet. */
function getDefaultAbsence({ today, absences }: GoalStatus): Absence {
  const currentAbsence = findAbsence(absences, today.date);
  const date = currentAbsence ? addDays(currentAbsence.lastDate, 1) : today.date;
  return { firstDate: date, lastDate: date };
}

export function AwaySheet({ status, absence, onClose }: AwaySheetProps): ReactElement {
  const { t } = useTranslation('goals');
  const account = useAccount();
  const [draft, setDraft] = useState<Absence>();
  const { today } = status;
  const selection = draft ?? absence ?? getDefaultAbsence(status);
  // Midnight can pass while the sheet is open.
  const firstDate = getLaterDate(selection.firstDate, today.date);
  const lastDate = getLaterDate(selection.lastDate, today.date);
  // Above `MAX_AWAY_DAYS` where adjacent absences have merged.
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const update = useMutation({
    mutationFn: (newAbsence: Absence | undefined) => replaceAbsence(account, absence, newAbsence),
    onSuccess: () => onClose(),
  });

  function moveAbsence(date: IsoDate): void {
    setDraft({ firstDate: date, lastDate: addDays(date, Math.min(dayCount, MAX_AWAY_DAYS) - 1) });
  }

  return (
    <Sheet title={t('away.title')} onClose={onClose} hasChanges={draft !== undefined}>
      <DayPicker
        label={t('away.firstDay')}
        dates={listDates(
          today.date,
          getLaterDate(firstDate, addDays(today.date, PLANNING_DAY_COUNT)),
        )}
        today={today.date}
        value={firstDate}
        onChange={moveAbsence}
      />
      <DayPicker
        key={firstDate}
        label={t('away.lastDay')}
        dates={listDates(firstDate, addDays(firstDate, Math.max(dayCount, MAX_AWAY_DAYS) - 1))}
        today={today.date}
        value={lastDate}
        onChange={(date) => setDraft({ firstDate, lastDate: date })}
      />
      <AppText variant="small" tone="textMuted">
        {t('away.effects')}
      </AppText>
      <Callout icon="flame" message={t('away.groupStreak')} />
      <ErrorCallout error={update.error} />
      <Column>
        <Button
          label={t('away.save', { count: dayCount })}
          isBusy={update.isPending}
          onPress={() => update.mutate({ firstDate, lastDate })}
        />
        {absence && (
          <Button
            label={t(absence.firstDate <= today.date ? 'away.end' : 'away.cancel')}
            variant="plain"
            isDisabled={update.isPending}
            onPress={() => update.mutate(undefined)}
          />
        )}
      </Column>
    </Sheet>
  );
}
