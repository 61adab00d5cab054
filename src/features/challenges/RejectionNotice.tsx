import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useReceipt } from '@/hooks/queries';
import { useHealthState } from '@/hooks/useHealthSync';
import { formatDate, formatOwnSteps } from '@/lib/format';
import { openReceipt } from './navigation';

interface RejectionNoticeProps {
  groupId: string;
  today: IsoDate;
}

/** The last sync's newest rejection, otherwise today's from the receipt, which outlasts a restart. */
export function RejectionNotice({ groupId, today }: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation(['challenges', 'common']);
  const syncRejection = useHealthState((state) => state.rejections.at(-1));
  const receiptRejection = useReceipt(groupId, today).data?.rejected.at(-1);
  const rejection = syncRejection ?? receiptRejection;
  if (!rejection?.rejectReason) return null;

  const date = syncRejection?.date ?? today;
  const title = t(date === today ? 'rejection.title' : 'rejection.titleOnDate', {
    steps: formatOwnSteps(rejection.steps),
    date: formatDate(date, 'medium'),
  });
  const reason = t(`common:rejectReasons.${rejection.rejectReason}`);
  const text =
    rejection.rejectReason === 'late'
      ? { title: t('rejection.lateTitle'), message: t('rejection.lateMessage') }
      : { title, message: t('rejection.message', { reason }) };
  return (
    <Callout icon="information-circle" {...text}>
      <Button
        label={t('rejection.action')}
        variant="tinted"
        isCompact
        onPress={() => openReceipt(groupId, date)}
      />
    </Callout>
  );
}
