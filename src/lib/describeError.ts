import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import type { ErrorParams } from '@wayfellow/core/errors';
import i18next, { t } from 'i18next';
import { formatCount, formatDate, formatDecimal } from './format';

/** An error as the server, `core` and the write queue give it. */
export interface CodedError {
  code: string;
  params?: ErrorParams;
}

// The key comes from the server, so the catalogue's types cannot check it.
const translate = i18next.t as (key: string, values?: object) => string;

function findText(keys: string[], values?: object): string | undefined {
  const key = keys.map((name) => `errors:${name}`).find((fullKey) => i18next.exists(fullKey));
  return key && translate(key, { replace: values });
}

function describeTargetRange({
  period,
  metric,
  distanceUnits,
  min,
  max,
}: ErrorParams): string | undefined {
  if (metric === 'steps') {
    return findText([`targetRanges.${period}.steps`], {
      min: formatCount(Number(min)),
      max: formatCount(Number(max)),
    });
  }
  const metresPerUnit = getMetresPerDistanceUnit(distanceUnits as DistanceUnits);
  return findText([`targetRanges.${period}.${distanceUnits === 'km' ? 'kilometres' : 'miles'}`], {
    min: formatDecimal(Number(min) / metresPerUnit, 1),
    max: formatCount(Math.floor(Number(max) / metresPerUnit)),
  });
}

/** The values that a text needs in words or in the member's number format. */
function formatParams(params: ErrorParams): Record<string, unknown> {
  const { subject, retryAfterSeconds, month, reason } = params;
  return {
    ...params,
    label: subject && findText([`subjects.${subject}`, 'subjects.other']),
    delay: t('errors:delay', { count: Math.ceil(Number(retryAfterSeconds ?? 1) / 60) }),
    monthName: month && formatDate(`2000-${month}-01`, 'month'),
    rangeText: reason === 'target_range' && describeTargetRange(params),
  };
}

/** `fallbackText` is for a code that this version does not know. */
export function describeError(
  { code, params = {} }: CodedError,
  fallbackText: string = t('errors:unexpected'),
): string {
  return (
    findText([`reasons.${params.reason}`, `codes.${code}`], formatParams(params)) ?? fallbackText
  );
}
