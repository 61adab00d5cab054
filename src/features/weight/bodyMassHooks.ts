import { DAY_MS } from '@wayfellow/core/dates';
import { listDailyReadings } from '@wayfellow/core/weight/history';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount, useServices } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { toLocalDate } from '@/lib/format';
import type { Services } from '@/services/services';

/** A day can last 25 hours. */
const RECENT_DAY_COUNT = 2;

export async function readDailyReadings(
  { bodyMass, clock }: Services,
  dayCount: number,
): Promise<DatedWeight[]> {
  const end = clock.now();
  return listDailyReadings(
    await bodyMass.readSamples({ start: end - dayCount * DAY_MS, end }),
    toLocalDate,
  );
}

/** "Apple Health" or "Health Connect". */
export function useHealthStoreName(): string {
  const { t } = useTranslation('weight');
  return t(`scale.stores.${useServices().bodyMass.store}`);
}

/** Not a query, because the query cache is stored and an unconfirmed reading must not be. */
export function useTodayReading(): DatedWeight | undefined {
  const services = useServices();
  const today = useLocalDate();
  const { isEnabled } = useStore(useAccount().bodyMassSetting);
  const [readings, setReadings] = useState<DatedWeight[]>([]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    function refreshReadings(): void {
      // After a failed read there is no offer, and the weight can still be typed.
      readDailyReadings(services, RECENT_DAY_COUNT).then(setReadings, () => setReadings([]));
    }
    refreshReadings();
    return services.foreground.subscribe((isActive) => isActive && refreshReadings());
  }, [services, isEnabled, today]);

  return isEnabled ? readings.find(({ date }) => date === today) : undefined;
}
