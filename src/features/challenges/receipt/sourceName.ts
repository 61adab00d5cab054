import type { EvidenceSource } from '@wayfellow/core/contracts/evidence';
import { parseDeviceSource } from '@wayfellow/core/evidence/deviceSource';
import { t } from 'i18next';
import { getSourceLabel } from '@/services/healthSourceName';

export function getSourceName(record: { source: EvidenceSource; deviceSource: string }): string {
  if (record.source === 'live_session') return t('receipt.liveSessions', { ns: 'challenges' });
  const { sourceName, part } = parseDeviceSource(record.deviceSource);
  const name = getSourceLabel(sourceName);
  return part === 'aggregate' ? t('receipt.aggregateSource', { ns: 'challenges', name }) : name;
}
