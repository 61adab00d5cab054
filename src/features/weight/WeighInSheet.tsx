import { useMutation } from '@tanstack/react-query';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { isJourneyDate, type JourneyDates } from '@wayfellow/core/weight/goal';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { findConflictingEntry } from '@wayfellow/core/weight/plausibility';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Column, Row } from '@/components/Flex';
import { Pager } from '@/components/Pager';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useAccount, useUser } from '@/hooks/appContext';
import { formatDate } from '@/lib/format';
import { createFormResolver } from '@/lib/formResolver';
import { enqueueWeighInChange } from './queuedWeighIns';
import { ReadingOffer } from './ReadingOffer';
import { useAppSwitcherCover } from './useAppSwitcherCover';
import { useScoringStatus } from './useScoringStatus';
import { useHistoryEntries, useStartWeight } from './weighInHooks';
import { WeightField } from './WeightField';
import { describeConflict, formatEntryDate, formatGrams, toInputText } from './weightLabels';
import { createWeightSchema } from './weightSchemas';

interface WeighInSheetProps {
  initialDate: IsoDate;
  today: IsoDate;
  /** Oldest first. */
  entries: readonly DatedWeight[];
  /** Limits the dates to those of one journey. */
  journey?: JourneyDates;
  onDeleted?(entry: DatedWeight): void;
  onClose(): void;
}

/** Adds, corrects or deletes one day's entry through the write queue. Deleting needs `onDeleted`. */
export function WeighInSheet({
  initialDate,
  today,
  entries,
  journey,
  onDeleted,
  onClose,
}: WeighInSheetProps): ReactElement {
  const { t } = useTranslation(['weight', 'common']);
  const { queue } = useAccount();
  const { units } = useUser();
  const [date, setDate] = useState(initialDate);
  const [isDeleting, setIsDeleting] = useState(false);
  const [conflict, setConflict] = useState<{ weight: DatedWeight; entry: DatedWeight } | null>(
    null,
  );
  const scoringStatus = useScoringStatus(date, journey);
  const isReadOnly = journey !== undefined && scoringStatus === 'final';
  const entry = entries.find((candidate) => candidate.date === date);
  const startWeight = useStartWeight();
  const otherGrams = useHistoryEntries().find((candidate) => candidate.date === date)?.otherGrams;
  useAppSwitcherCover();

  function getFormValues(day: IsoDate): { weight: string } {
    const dayEntry = entries.find((candidate) => candidate.date === day);
    return { weight: dayEntry ? toInputText(dayEntry.grams, units) : '' };
  }

  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: createFormResolver(z.object({ weight: createWeightSchema(units) })),
    defaultValues: getFormValues(initialDate),
  });

  function saveWeight(grams: number): Promise<void> {
    return enqueueWeighInChange(queue, { date, kg: fromGrams(grams, 'kg') });
  }

  async function deleteEntry(): Promise<void> {
    await enqueueWeighInChange(queue, { date, kg: null });
    if (entry) onDeleted?.(entry);
  }

  const saveMutation = useMutation({ mutationFn: saveWeight, onSuccess: () => onClose() });
  const submitForm = handleSubmit(({ weight: grams }) => {
    // Untouched text is rounded, so it is never sent. Today's entry is, for a journey that lacks it.
    if (entry && !isDirty) return date === today ? saveMutation.mutate(entry.grams) : onClose();
    const conflictingEntry = findConflictingEntry(entries, { date, grams }, startWeight);
    if (conflictingEntry) return setConflict({ weight: { date, grams }, entry: conflictingEntry });
    return saveMutation.mutate(grams);
  });

  function buildPagerAction(dayCount: number): { isDisabled: boolean; onPress(): void } {
    const day = addDays(date, dayCount);
    return {
      isDisabled: day > today || (journey !== undefined && !isJourneyDate(journey, day)),
      onPress() {
        setDate(day);
        if (!isDirty) reset(getFormValues(day));
      },
    };
  }

  if (conflict) {
    return (
      <ConfirmSheet
        title={t('conflict.title', { weight: formatGrams(conflict.weight.grams, units) })}
        message={describeConflict(conflict.weight, conflict.entry, units)}
        confirmLabel={t('conflict.confirm')}
        onConfirm={() => saveWeight(conflict.weight.grams).then(onClose)}
        onClose={() => setConflict(null)}
      />
    );
  }

  if (isDeleting && entry) {
    const message = t(`weighIns.deleteMessage.${scoringStatus}`, {
      date: formatDate(date, 'long'),
    });
    return (
      <ConfirmSheet
        title={t('weighIns.deleteTitle')}
        message={
          otherGrams?.length
            ? t('weighIns.deleteSeveralMessage', {
                message,
                weight: formatGrams(entry.grams, units),
              })
            : message
        }
        confirmLabel={t('weighIns.deleteConfirm')}
        isDestructive
        onConfirm={deleteEntry}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={t(entry ? 'weighIns.edit' : 'weighIns.add')}
      onClose={onClose}
      hasChanges={isDirty}
    >
      <Row>
        <Tag label={t('onlyYou')} icon="lock-closed" tone="private" />
      </Row>
      <Pager
        title={formatEntryDate(date, today)}
        previous={{ label: t('weighIns.previousDay'), ...buildPagerAction(-1) }}
        next={{ label: t('weighIns.nextDay'), ...buildPagerAction(1) }}
      />
      {date === today && <ReadingOffer entries={entries} onSaved={onClose} />}
      {scoringStatus !== 'open' && (
        <Callout
          icon="time"
          tone="private"
          message={t(`weighIns.scoring.${isReadOnly ? 'readOnly' : scoringStatus}`)}
        />
      )}
      <WeightField
        control={control}
        name="weight"
        label={t('weighIns.field')}
        autoFocus={!entry}
        readOnly={isReadOnly}
        onSubmitEditing={isReadOnly ? undefined : () => submitForm()}
      />
      <ErrorCallout error={saveMutation.error} />
      <Column>
        {!isReadOnly && (
          <Button
            label={t('common:actions.save')}
            tone="private"
            isBusy={saveMutation.isPending}
            onPress={submitForm}
          />
        )}
        {entry && onDeleted && (
          <Button
            label={t('weighIns.delete')}
            variant="plain"
            tone="danger"
            onPress={() => setIsDeleting(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
