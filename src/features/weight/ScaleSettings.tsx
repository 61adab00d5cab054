import { useMutation } from '@tanstack/react-query';
import type { IsoDate } from '@wayfellow/core/dates';
import { omitOutliers } from '@wayfellow/core/weight/plausibility';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink, MenuSwitch } from '@/components/Menu';
import { useAccount, useServices } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { importWeightHistory } from '@/queries/weightHistory';
import { readDailyReadings, useHealthStoreName } from './bodyMassHooks';
import { useHistoryEntries } from './weighInHooks';

const IMPORT_DAY_COUNT = 5 * 365;

/** Turns reading from the health store on or off, and imports its earlier readings. */
export function ScaleSettings(): ReactElement {
  const { t } = useTranslation('weight');
  const account = useAccount();
  const services = useServices();
  const store = useHealthStoreName();
  const today = useLocalDate();
  const entries = useHistoryEntries();
  const { isEnabled } = useStore(account.bodyMassSetting);

  const accessRequest = useMutation({
    mutationFn: () => services.bodyMass.requestAccess(),
    onSuccess: (access) => account.bodyMassSetting.setState({ isEnabled: access === 'granted' }),
  });
  const search = useMutation({
    async mutationFn() {
      const storedDates = new Set(entries.map(({ date }) => date));
      const readings = await readDailyReadings(services, IMPORT_DAY_COUNT);
      const candidates = readings.filter(({ date }) => date < today && !storedDates.has(date));
      const ownReadings = omitOutliers(candidates, entries);
      return { newReadings: ownReadings, outlierCount: candidates.length - ownReadings.length };
    },
  });
  const { newReadings = [], outlierCount = 0 } = search.data ?? {};

  function describeImport(firstDate: IsoDate): string {
    const message = t('scale.importMessage', { store, date: formatDate(firstDate, 'withYear') });
    return outlierCount > 0 ? t('scale.importOutliers', { message, count: outlierCount }) : message;
  }

  function setEnabled(shouldEnable: boolean): void {
    search.reset();
    if (shouldEnable) accessRequest.mutate();
    else account.bodyMassSetting.setState({ isEnabled: false });
  }

  function findProblem():
    'failed' | 'empty' | 'onlyOutliers' | 'denied' | 'unavailable' | undefined {
    if (accessRequest.isError || search.isError) return 'failed';
    if (search.isSuccess && newReadings.length === 0)
      return outlierCount > 0 ? 'onlyOutliers' : 'empty';
    return accessRequest.data === 'granted' ? undefined : accessRequest.data;
  }
  const problem = findProblem();

  return (
    <>
      <MenuGroup>
        <MenuSwitch
          icon="scale"
          tone="private"
          label={t('scale.switch', { store })}
          detail={t('scale.switchDetail')}
          isOn={isEnabled || accessRequest.isPending}
          onChange={setEnabled}
        />
        {isEnabled && (
          <MenuLink
            icon="download"
            tone="private"
            label={t('scale.import')}
            detail={search.isPending ? t('scale.searching') : undefined}
            onPress={() => search.mutate()}
          />
        )}
      </MenuGroup>
      {problem && (
        <Callout
          icon="information-circle"
          tone="private"
          message={t(`scale.problems.${problem}`, { store })}
        />
      )}
      {newReadings[0] && (
        <ConfirmSheet
          title={t('scale.importTitle', { count: newReadings.length })}
          message={describeImport(newReadings[0].date)}
          confirmLabel={t('scale.importConfirm')}
          onConfirm={() => importWeightHistory(account, newReadings)}
          onClose={search.reset}
        />
      )}
    </>
  );
}
