import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import { useHealthState } from '@/hooks/useHealthSync';
import { formatOwnSteps, formatOwnValue } from '@/lib/format';
import { listExclusions, type Exclusion } from './exclusions';
import { getSourceName } from './sourceName';

const EXCLUSION_ICONS: Record<Exclusion['kind'], IconName> = {
  duplicate: 'copy',
  manual: 'create',
  distance: 'bus',
  late: 'time',
};

export function ExclusionsSection({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation(['challenges', 'common']);
  const { distanceUnits } = useUser();
  const phoneExclusions = useHealthState((state) => state.exclusionsByDate[receipt.date]);
  // LateCallout shows the late exclusion, next to the daily challenge.
  const exclusions = listExclusions(receipt, phoneExclusions).filter(({ kind }) => kind !== 'late');
  if (exclusions.length === 0 && receipt.rejected.length === 0) return null;

  return (
    <Section index={2} title={t('receipt.leftOutTitle')}>
      <MenuGroup>
        {receipt.rejected.map((record) => (
          <MenuRow
            key={record.id}
            icon={record.rejectReason === 'late' ? 'time' : 'close-circle'}
            label={t(
              record.rejectReason === 'late' ? 'receipt.leftOut.late' : 'receipt.leftOut.rejected',
              { amount: formatOwnSteps(record.steps) },
            )}
            detail={t('receipt.leftOut.rejectedDetail', {
              source: getSourceName(record),
              reason: t(`common:rejectReasons.${record.rejectReason}`),
            })}
          />
        ))}
        {exclusions.map(({ kind, metric, amount }) => (
          <MenuRow
            key={kind}
            icon={EXCLUSION_ICONS[kind]}
            tone="textMuted"
            label={t(`receipt.leftOut.${kind}`, {
              amount: formatOwnValue(amount, metric, distanceUnits),
            })}
            detail={t(`receipt.leftOut.${kind}Detail`)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
