import { useMutation } from '@tanstack/react-query';
import {
  distanceUnitsSchema,
  unitsSchema,
  type DistanceUnits,
  type Units,
} from '@wayfellow/core/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Appearance } from '@/client/createClient';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { useAccount, useClient, useUser } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { space } from '@/theme';
import { LanguageRow } from './LanguageRow';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark', 'frosted'];

export function Preferences(): ReactElement {
  const { t } = useTranslation('profile');
  const { profile } = useAccount();
  const user = useUser();
  const client = useClient();
  const { appearance } = useStore(client.appearance);
  const unitsChange = useMutation({
    mutationFn: (units: Units) => profile.update({ units }),
    scope: { id: 'units' },
    onError: showErrorToast,
  });
  const distanceUnitsChange = useMutation({
    mutationFn: (distanceUnits: DistanceUnits) => profile.update({ distanceUnits }),
    scope: { id: 'distanceUnits' },
    onError: showErrorToast,
  });

  return (
    <MenuGroup>
      <View style={styles.setting}>
        <MenuRow icon="scale" tone="private" label={t('preferences.units')} />
        <CapsuleToggle
          label={t('preferences.units')}
          options={unitsSchema.options.map((value) => ({
            value,
            label: t(`preferences.${value}`),
          }))}
          value={unitsChange.isPending ? unitsChange.variables : user.units}
          onChange={(units) => unitsChange.mutate(units)}
        />
      </View>
      <View style={styles.setting}>
        <MenuRow icon="speedometer" tone="distance" label={t('preferences.distanceUnits')} />
        <CapsuleToggle
          label={t('preferences.distanceUnits')}
          options={distanceUnitsSchema.options.map((value) => ({
            value,
            label: t(`preferences.${value}`),
          }))}
          value={distanceUnitsChange.isPending ? distanceUnitsChange.variables : user.distanceUnits}
          onChange={(distanceUnits) => distanceUnitsChange.mutate(distanceUnits)}
        />
      </View>
      <View style={styles.setting}>
        <MenuRow icon="contrast" label={t('preferences.appearance')} />
        <CapsuleToggle
          label={t('preferences.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`preferences.${value}`) }))}
          value={appearance}
          onChange={(value) => client.appearance.setState({ appearance: value })}
        />
      </View>
      <LanguageRow />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({ setting: { paddingBottom: space.x3 } });
