import { useMutation } from '@tanstack/react-query';
import type { Journey } from '@wayfellow/core/contracts/weight';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { getScoringDeadline } from '@wayfellow/core/weight/journeyScore';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Column, Row } from '@/components/Flex';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useAccount, useUser } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { formatDate, getLocalInstant } from '@/lib/format';
import { createFormResolver } from '@/lib/formResolver';
import { space } from '@/theme';
import { enqueueWeighInChange, type WeighInEntry } from './queuedWeighIns';
import { toInputText } from './weightLabels';
import { createWeightSchema } from './weightSchemas';

interface WeighInSheetProps {
  journey: Journey;
  date: IsoDate;
  /** Undefined when the day has no entry yet. */
  entry: WeighInEntry | undefined;
  isFinal: boolean;
  onClose(): void;
}

function getLocalDayEnd(date: IsoDate): number {
  return getLocalInstant(addDays(date, 1), 0);
}

/** Adds, corrects or deletes one day's entry through the write queue. */
export function WeighInSheet({
  journey,
  date,
  entry,
  isFinal,
  onClose,
}: WeighInSheetProps): ReactElement {
  const { t } = useTranslation(['weight', 'common']);
  const { queue } = useAccount();
  const { units } = useUser();
  const isWeekClosed = useNow() > getScoringDeadline(journey.startDate, date, getLocalDayEnd);
  const [isDeleting, setIsDeleting] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: createFormResolver(z.object({ weight: createWeightSchema(units) })),
    defaultValues: { weight: entry ? toInputText(entry.grams, units) : '' },
  });

  const enqueueChange = (kg: number | null): Promise<void> =>
    enqueueWeighInChange(queue, { seasonId: journey.seasonId, date, kg });
  const saveMutation = useMutation({ mutationFn: enqueueChange, onSuccess: () => onClose() });
  // Untouched text is not sent: after a change of units it would round to other grams.
  const submitForm = handleSubmit(({ weight }) =>
    isDirty ? saveMutation.mutate(fromGrams(weight, 'kg')) : onClose(),
  );

  if (isDeleting) {
    return (
      <ConfirmSheet
        title={t('weighIns.deleteTitle')}
        message={t('weighIns.deleteMessage', { date: formatDate(date, 'long') })}
        confirmLabel={t('weighIns.deleteConfirm')}
        isDestructive
        onConfirm={() => enqueueChange(null)}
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
      <Row justify="space-between" gap={space.x2} wraps>
        <AppText variant="smallStrong">{formatDate(date, 'long')}</AppText>
        <Tag label={t('onlyYou')} icon="lock-closed" tone="private" />
      </Row>
      {isWeekClosed && (
        <Callout
          icon="time"
          tone="private"
          message={t(isFinal ? 'weighIns.final' : 'weighIns.closedWeek')}
        />
      )}
      <FormField
        control={control}
        name="weight"
        label={t('weighIns.field')}
        suffix={units}
        inputMode="decimal"
        autoComplete="off"
        autoFocus={!entry}
        readOnly={isFinal}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorCallout error={saveMutation.error} />
      <Column>
        {!isFinal && (
          <Button
            label={t('common:actions.save')}
            tone="private"
            isBusy={saveMutation.isPending}
            onPress={submitForm}
          />
        )}
        {entry && (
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
