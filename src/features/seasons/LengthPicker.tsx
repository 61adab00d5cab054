import { MAX_SEASON_WEEKS, MIN_SEASON_WEEKS } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountPicker } from './CountPicker';

export function LengthPicker({
  weeks,
  onChange,
}: {
  weeks: number;
  onChange(weeks: number): void;
}): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <CountPicker
      count={weeks}
      min={MIN_SEASON_WEEKS}
      max={MAX_SEASON_WEEKS}
      labels={{
        title: t('create.length'),
        count: t('weeks', { count: weeks }),
        decrease: t('create.shorter'),
        increase: t('create.longer'),
      }}
      onChange={onChange}
    />
  );
}
