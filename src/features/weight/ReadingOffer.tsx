import { useMutation } from '@tanstack/react-query';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { findConflictingEntry } from '@wayfellow/core/weight/plausibility';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { useAccount, useUser } from '@/hooks/appContext';
import { useHealthStoreName, useTodayReading } from './bodyMassHooks';
import { enqueueWeighInChange } from './queuedWeighIns';
import { useStartWeight } from './weighInHooks';
import { describeConflict, formatGrams } from './weightLabels';

interface ReadingOfferProps {
  /** Oldest first. */
  entries: readonly DatedWeight[];
  onSaved?(): void;
}

/** Offers today's reading from the health store, unless today has an entry. */
export function ReadingOffer({ entries, onSaved }: ReadingOfferProps): ReactElement | null {
  const { t } = useTranslation('weight');
  const { queue } = useAccount();
  const { units } = useUser();
  const store = useHealthStoreName();
  const reading = useTodayReading();
  const startWeight = useStartWeight();
  const saveMutation = useMutation({
    mutationFn: ({ date, grams }: DatedWeight) =>
      enqueueWeighInChange(queue, { date, kg: fromGrams(grams, 'kg') }),
    onSuccess: () => onSaved?.(),
  });
  if (!reading || entries.some(({ date }) => date === reading.date)) return null;

  const conflictingEntry = findConflictingEntry(entries, reading, startWeight);
  return (
    <>
      <Callout
        icon="scale"
        tone="private"
        title={t('scale.offerTitle', { store })}
        message={
          conflictingEntry
            ? describeConflict(reading, conflictingEntry, units)
            : t('scale.offerMessage')
        }
      >
        <Button
          label={t('scale.offerAction', { weight: formatGrams(reading.grams, units) })}
          tone="private"
          isCompact
          isBusy={saveMutation.isPending}
          onPress={() => saveMutation.mutate(reading)}
        />
      </Callout>
      <ErrorCallout error={saveMutation.error} />
    </>
  );
}
