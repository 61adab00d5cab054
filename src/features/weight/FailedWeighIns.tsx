import { toGrams } from '@wayfellow/core/weight/grams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useAccount, useUser } from '@/hooks/appContext';
import { describeError } from '@/lib/describeError';
import { formatDate } from '@/lib/format';
import { showErrorToast } from '@/store/toastStore';
import type { WeighInWrite } from './queuedWeighIns';
import { useWeighInWrites } from './weighInHooks';
import { formatGrams } from './weightLabels';

function FailedWeighIn({ write }: { write: WeighInWrite }): ReactElement | null {
  const { t } = useTranslation(['weight', 'common']);
  const { queue } = useAccount();
  const { units } = useUser();
  if (!write.failure) return null;

  const { kg } = write.payload;
  const date = formatDate(write.payload.date, 'short');
  const title =
    kg === null
      ? t('weighIns.deleteFailed', { date })
      : t('weighIns.saveFailed', { date, weight: formatGrams(toGrams(kg, 'kg'), units) });
  return (
    <Callout icon="alert-circle" tone="danger" title={title} message={describeError(write.failure)}>
      <Button
        label={t('common:actions.retry')}
        tone="danger"
        isCompact
        onPress={() => queue.retry(write.id).catch(showErrorToast)}
      />
      <Button
        label={t('common:actions.discard')}
        variant="plain"
        tone="danger"
        isCompact
        onPress={() => queue.discard(write.id).catch(showErrorToast)}
      />
    </Callout>
  );
}

/** Rejected writes with their reason, Retry and Discard. */
export function FailedWeighIns(): ReactElement[] {
  return useWeighInWrites().map((write) => <FailedWeighIn key={write.id} write={write} />);
}
