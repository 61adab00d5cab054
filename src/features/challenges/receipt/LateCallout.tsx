import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { useUser } from '@/hooks/appContext';
import { formatOwnValue } from '@/lib/format';
import { listExclusions } from './exclusions';

/** Explains a daily challenge that shows less than the day's counted total. */
export function LateCallout({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();
  const lateExclusion = listExclusions(receipt).find(({ kind }) => kind === 'late');
  if (!lateExclusion) return null;

  const amount = formatOwnValue(lateExclusion.amount, lateExclusion.metric, distanceUnits);
  return (
    <Callout
      icon="time"
      title={t('receipt.leftOut.late', { amount })}
      message={t('receipt.leftOut.lateDetail')}
    />
  );
}
