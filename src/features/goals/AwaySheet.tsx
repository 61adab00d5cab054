import { useMutation } from '@tanstack/react-query';
import { MAX_AWAY_DAYS, type Absence, type GoalStatus } from '@wayfellow/core/contracts/goals';
import { addDays, countDaysBetween, listDates, type IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { DayPicker } from '@/components/DayPicker';
import { Column } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { updateAbsence } from '@/queries/goals';

/** How far ahead the first day can be picked. */
const PLANNING_DAY_COUNT = 60;

export function AwaySheet({
  status: { today, away },
  onClose,
}: {
  status: GoalStatus;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('goals');
  const account = useAccount();
  const [draft, setDraft] = useState<Absence>();
  const { firstDate, lastDate } = draft ?? away ?? { firstDate: today.date, lastDate: today.date };
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const update = useMutation({
    mutationFn: (absence: Absence | null) => updateAbsence(account, absence),
    onSuccess: () => onClose(),
  });

  function moveAbsence(date: IsoDate): void {
    setDraft({ firstDate: date, lastDate: addDays(date, dayCount - 1) });
  }

  return (
    <Sheet title={t('away.title')} onClose={onClose} hasChanges={draft !== undefined}>
      <DayPicker
        label={t('away.firstDay')}
        dates={listDates(today.date, addDays(today.date, PLANNING_DAY_COUNT))}
        today={today.date}
        value={firstDate}
        onChange={moveAbsence}
      />
      <DayPicker
        key={firstDate}
        label={t('away.lastDay')}
        dates={listDates(firstDate, addDays(firstDate, MAX_AWAY_DAYS - 1))}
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
        {away && (
          <Button
            label={t(today.isAway ? 'away.end' : 'away.cancel')}
            variant="plain"
            isDisabled={update.isPending}
            onPress={() => update.mutate(null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
